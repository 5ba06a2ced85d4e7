import type { FastifyInstance } from "fastify";
import helmet from "helmet";

/** Creates the middleware once. The @fastify/helmet plugin creates it again for every request. */
export function addSecurityHeaders(app: FastifyInstance): void {
  const setHeaders = helmet();
  app.addHook("onRequest", (request, reply, done) => {
    setHeaders(request.raw, reply.raw, () => done());
  });
}
