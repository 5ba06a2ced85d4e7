import { randomUUID } from "node:crypto";

import { fetchPostIds, submitSale } from "@/test-utils/community";
import { expireJobLocks, lockTable, waitForEmptyJobQueue } from "@/test-utils/failures";
import { createSubscriber, listInbox } from "@/test-utils/notices";
import { startReleaseServer } from "@/test-utils/release";
import { startTestServer } from "@/test-utils/server";

/** Creates and reads data on the release server's database. It runs no jobs. */
let server;
let release;

async function startRelease() {
  release = await startReleaseServer({
    DATABASE_URL: server.databaseUrl,
    PHOTO_DIR: server.photoDirectory,
  });
}

function sendPost(author, id) {
  const body = { id, board: "qa", title: "전입 신고", body: "본문" };
  return release.sendRequest("POST", "/posts", body, author.token);
}

beforeAll(async () => {
  server = await startTestServer();
  await startRelease();
});
afterAll(async () => {
  await release?.stop();
  await server?.close();
});

test("every post acknowledged before a SIGKILL is served after the restart", async () => {
  const author = await server.newMember();
  const acknowledgedIds = [];
  const requests = Array.from({ length: 25 }, async () => {
    const id = randomUUID();
    if ((await sendPost(author, id)).status === 201) acknowledgedIds.push(id);
    if (acknowledgedIds.length === 5) await release.stop("SIGKILL");
  });
  await Promise.allSettled(requests);
  expect(release.child.signalCode).toBe("SIGKILL");

  await startRelease();

  for (const id of acknowledgedIds) {
    expect((await release.sendRequest("GET", `/posts/${id}`)).status).toBe(200);
  }
});

test("a post interrupted by a SIGKILL is stored and indexed once when it is retried", async () => {
  const author = await server.newMember();
  const id = randomUUID();
  const lock = await lockTable(server, "post_search");
  await Promise.all([
    expect(sendPost(author, id)).rejects.toThrow("fetch failed"),
    lock.interruptWriter(() => release.stop("SIGKILL")),
  ]);

  await startRelease();

  expect((await sendPost(author, id)).status).toBe(201);
  const matchingIds = await fetchPostIds(author, { q: "전입" });
  expect(matchingIds.filter((postId) => postId === id)).toHaveLength(1);
});

test("a fan-out interrupted by a SIGKILL gives each subscriber exactly one notice", async () => {
  const subscribers = await Promise.all([1, 2, 3].map(() => createSubscriber(server, "냉장고")));
  // The fan-out writes to this table after it has inserted the notices.
  const lock = await lockTable(server, "keyword_push_counts");
  const post = await submitSale(await server.newMember(), { title: "냉장고 팝니다" });
  await lock.interruptWriter(() => release.stop("SIGKILL"));

  await expireJobLocks(server);
  await startRelease();
  await waitForEmptyJobQueue(server);

  for (const subscriber of subscribers) {
    expect(await listInbox(subscriber)).toMatchObject([{ kind: "keyword", post_id: post.id }]);
  }
});
