import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from "fastify";

import { MAX_ERROR_FIELDS } from "@/contract/errors";
import { hasSqlState, isDatabaseUnavailable } from "@/server/infrastructure/database/errors";

import { ApiError } from "./apiError";

function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  // A path with an ill-formed id names nothing.
  if (error.validationContext === "params") return new ApiError("not_found");
  if (error.validation) {
    const entries = error.validation
      .slice(0, MAX_ERROR_FIELDS)
      .map(({ instancePath, message = "" }) => [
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

/**
 * Converts `error` to a refusal and sets the status and headers of `reply`. It logs a 5xx unless
 * that has a Retry-After, which marks a deliberate refusal.
 */
export function prepareErrorReply(error: FastifyError | ApiError, reply: FastifyReply): ApiError {
  const refusal = toApiError(error);
  reply.status(refusal.status);
  if (refusal.retryAfterSeconds) reply.header("retry-after", refusal.retryAfterSeconds);
  else if (refusal.status >= 500) reply.log.error({ err: error }, "request failed");
  return refusal;
}

export function sendError(
  error: FastifyError | ApiError,
  _request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, fields, reason } = prepareErrorReply(error, reply);
  reply.send({ code, message, fields, reason });
}

/** Makes every failure, Fastify's own included, answer as `{code, message}`. */
export function answerErrors(app: FastifyInstance): void {
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(new ApiError("not_found"), request, reply));
}
