import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from "fastify";

import { Refusal } from "./refusal";

function toRefusal(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;
  // A path with an ill-formed id names nothing.
  if (error.validationContext === "params") return new Refusal("not_found");
  if (error.validation) {
    const entries = error.validation.map(({ instancePath, message = "" }) => [
      instancePath.slice(1).replaceAll("/", "."),
      message,
    ]);
    return new Refusal("invalid_input", { fields: Object.fromEntries(entries.reverse()) });
  }
  if (error.statusCode === 413) return new Refusal("body_too_large");
  return new Refusal((error.statusCode ?? 500) < 500 ? "invalid_input" : "internal");
}

export function sendError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code, message, fields } = toRefusal(error);
  if (status >= 500) request.log.error({ err: error }, "request failed");
  reply.status(status).send({ code, message, fields });
}

/** Makes every failure, Fastify's own included, answer as `{code, message}`. */
export function answerErrors(app: FastifyInstance): void {
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(new Refusal("not_found"), request, reply));
}
