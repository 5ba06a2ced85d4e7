import { Pool } from "pg";

import { HOUR_MS, MINUTE_MS } from "@/contract/japanTime";
import { createLimits } from "@/server/infrastructure/limits/limits";
import { rateLimits } from "@/server/infrastructure/limits/tables";
import { setUpTestServer } from "@/test-utils/server";

const HOURLY_CHAT_QUOTA = 20;
const START_TIME = Date.UTC(2030, 0, 1);

const server = setUpTestServer();

const setElapsedTime = (elapsedMs) =>
  jest.spyOn(Date, "now").mockReturnValue(START_TIME + elapsedMs);
const consumeChatPoints = (points) => server.limits.consumePoints("chats", points, "member");

beforeEach(async () => {
  await server.db.delete(rateLimits);
  setElapsedTime(0);
});
afterEach(() => jest.restoreAllMocks());

test("concurrent requests get exactly the quota", async () => {
  const requests = Array.from({ length: 2 * HOURLY_CHAT_QUOTA }, () => consumeChatPoints(1));
  const results = await Promise.allSettled(requests);
  expect(results.filter(({ status }) => status === "fulfilled")).toHaveLength(HOURLY_CHAT_QUOTA);
});

test("a refund after its window has ended does not enlarge the next quota", async () => {
  await consumeChatPoints(1);
  setElapsedTime(HOUR_MS);
  await server.limits.refundPoints("chats", 1, "member");
  await expect(consumeChatPoints(HOURLY_CHAT_QUOTA + 1)).rejects.toThrow();
});

test("refused points do not count", async () => {
  await expect(consumeChatPoints(HOURLY_CHAT_QUOTA + 1)).rejects.toThrow();
  await expect(consumeChatPoints(HOURLY_CHAT_QUOTA)).resolves.toBeUndefined();
});

test("Retry-After counts from the first request of the window", async () => {
  await consumeChatPoints(1);
  setElapsedTime(HOUR_MS - MINUTE_MS);
  await expect(consumeChatPoints(HOURLY_CHAT_QUOTA)).rejects.toMatchObject({
    code: "rate_limited",
    retryAfterSeconds: 60,
  });
});

test("an expired counter starts a new window with the whole quota", async () => {
  await consumeChatPoints(HOURLY_CHAT_QUOTA);
  setElapsedTime(HOUR_MS);
  await consumeChatPoints(HOURLY_CHAT_QUOTA);
  await expect(consumeChatPoints(1)).rejects.toMatchObject({ retryAfterSeconds: 3600 });
});

test("the cleanup deletes only expired counters", async () => {
  await consumeChatPoints(1);
  await server.limits.consumePoints("studyItems", 7, "member");
  setElapsedTime(HOUR_MS);
  await server.limits.deleteExpiredCounters();
  expect(await server.db.select().from(rateLimits)).toMatchObject([{ points: 7 }]);
});

test("a connection still commits synchronously after it has counted a request", async () => {
  const pool = new Pool({ connectionString: server.databaseUrl, max: 1 });
  await pool.query("set synchronous_commit = on");
  await createLimits(pool).consumeQuota("chats", "member");
  const { rows } = await pool.query("show synchronous_commit");
  await pool.end();
  expect(rows).toEqual([{ synchronous_commit: "on" }]);
});
