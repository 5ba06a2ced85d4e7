import { submitSale } from "@/test-utils/community";
import {
  expireJobLocks,
  formatErrorResponse,
  lockTable,
  waitForEmptyJobQueue,
} from "@/test-utils/failures";
import { createSubscriber, listInbox } from "@/test-utils/notices";
import { startReleaseServer } from "@/test-utils/release";
import { startTestServer } from "@/test-utils/server";
import { startTcpProxy } from "@/test-utils/tcpProxy";
import { waitUntil } from "@/test-utils/waitUntil";

const POOL_SIZE = 10;
const QUESTION = { board: "qa", title: "제목", body: "본문" };

/** Creates and reads data on the release server's database, bypassing the proxy. */
let server;
let proxy, release;

const sendPost = (author) => release.sendRequest("POST", "/posts", QUESTION, author.token);

async function restoreDatabase() {
  await expireJobLocks(server);
  proxy.restoreTraffic();
  await waitUntil(async () => (await release.sendRequest("GET", "/health")).ok);
}

/** Sends a health check, a read, a write and a code request, and returns their errors. */
async function collectErrors(member) {
  const responses = await Promise.all([
    release.sendRequest("GET", "/health"),
    release.sendRequest("GET", "/posts"),
    sendPost(member),
    release.sendRequest("POST", "/auth/code", { email: member.email }),
  ]);
  return Promise.all(responses.map(formatErrorResponse));
}

beforeAll(async () => {
  server = await startTestServer();
  proxy = await startTcpProxy(server.databaseUrl);
  release = await startReleaseServer({
    DATABASE_URL: proxy.url,
    PHOTO_DIR: server.photoDirectory,
  });
});
beforeEach(() => {
  release.clearOutput();
});
afterEach(restoreDatabase);
afterAll(async () => {
  await release?.stop("SIGKILL");
  await Promise.all([proxy?.close(), server?.close()]);
});

test("requests get 503 unavailable while the database refuses connections", async () => {
  const member = await server.newMember();
  proxy.refuseConnections();
  expect(await collectErrors(member)).toEqual(Array(4).fill("503 unavailable"));
});

test("requests get 503 before the query timeout while the database is unresponsive", async () => {
  const member = await server.newMember();
  // Fills the pool with idle connections, to which the connect timeout does not apply.
  await Promise.all(Array.from({ length: POOL_SIZE }, () => sendPost(member)));
  await waitForEmptyJobQueue(server);
  proxy.dropTraffic();
  expect(await collectErrors(member)).toEqual(Array(4).fill("503 unavailable"));
  expect(release.readOutput()).toContain("No response after 9000 ms.");
});

test("a post whose commit is lost is not acknowledged", async () => {
  proxy.disconnectOnMatch(/commit\0/);
  const response = await sendPost(await server.newMember());
  expect(await formatErrorResponse(response)).toBe("503 unavailable");
});

test("connections lost at the start of a transaction do not exhaust the pool", async () => {
  const author = await server.newMember();
  proxy.disconnectOnMatch(/begin\0/);
  await Promise.all(Array.from({ length: POOL_SIZE + 1 }, () => sendPost(author)));
  proxy.restoreTraffic();
  expect((await sendPost(author)).status).toBe(201);
});

test("a fan-out interrupted by an outage gives exactly one notice, without a restart", async () => {
  const subscriber = await createSubscriber(server, "냉장고");
  const lock = await lockTable(server, "keyword_push_counts");
  const post = await submitSale(await server.newMember(), { title: "냉장고 팝니다" });
  await lock.interruptWriter(proxy.refuseConnections);
  await waitUntil(() => release.readOutput().includes("background query failed"));

  await restoreDatabase();
  await waitForEmptyJobQueue(server);

  expect(await listInbox(subscriber)).toMatchObject([{ kind: "keyword", post_id: post.id }]);
});

test("/health is 503 while the job runner cannot poll its queue", async () => {
  proxy.disconnectOnMatch(/get_job/);
  await waitUntil(async () => (await release.sendRequest("GET", "/health")).status === 503);
  expect((await release.sendRequest("GET", "/posts")).status).toBe(200);
});
