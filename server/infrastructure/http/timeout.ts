import type { FastifyInstance } from "fastify";

import { ApiError } from "./apiError";

declare module "fastify" {
  interface FastifyContextConfig {
    timeoutMs?: number;
  }
}

/** Below the app's request timeout of 10 seconds, so that the app receives the 503. */
const DEFAULT_TIMEOUT_MS = 9000;

/**
 * Responds with `unavailable` after the route's `timeoutMs`. The handler is not cancelled.
 * Fastify's `handlerTimeout` is no substitute: it is cleared as soon as a request body is read.
 */
export function enforceResponseTimeout(app: FastifyInstance): void {
  app.addHook("onRequest", (request, reply, done) => {
    const { timeoutMs = DEFAULT_TIMEOUT_MS, isWebSocket } = request.routeOptions.config;
    if (isWebSocket) return done();
    const timer = setTimeout(() => {
      const cause = new Error(`No response after ${timeoutMs} ms.`);
      if (!reply.raw.headersSent) reply.send(new ApiError("unavailable", { cause }));
    }, timeoutMs).unref();
    reply.raw.once("close", () => clearTimeout(timer));
    done();
  });
}
