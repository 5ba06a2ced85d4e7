import type { FastifyInstance, FastifyRequest } from "fastify";

import { getCallerRouteKey } from "./callerKey";
import { createOverloadError, delayExcessRequest } from "./refusals";

/** Under half of the database pool, so that other callers still get a connection. */
const MAX_RUNNING_REQUESTS = 4;
const MAX_WAITING_REQUESTS = 100;
/** A request that runs longer is waiting, as for an upload or SMTP, and yields its slot. */
const SLOT_TIMEOUT_MS = 500;
/** Below the response timeout, so that the refusal has `Retry-After`. */
const MAX_WAIT_MS = 5000;
/** Building a longer response blocks the event loop, so it keeps its slot until `SLOT_TIMEOUT_MS`. */
const MAX_SMALL_RESPONSE_LENGTH = 100_000;

interface CallerQueue {
  runningCount: number;
  /** Excess requests that are being delayed. They count as waiting, so a flood gets no slots. */
  delayedCount: number;
  waiters: (() => void)[];
}

/** Limits how many of one caller's requests to a route run at once. The rest wait or are refused. */
export function queueRequestsByCaller(app: FastifyInstance): void {
  const queues = new Map<string, CallerQueue>();
  const slotReleasers = new WeakMap<FastifyRequest, () => void>();

  function deleteIfIdle(key: string, queue: CallerQueue): void {
    if (queue.runningCount === 0 && queue.delayedCount === 0) queues.delete(key);
  }

  async function acquireSlot(request: FastifyRequest): Promise<void> {
    const key = getCallerRouteKey(request);
    const queue = queues.get(key) ?? { runningCount: 0, delayedCount: 0, waiters: [] };
    queues.set(key, queue);

    if (queue.waiters.length + queue.delayedCount >= MAX_WAITING_REQUESTS) {
      queue.delayedCount += 1;
      await delayExcessRequest(queue.delayedCount);
      queue.delayedCount -= 1;
      if (!request.routeOptions.config.delaysExcessRequests) {
        deleteIfIdle(key, queue);
        throw createOverloadError();
      }
    }
    if (queue.runningCount < MAX_RUNNING_REQUESTS) queue.runningCount += 1;
    else await new Promise<void>((resolve) => queue.waiters.push(resolve));

    const timer = setTimeout(releaseSlot, SLOT_TIMEOUT_MS, request).unref();
    slotReleasers.set(request, () => {
      clearTimeout(timer);
      const startNextRequest = queue.waiters.shift();
      if (startNextRequest) startNextRequest();
      else queue.runningCount -= 1;
      deleteIfIdle(key, queue);
    });
  }

  function releaseSlot(request: FastifyRequest): void {
    slotReleasers.get(request)?.();
    slotReleasers.delete(request);
  }

  app.addHook("preHandler", async (request, reply) => {
    const queuedAt = performance.now();
    await acquireSlot(request);
    const isAbandoned = reply.sent || reply.raw.destroyed;
    if (isAbandoned || request.routeOptions.config.isWebSocket) releaseSlot(request);
    // Hijacking skips the handler.
    if (isAbandoned) reply.hijack();
    else if (
      performance.now() - queuedAt > MAX_WAIT_MS &&
      !request.routeOptions.config.delaysExcessRequests
    )
      throw createOverloadError();
  });

  app.addHook("onSend", (request, _reply, payload, done) => {
    const isLarge = typeof payload === "string" && payload.length > MAX_SMALL_RESPONSE_LENGTH;
    if (!isLarge) releaseSlot(request);
    done();
  });
}
