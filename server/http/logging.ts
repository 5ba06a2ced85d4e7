import type { FastifyError, FastifyRequest } from "fastify";

function rootCause(error: Error): Error {
  return error.cause instanceof Error ? rootCause(error.cause) : error;
}

/** Keeps tokens, addresses and members' text out of the log. */
export const LOG_SERIALIZERS = {
  // The route's pattern, since a real URL holds search text and photo names.
  req: (request: FastifyRequest): { method: string; url?: string } => ({
    method: request.method,
    url: request.routeOptions.url,
  }),
  // The root cause, since Drizzle's wrapper quotes the query's parameters.
  err(error: FastifyError): { type: string; code?: string; message: string; stack: string } {
    const { name, code, message, stack = "" } = rootCause(error) as FastifyError;
    return {
      type: name,
      code,
      // A mail server's refusal quotes the address.
      message: String(message).replace(/[^\s<]+@[^\s>]+/g, "[address]"),
      stack: stack.slice(stack.indexOf("\n    at ") + 1),
    };
  },
};
