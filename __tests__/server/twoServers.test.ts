import { MAX_DAILY_KEYWORD_PUSHES } from "@/contract/keywords";
import { listPopularTerms, submitSearch } from "@/contract/popularTerms";
import { createCaller } from "@/dev/server/callers";
import { buildDevServer } from "@/dev/server/devServer";
import { submitPost, submitSale } from "@/test-utils/community";
import { waitForEmptyJobQueue } from "@/test-utils/failures";
import { createTarget } from "@/test-utils/moderation";
import { createSubscriber } from "@/test-utils/notices";
import { uploadTestPhoto } from "@/test-utils/photos";
import { getResultCode, startTestServer } from "@/test-utils/server";
import { waitUntil } from "@/test-utils/waitUntil";

const HOURLY_POST_LIMIT = 30;

let first, second;

beforeAll(async () => {
  first = await startTestServer();
  const { databaseUrl, clock, photoDirectory } = first;
  // Noon in Japan, so that no test spans two days of the push cap.
  clock.set("2027-01-08T12:00:00+09:00");
  second = await buildDevServer(databaseUrl, { clock, photoDirectory });
});
afterEach(() => jest.useRealTimers());
afterAll(async () => {
  await second?.close();
  await first?.close();
});

/** Returns `callerCount` callers signed in as `member`, alternating between the two servers. */
function createAlternatingCallers(member, callerCount) {
  return Array.from({ length: callerCount }, (_, index) =>
    createCaller(index % 2 === 0 ? first : second, member.token),
  );
}

test("a rate limit counts concurrent requests to both servers", async () => {
  const callers = createAlternatingCallers(await first.newMember(), HOURLY_POST_LIMIT + 4);
  const outcomes = await Promise.all(callers.map((caller) => getResultCode(submitPost(caller))));
  expect(outcomes.filter((outcome) => outcome !== "ok")).toEqual(Array(4).fill("rate_limited"));
});

test("a photo uploaded to one server is served by the other", async () => {
  const author = await first.newMember();
  const url = await uploadTestPhoto(author);
  await submitPost(createCaller(second, author.token), { photo_urls: [url] });
  expect((await second.app.inject(url)).headers["content-type"]).toBe("image/jpeg");
});

test("the daily push cap holds when both servers run fan-out jobs", async () => {
  const subscriber = await createSubscriber(first, "자전거");
  const authors = createAlternatingCallers(await first.newMember(), MAX_DAILY_KEYWORD_PUSHES + 6);
  await Promise.all(authors.map((author) => submitSale(author, { title: "자전거 팝니다" })));

  await Promise.all([first.jobs.runDue(), second.jobs.runDue()]);

  const pushes = [first, second].flatMap(({ pushSender }) => pushSender.listPushes(subscriber.id));
  expect(pushes).toHaveLength(MAX_DAILY_KEYWORD_PUSHES);
});

test("popular terms rank the searches sent to both servers", async () => {
  const moderator = await first.newMember({ moderator: true });
  await createTarget("place", await first.newMember(), moderator);
  await createCaller(first).call(submitSearch, { body: { term: "치과" } });
  await createCaller(second).call(submitSearch, { body: { term: "치과" } });
  await createCaller(first).call(submitSearch, { body: { term: "서울" } });

  await first.runScheduled("rank_terms");

  const { items } = await createCaller(second).call(listPopularTerms);
  expect(items.map(({ term }) => term)).toEqual(["치과", "서울"]);
});

test("a job scheduled on both servers runs once per tick", async () => {
  const [sharedJob, firstOnlyJob, secondOnlyJob] = [1, 2, 3].map(() => jest.fn(async () => {}));
  first.jobs.schedule("shared", "* * * * *", sharedJob);
  second.jobs.schedule("shared", "* * * * *", sharedJob);
  // These two show that the scheduler of each server has processed the tick.
  first.jobs.schedule("first_only", "* * * * *", firstOnlyJob);
  second.jobs.schedule("second_only", "* * * * *", secondOnlyJob);
  const timers = ["setTimeout", "clearTimeout", "setInterval", "clearInterval", "setImmediate"];
  jest.useFakeTimers({ doNotFake: [...timers, "nextTick", "queueMicrotask"] });

  for (const [server, markerJob] of [
    [first, firstOnlyJob],
    [second, secondOnlyJob],
  ]) {
    jest.setSystemTime(new Date("2025-01-01T00:00:59.900Z"));
    await server.jobs.start();
    jest.setSystemTime(new Date("2025-01-01T00:01:00Z"));
    await waitUntil(() => markerJob.mock.calls.length > 0);
    await waitForEmptyJobQueue(server);
  }

  expect(sharedJob).toHaveBeenCalledTimes(1);
});
