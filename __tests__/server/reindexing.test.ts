import { REINDEX_BATCH_SIZE } from "@/server/services/search/reindexing";
import { fetchPostIds, submitPost, submitSale } from "@/test-utils/community";
import { collectPushes, createSubscriber } from "@/test-utils/notices";
import { runReindexing } from "@/test-utils/reindexing";
import { setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();

async function insertOutdatedPosts(title, postCount) {
  await server.pool.query(
    `with inserted as (
      insert into posts (board, title, body, created_at, updated_at)
      select 'qa', $2, '본문', now(), now() from generate_series(1, $1) returning seq)
    insert into post_search (seq, folded, grams) select seq, '', '{}' from inserted`,
    [postCount, title],
  );
}

test("one run reindexes more outdated posts than fit in a batch", async () => {
  const postCount = REINDEX_BATCH_SIZE + 1;
  await insertOutdatedPosts("가야금", postCount);
  await runReindexing(server);
  expect(await fetchPostIds(server.guest, { q: "가야금" })).toHaveLength(postCount);
});

test("a current entry is not rewritten", async () => {
  await submitPost(await server.newMember());
  const readRowVersions = async () =>
    (await server.pool.query("select xmin from post_search order by seq")).rows;
  const expected = await readRowVersions();
  await runReindexing(server);
  expect(await readRowVersions()).toEqual(expected);
});

test("an alert that is not reindexed yet still matches", async () => {
  const subscriber = await createSubscriber(server, "세탁기 우메다");
  await server.pool.query(
    "update keyword_alerts set lookup_key = default, lookup_version = default",
  );
  await submitSale(await server.newMember(), { title: "우메다 세탁기" });
  expect(await collectPushes(server, subscriber.id)).toHaveLength(1);
});

test("an outdated post is found as soon as the server has started", async () => {
  await insertOutdatedPosts("거문고 연습", 1);
  await server.jobs.start();
  expect(await fetchPostIds(server.guest, { q: "거문고연습" })).toHaveLength(1);
});
