import { randomUUID } from "node:crypto";

import { blockMember, unblockMember } from "@/contract/blocks";
import { countUnreadNotices } from "@/contract/notices";
import { deletePost, updatePost } from "@/contract/posts";
import { notifyKeywordMatches } from "@/server/features/keywords/fanOut";
import { submitSale } from "@/test-utils/community";
import { collectPushes, createSubscriber, listInbox } from "@/test-utils/notices";
import { setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();
let author;
let subscriber;
beforeEach(async () => {
  server.clock.set("2027-01-13T23:50:00+09:00");
  author = await createSubscriber(server, "침대");
  subscriber = await createSubscriber(server, "침대", "나눔");
});

function createMatchingPosts(postCount) {
  return Promise.all(
    Array.from({ length: postCount }, () => submitSale(author, { title: "침대 팝니다" })),
  );
}

test("a post that matches two keywords sends one push", async () => {
  const post = await submitSale(author, { title: "침대 나눔" });
  expect(await collectPushes(server, subscriber.id)).toMatchObject([
    { title: "‘침대’ 새 글이 올라왔어요", message: "침대 나눔", payload: { postId: post.id } },
  ]);
});

test("the author gets no push for their own post", async () => {
  await submitSale(author, { title: "침대 나눔" });
  expect(await collectPushes(server, author.id)).toEqual([]);
});

test("editing a post and marking it sold sends no further push", async () => {
  const { id } = await submitSale(author, { title: "침대 나눔" });
  await server.jobs.runDue();
  for (const body of [
    { body: "침대" },
    { body: "나눔" },
    { title: "침대" },
    { trade_status: "sold" },
  ]) {
    await author.call(updatePost, { params: { id }, body });
  }
  expect(await collectPushes(server, subscriber.id)).toHaveLength(1);
});

test("a retried create request sends one push", async () => {
  const id = randomUUID();
  await submitSale(author, { title: "침대 나눔", id });
  await submitSale(author, { title: "침대 나눔", id });
  expect(await collectPushes(server, subscriber.id)).toHaveLength(1);
});

test("the matching job is idempotent under concurrent and repeated runs", async () => {
  const { id } = await submitSale(author, { title: "침대 나눔" });
  await Promise.all([notifyKeywordMatches(server, id), notifyKeywordMatches(server, id)]);
  expect(await collectPushes(server, subscriber.id)).toHaveLength(1);
  expect(await listInbox(subscriber)).toHaveLength(1);
});

test("a post deleted before its job runs sends no push", async () => {
  const { id } = await submitSale(author, { title: "침대 나눔" });
  await author.call(deletePost, { params: { id } });
  expect(await collectPushes(server, subscriber.id)).toEqual([]);
});

test("a blocked author's post creates no notice", async () => {
  await subscriber.call(blockMember, { params: { id: author.id } });
  await submitSale(author, { title: "침대 나눔" });
  expect(await collectPushes(server, subscriber.id)).toEqual([]);
  await subscriber.call(unblockMember, { params: { id: author.id } });
  expect(await listInbox(subscriber)).toEqual([]);
});

describe("the daily cap", () => {
  test("25 concurrently matched posts send exactly 20 pushes", async () => {
    const posts = await createMatchingPosts(25);
    await Promise.all(posts.map(({ id }) => notifyKeywordMatches(server, id)));
    expect(await collectPushes(server, subscriber.id)).toHaveLength(20);
  });

  test("notices over the cap still reach the inbox", async () => {
    await createMatchingPosts(21);
    await server.jobs.runDue();
    expect(await subscriber.call(countUnreadNotices)).toEqual({ count: 21 });
  });

  test("the count resets at midnight Japan time", async () => {
    await createMatchingPosts(21);
    await server.jobs.runDue();
    server.clock.set("2027-01-14T00:00:00+09:00");
    await createMatchingPosts(1);
    expect(await collectPushes(server, subscriber.id)).toHaveLength(21);
  });
});
