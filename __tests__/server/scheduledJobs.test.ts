import { buildDevServer } from "@/dev/server/devServer";
import { waitForEmptyJobQueue } from "@/test-utils/failures";
import { startTestServer } from "@/test-utils/server";
import { waitUntil } from "@/test-utils/waitUntil";

/** Both run in this process, so that the test can move their schedulers' clock to the next tick. */
let first, second;

beforeAll(async () => {
  first = await startTestServer();
  second = await buildDevServer(first.databaseUrl, { photoDirectory: first.photoDirectory });
});
afterAll(async () => {
  jest.useRealTimers();
  await second?.close();
  await first?.close();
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
