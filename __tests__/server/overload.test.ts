import websocket from "@fastify/websocket";
import fastify from "fastify";
import http from "node:http";

import { answerErrors } from "@/server/infrastructure/http/errorHandler";
import { markWebSocketRoutes } from "@/server/infrastructure/http/webSocketRoutes";
import { queueRequestsByCaller } from "@/server/infrastructure/limits/callerQueues";
import { shedExcessLoad } from "@/server/infrastructure/limits/loadShedding";
import { waitUntil } from "@/test-utils/waitUntil";

let app, arrivedReplies, startedCount, unblockHandlers;

beforeEach(async () => {
  // Stops slots from timing out. `waitUntil` uses node:timers/promises.
  jest.useFakeTimers({
    doNotFake: ["Date", "hrtime", "nextTick", "queueMicrotask", "setImmediate"],
  });
  arrivedReplies = [];
  startedCount = 0;
  const unblocked = new Promise((resolve) => (unblockHandlers = resolve));

  app = fastify();
  answerErrors(app);
  markWebSocketRoutes(app);
  app.addHook("preHandler", async (_request, reply) => void arrivedReplies.push(reply));
  queueRequestsByCaller(app);
  await shedExcessLoad(app);
  setEventLoopDelay(0);
  await app.register(websocket);
  async function respondOnceUnblocked() {
    startedCount += 1;
    await unblocked;
    return "ok";
  }
  app.get("/blocking", respondOnceUnblocked);
  app.get("/photo", { config: { upstream: "photoStore" } }, respondOnceUnblocked);
  app.get("/quick", () => "ok");
  app.get("/large", async () => (await respondOnceUnblocked()).repeat(100_000));
  app.get("/medium", async () => (await respondOnceUnblocked()).repeat(15_000));
  app.get("/health", () => "ok");
  app.get("/socket", { websocket: true }, () => {});
});

afterEach(async () => {
  unblockHandlers();
  jest.useRealTimers();
  await app.close();
});

function setEventLoopDelay(eventLoopDelay) {
  jest.spyOn(app, "memoryUsage").mockReturnValue({ eventLoopDelay });
}

async function getStatus(url, remoteAddress = "127.0.0.1") {
  return (await app.inject({ url, remoteAddress })).statusCode;
}

/** Resolves, once all requests have arrived, to a promise of each one's status. */
async function startBlockingRequests(
  requestCount,
  getAddress = (_index) => "127.0.0.1",
  url = "/blocking",
) {
  const expectedCount = arrivedReplies.length + requestCount;
  const statuses = Array.from({ length: requestCount }, (_, index) =>
    getStatus(url, getAddress(index)),
  );
  await waitUntil(() => arrivedReplies.length === expectedCount);
  return statuses;
}

// A label on an injected request; no socket is opened.
const getDistinctAddress = (index) => `2001:db8:0:${index}::1`;

describe("one caller's requests to a route", () => {
  test("keep their slots for 20 times their duration if their responses are large", async () => {
    const statuses = await startBlockingRequests(5, undefined, "/large");
    await jest.advanceTimersByTimeAsync(100);
    unblockHandlers();
    await Promise.all(statuses.slice(0, 4));
    await jest.advanceTimersByTimeAsync(1999);
    expect(startedCount).toBe(4);
    await jest.advanceTimersByTimeAsync(1);
    expect(await statuses[4]).toBe(200);
  });

  test("keep their slots after a medium response while another request waits", async () => {
    const statuses = await startBlockingRequests(5, undefined, "/medium");
    await jest.advanceTimersByTimeAsync(100);
    unblockHandlers();
    await Promise.all(statuses.slice(0, 4));
    await jest.advanceTimersByTimeAsync(1999);
    expect(startedCount).toBe(4);
  });

  test("release their slots after a medium response if no request waits", async () => {
    const statuses = await startBlockingRequests(4, undefined, "/medium");
    await jest.advanceTimersByTimeAsync(100);
    unblockHandlers();
    await Promise.all(statuses);
    expect(await getStatus("/medium")).toBe(200);
  });

  test("are refused after waiting for 5 seconds", async () => {
    const statuses = await startBlockingRequests(9);
    await jest.advanceTimersByTimeAsync(5000);
    expect(await statuses[8]).toBe(503);
  });

  test("run 4 at a time", async () => {
    await startBlockingRequests(10);
    expect(startedCount).toBe(4);
  });

  test.each([
    ["/blocking", 4000],
    ["/photo", 100],
  ])("yield their slots of %s after %i ms", async (url, holdMs) => {
    await startBlockingRequests(10, undefined, url);
    await jest.advanceTimersByTimeAsync(holdMs);
    expect(startedCount).toBe(8);
  });

  test("do not delay another caller", async () => {
    await startBlockingRequests(10);
    await startBlockingRequests(1, getDistinctAddress);
    expect(startedCount).toBe(5);
  });

  test("all run if the queue drains in time", async () => {
    const statuses = await startBlockingRequests(110);
    unblockHandlers();
    expect(await Promise.all(statuses)).toEqual(Array(110).fill(200));
  });

  test("are dropped if the client disconnects while they wait", async () => {
    const url = await app.listen({ host: "127.0.0.1", port: 0 });
    await startBlockingRequests(4);
    const request = http.get(`${url}/blocking`).on("error", () => {});
    await waitUntil(() => arrivedReplies.length === 5);
    request.destroy();
    await waitUntil(() => arrivedReplies[4].raw.destroyed);

    unblockHandlers();
    await getStatus("/blocking");
    expect(startedCount).toBe(5);
  });
});

describe("load shedding", () => {
  test("refuses request 257 with 503 and Retry-After", async () => {
    await startBlockingRequests(256, getDistinctAddress);
    const { statusCode, headers } = await app.inject("/quick");
    expect([statusCode, headers["retry-after"]]).toEqual([503, "5"]);
  });

  test("keeps other routes open while 256 requests wait for the photo store", async () => {
    await startBlockingRequests(256, getDistinctAddress, "/photo");
    expect([await getStatus("/photo"), await getStatus("/quick")]).toEqual([503, 200]);
  });

  test("exempts /health", async () => {
    await startBlockingRequests(256, getDistinctAddress);
    expect(await getStatus("/health")).toBe(200);
  });

  test("ends when the active requests have finished", async () => {
    const statuses = await startBlockingRequests(256, getDistinctAddress);
    unblockHandlers();
    await Promise.all(statuses);
    expect(await getStatus("/quick")).toBe(200);
  });

  test.each([
    [63, 200],
    [64, 503],
  ])("with a delayed event loop and %i active requests responds %i", async (count, expected) => {
    setEventLoopDelay(5000);
    await startBlockingRequests(count, getDistinctAddress);
    expect(await getStatus("/quick")).toBe(expected);
  });

  test("does not count open WebSockets", async () => {
    setEventLoopDelay(5000);
    await app.ready();
    const sockets = [];
    for (let index = 0; index < 64; index++) sockets.push(await app.injectWS("/socket"));
    expect(await getStatus("/quick")).toBe(200);
    for (const socket of sockets) socket.terminate();
  });
});
