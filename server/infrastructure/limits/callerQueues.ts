import type { FastifyInstance, FastifyRequest } from "fastify";

import { getCallerRouteKey } from "./callerKey";
import { isPacedByClient } from "./loadShedding";
import { createOverloadError } from "./refusals";
import { createKeyedSemaphore } from "./semaphore";

declare module "fastify" {
  interface FastifyInstance {
    /** Waits in the caller's queue, as every request does before its handler. Throws unavailable. */
    acquireCallerSlot(request: FastifyRequest): Promise<void>;
  }
  interface FastifyRequest {
    callerSlot: Slot | null;
  }
}

/** Under half of the database pool, so that other callers still get a connection. */
const SLOT_COUNT = 4;
/** Below the response timeout, so that the refusal has `Retry-After`. It also slows a retry loop. */
const MAX_WAIT_MS = 5000;
/** Below `MAX_WAIT_MS`, so that a caller that sends one request at a time is never refused. */
const MAX_HOLD_MS = 4000;
/** A request that waits for SMTP or the photo store uses neither the pool nor the event loop. */
const MAX_UPSTREAM_HOLD_MS = 100;
/** `queued` applies while other requests of the caller wait. A page of 100 places exceeds it. */
const MAX_SMALL_RESPONSE_LENGTHS = { default: 100_000, queued: 20_000 };
/**
 * Building a large response blocks the event loop, so its slot is held for this multiple of its
 * duration. A caller's slots then take at most a fifth of the loop's time, however slow the machine.
 */
const LARGE_RESPONSE_HOLD_FACTOR = 5 * SLOT_COUNT;

interface Slot {
  key: string;
  acquiredAt: number;
  timer: NodeJS.Timeout;
}

/** Limits how many of one caller's requests to a route run at once. The rest wait in order. */
export function queueRequestsByCaller(app: FastifyInstance): void {
  const semaphore = createKeyedSemaphore(SLOT_COUNT, MAX_WAIT_MS);

  async function acquireSlot(request: FastifyRequest): Promise<void> {
    const key = getCallerRouteKey(request);
    if (!(await semaphore.acquire(key))) throw createOverloadError();
    const maxHoldMs = request.routeOptions.config.upstream ? MAX_UPSTREAM_HOLD_MS : MAX_HOLD_MS;
    const timer = setTimeout(releaseSlot, maxHoldMs, request).unref();
    request.callerSlot = { key, acquiredAt: performance.now(), timer };
  }

  function releaseSlot(request: FastifyRequest): void {
    const slot = request.callerSlot;
    if (!slot) return;
    request.callerSlot = null;
    clearTimeout(slot.timer);
    semaphore.release(slot.key);
  }

  function isLargeResponse(payload: unknown, { key }: Slot): boolean {
    const maxLength = MAX_SMALL_RESPONSE_LENGTHS[semaphore.hasWaiters(key) ? "queued" : "default"];
    return typeof payload === "string" && payload.length > maxLength;
  }

  app.decorate("acquireCallerSlot", acquireSlot);
  app.decorateRequest("callerSlot", null);

  app.addHook("preHandler", async (request, reply) => {
    if (isPacedByClient(request)) return;
    await acquireSlot(request);
    const isAbandoned = reply.sent || reply.raw.destroyed;
    if (!isAbandoned) return;
    releaseSlot(request);
    // Hijacking skips the handler.
    reply.hijack();
  });

  app.addHook("onSend", (request, _reply, payload, done) => {
    const slot = request.callerSlot;
    if (slot && isLargeResponse(payload, slot)) {
      const holdMs = (performance.now() - slot.acquiredAt) * LARGE_RESPONSE_HOLD_FACTOR;
      setTimeout(releaseSlot, holdMs, request).unref();
    } else {
      releaseSlot(request);
    }
    done();
  });
}
