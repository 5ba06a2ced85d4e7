import underPressure from "@fastify/under-pressure";
import type { FastifyInstance, FastifyRequest } from "fastify";

import { getHealth } from "@/contract/health";

import { createOverloadError } from "./refusals";

type Upstream = "photoStore" | "smtp";

declare module "fastify" {
  interface FastifyContextConfig {
    /** What the route mostly waits for, if not the database. */
    upstream?: Upstream;
  }
  interface FastifyRequest {
    usesCapacity: boolean;
  }
}

/** This many of the slowest reads still finish within the response timeout. */
const MAX_ACTIVE_REQUESTS = 256;
/** Not zero: with few requests, the delay has another cause, which refusing them would not remove. */
const MAX_ACTIVE_REQUESTS_UNDER_PRESSURE = 64;
const MAX_EVENT_LOOP_DELAY_MS = 100;

/** A socket or a route with a timeout of its own, such as an upload, mostly waits for its client. */
export function isPacedByClient({ routeOptions: { config } }: FastifyRequest): boolean {
  return !!config.isWebSocket || config.timeoutMs !== undefined;
}

function getUpstream({ routeOptions }: FastifyRequest): Upstream | "database" {
  return routeOptions.config.upstream ?? "database";
}

/** Responds with `unavailable` at once while the server has more requests than it can finish. */
export async function shedExcessLoad(app: FastifyInstance): Promise<void> {
  // Each upstream has its own capacity, so that one that hangs does not use up the others'.
  // These are counts, because V8 keeps the former members of a Set until a full garbage collection.
  const activeCounts = { database: 0, photoStore: 0, smtp: 0 };
  app.decorateRequest("usesCapacity", false);
  // Without thresholds the plugin only measures.
  await app.register(underPressure);

  function releaseCapacity(request: FastifyRequest): void {
    if (request.usesCapacity) activeCounts[getUpstream(request)] -= 1;
    request.usesCapacity = false;
  }

  function getCapacity(): number {
    const isUnderPressure = app.memoryUsage().eventLoopDelay > MAX_EVENT_LOOP_DELAY_MS;
    return isUnderPressure ? MAX_ACTIVE_REQUESTS_UNDER_PRESSURE : MAX_ACTIVE_REQUESTS;
  }

  app.addHook("preHandler", (request, reply, done) => {
    if (isPacedByClient(request) || request.routeOptions.url === getHealth.url) return done();
    const upstream = getUpstream(request);
    if (activeCounts[upstream] >= getCapacity()) return done(createOverloadError());
    activeCounts[upstream] += 1;
    request.usesCapacity = true;
    reply.raw.on("close", () => releaseCapacity(request));
    done();
  });

  // A client that reads its response slowly uses no capacity.
  app.addHook("onSend", (request, _reply, _payload, done) => {
    releaseCapacity(request);
    done();
  });
}
