import { type FastifyError, type FastifyReply, type FastifyRequest, LogController } from "fastify";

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

/** Logs each request once, on completion. Fastify's default also logs it on arrival. */
export class SingleLineLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    error: Error | null,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const fields = { req: request, res: reply, responseTime: reply.elapsedTime };
    if (error) reply.log.error({ ...fields, err: error }, "request errored");
    else reply.log.info(fields, "request completed");
  }
}
