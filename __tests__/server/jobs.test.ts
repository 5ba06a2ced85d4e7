import { EventEmitter, once } from "node:events";
import { z } from "zod";

import { coalesceCalls } from "@/server/infrastructure/jobs/coalesce";
import { enqueue } from "@/server/infrastructure/jobs/queue";
import { submitComment, submitSale } from "@/test-utils/community";
import { expireJobLocks, waitForEmptyJobQueue } from "@/test-utils/failures";
import { createSubscriber, listInbox } from "@/test-utils/notices";
import { setUpTestServer } from "@/test-utils/server";
import { waitUntil } from "@/test-utils/waitUntil";

const WORKER_COUNT = 4;
const SLOW_JOB = { name: "slow", payload: z.unknown() };

const events = new EventEmitter();
/** Pending until `resumeJobs` is called. */
let resumed;
let stalledToken;
const postedTokens = [];
const handleSlowJob = jest.fn(() => resumed);

const server = setUpTestServer({
  pushSender: {
    async sendPushes(pushes) {
      const tokens = pushes.map(({ token }) => token);
      postedTokens.push(...tokens);
      if (tokens.includes(stalledToken)) await resumed;
      return [];
    },
  },
});

async function resumeJobs() {
  events.emit("resume");
  await waitForEmptyJobQueue(server);
}

beforeAll(async () => {
  server.jobs.handle(SLOW_JOB, handleSlowJob);
  await server.jobs.start();
});
beforeEach(() => {
  resumed = once(events, "resume");
  postedTokens.length = 0;
});
afterEach(resumeJobs);

test("keyword notices reach the inbox while the relay is unresponsive", async () => {
  const subscriber = await createSubscriber(server, "냉장고");
  const author = await server.newMember();
  stalledToken = subscriber.id;
  for (let postCount = 1; postCount <= WORKER_COUNT + 1; postCount++) {
    await submitSale(author, { title: "냉장고 팝니다" });
    await waitUntil(async () => (await listInbox(subscriber)).length === postCount);
  }
  expect(await listInbox(subscriber)).toHaveLength(WORKER_COUNT + 1);
});

test("a comment's push does not wait for keyword pushes", async () => {
  const subscriber = await createSubscriber(server, "침대");
  const author = await createSubscriber(server);
  stalledToken = subscriber.id;
  const post = await submitSale(author, { title: "침대 팝니다" });
  await waitUntil(() => postedTokens.length === 1);

  await submitComment(subscriber, post);

  await waitUntil(() => postedTokens.length === 2);
  expect(postedTokens).toEqual([subscriber.id, author.id]);
});

test("a job that runs past the lock timeout is not started again", async () => {
  await enqueue(server.db, SLOW_JOB, {});
  await waitUntil(() => handleSlowJob.mock.calls.length > 0);
  await expireJobLocks(server);

  const selectRenewedLock = `select from graphile_worker.jobs
    where task_identifier = 'slow' and locked_at > now() - interval '30 seconds'`;
  await waitUntil(async () => (await server.pool.query(selectRenewedLock)).rowCount);
  await resumeJobs();

  expect(handleSlowJob).toHaveBeenCalledTimes(1);
});

test("calls coalesced into a run that fails still cause one more run", async () => {
  const work = jest.fn().mockRejectedValueOnce(new Error("relay down"));
  const runWork = coalesceCalls(work);
  await expect(Promise.all([runWork(), runWork(), runWork()])).rejects.toThrow("relay down");
  expect(work).toHaveBeenCalledTimes(2);
});
