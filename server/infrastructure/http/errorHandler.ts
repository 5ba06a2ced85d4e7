import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from "fastify";

import { hasSqlState, isDatabaseUnavailable } from "@/server/infrastructure/database/errors";

import { ApiError } from "./apiError";

function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  // A path with an ill-formed id names nothing.
  if (error.validationContext === "params") return new ApiError("not_found");
  if (error.validation) {
    const entries = error.validation.map(({ instancePath, message = "" }) => [
      instancePath.slice(1).replaceAll("/", "."),
      message,
    ]);
    return new ApiError("invalid_input", { fields: Object.fromEntries(entries.reverse()) });
  }
  // A concurrent request deleted the referenced row, such as the account or the session.
  if (hasSqlState(error, "foreignKeyViolation")) return new ApiError("not_found");
  if (error.statusCode === 413) return new ApiError("body_too_large");
  if ((error.statusCode ?? 500) < 500) return new ApiError("invalid_input");
  return new ApiError(isDatabaseUnavailable(error) ? "unavailable" : "internal");
}

/** Converts `error` to the refusal to respond with, and logs it if its status is 5xx. */
export function reportError(error: FastifyError | ApiError, request: FastifyRequest): ApiError {
  const refusal = toApiError(error);
  if (refusal.status >= 500) request.log.error({ err: error }, "request failed");
  return refusal;
}

export function sendError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code, message, fields } = reportError(error, request);
  reply.status(status).send({ code, message, fields });
}

/** Makes every failure, Fastify's own included, answer as `{code, message}`. */
export function answerErrors(app: FastifyInstance): void {
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(new ApiError("not_found"), request, reply));
}
