import { MAX_DAILY_KEYWORD_PUSHES } from "@/contract/keywords";
import { listPopularTerms, submitSearch } from "@/contract/popularTerms";
import { waitForEmptyJobQueue } from "@/test-utils/failures";
import { startMockGorush } from "@/test-utils/gorush";
import { createTarget } from "@/test-utils/moderation";
import { createSubscriber } from "@/test-utils/notices";
import { sendTestPhoto } from "@/test-utils/photos";
import { startReleaseServer } from "@/test-utils/release";
import { startTestServer } from "@/test-utils/server";

const HOURLY_POST_LIMIT = 30;
const QUESTION = { board: "qa", title: "제목", body: "본문" };

/** Creates data on the database of the two server processes. It runs no jobs. */
let server;
let relay, first, second;

beforeAll(async () => {
  server = await startTestServer();
  relay = await startMockGorush();
  const settings = {
    DATABASE_URL: server.databaseUrl,
    PHOTO_DIR: server.photoDirectory,
    PUSH_RELAY_URL: relay.url,
  };
  first = await startReleaseServer(settings);
  second = await startReleaseServer(settings);
});
afterAll(async () => {
  await Promise.all([first?.stop(), second?.stop()]);
  await Promise.all([relay?.close(), server?.close()]);
});

/** Sends `postCount` concurrent posts by a new member, alternating between the two servers. */
async function sendPosts(postCount, body) {
  const { token } = await server.newMember();
  const requests = Array.from({ length: postCount }, (_, index) =>
    (index % 2 === 0 ? first : second).sendRequest("POST", "/posts", body, token),
  );
  return Promise.all(requests);
}

test("a rate limit counts concurrent requests to both servers", async () => {
  const statuses = (await sendPosts(HOURLY_POST_LIMIT + 4, QUESTION)).map(({ status }) => status);
  expect(statuses.filter((status) => status !== 201)).toEqual(Array(4).fill(429));
});

test("a photo uploaded to one server is served by the other", async () => {
  const { token } = await server.newMember();
  const { url } = await (await sendTestPhoto(first.url, token)).json();
  await second.sendRequest("POST", "/posts", { ...QUESTION, photo_urls: [url] }, token);
  expect((await second.sendRequest("GET", url)).headers.get("content-type")).toBe("image/jpeg");
});

test("the daily push cap holds when both servers run fan-out jobs", async () => {
  await createSubscriber(server, "자전거");
  const sale = { board: "trade", title: "자전거 팝니다", body: "본문", price_yen: 5000 };
  await sendPosts(MAX_DAILY_KEYWORD_PUSHES + 6, sale);
  await waitForEmptyJobQueue(server);
  expect(relay.notifications).toHaveLength(MAX_DAILY_KEYWORD_PUSHES);
});

test("popular terms rank the searches sent to both servers", async () => {
  await createTarget(
    "place",
    await server.newMember(),
    await server.newMember({ moderator: true }),
  );
  for (const [release, term] of [
    [first, "치과"],
    [second, "치과"],
    [first, "서울"],
  ]) {
    const { token } = await server.newMember();
    await release.sendRequest("POST", submitSearch.url, { term }, token);
  }

  await server.pool.query("select graphile_worker.add_job('rank_terms')");
  await waitForEmptyJobQueue(server);

  const { items } = await second.fetchJson("GET", listPopularTerms.url);
  expect(items.map(({ term }) => term)).toEqual(["치과", "서울"]);
});
