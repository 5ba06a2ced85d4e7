import multipart from "@fastify/multipart";
import type { FastifyInstance } from "fastify";
import type { IncomingMessage } from "node:http";

declare module "fastify" {
  interface FastifyRequest {
    /** On upload routes only. Aborts when the client disconnects or a response has been sent. */
    uploadSignal: AbortSignal;
  }
}

/** Includes the transfer of the file, which the app allows 90 seconds. */
const UPLOAD_TIMEOUT_MS = 120_000;
const DRAIN_TIMEOUT_MS = 10_000;

/**
 * Discards the rest of a partly read body, which would block the next request on its connection.
 * Closing the connection at once could reset it before the client has read the response.
 */
function drainBody(message: IncomingMessage): void {
  message.unpipe().resume();
  if (message.complete) return;
  const timer = setTimeout(() => message.destroy(), DRAIN_TIMEOUT_MS).unref();
  message.once("end", () => clearTimeout(timer));
}

/** Makes every route of the encapsulated `scope` take one file, in the multipart field `fieldName`. */
export async function acceptUploads(scope: FastifyInstance, fieldName: string): Promise<void> {
  await scope.register(multipart);
  const openApi = {
    consumes: ["multipart/form-data"],
    body: {
      type: "object",
      required: [fieldName],
      properties: { [fieldName]: { type: "string", format: "binary" } },
    },
  };
  scope.addHook("onRoute", (options) => {
    options.config = { ...options.config, timeoutMs: UPLOAD_TIMEOUT_MS, openApi };
  });

  scope.decorateRequest("uploadSignal");
  scope.addHook("onRequest", (request, reply, done) => {
    const controller = new AbortController();
    request.uploadSignal = controller.signal;
    reply.raw.once("close", () => {
      controller.abort();
      drainBody(request.raw);
    });
    done();
  });
}
