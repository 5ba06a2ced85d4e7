import type { FastifyInstance } from "fastify";
import helmet from "helmet";

/** Creates the middleware once. The @fastify/helmet plugin creates it again for every request. */
export function addSecurityHeaders(app: FastifyInstance): void {
  const setHeaders = helmet();
  app.addHook("onRequest", (request, reply, done) => {
    // iOS and Android otherwise write responses to a disk cache that outlives a sign-out.
    reply.header("cache-control", "no-store");
    setHeaders(request.raw, reply.raw, () => done());
  });
}
