import type { FastifyInstance } from "fastify";
import helmet from "helmet";
import { IncomingMessage, type OutgoingHttpHeaders, ServerResponse } from "node:http";
import { Socket } from "node:net";

/** The headers are the same for every response, so the middleware runs only once. */
function getHelmetHeaders(): OutgoingHttpHeaders {
  const response = new ServerResponse(new IncomingMessage(new Socket()));
  helmet()(response.req, response, () => {});
  return response.getHeaders();
}

export function addSecurityHeaders(app: FastifyInstance): void {
  // iOS and Android otherwise write responses to a disk cache that outlives a sign-out.
  const headers = { ...getHelmetHeaders(), "cache-control": "no-store" };
  app.addHook("onRequest", (_request, reply, done) => {
    reply.headers(headers);
    done();
  });
}
