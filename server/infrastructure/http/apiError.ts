import { API_ERRORS, type ErrorCode, type ErrorReply } from "@/contract/errors";

interface ApiErrorDetails extends ErrorOptions {
  fields?: ErrorReply["fields"];
  reason?: ErrorReply["reason"];
  /** Sent as the Retry-After header. */
  retryAfterSeconds?: number;
}

/** Thrown anywhere in a request to answer with one of the API's error codes. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly fields: ErrorReply["fields"];
  readonly reason: ErrorReply["reason"];
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ErrorCode, details: ApiErrorDetails = {}) {
    const [status, message] = API_ERRORS[code];
    super(message, details);
    this.code = code;
    this.status = status;
    this.fields = details.fields;
    this.reason = details.reason;
    this.retryAfterSeconds = details.retryAfterSeconds;
  }
}

/** Reports the failure of a dependency, such as the photo store, as a 503. */
export function throwUnavailable(cause: unknown): never {
  throw new ApiError("unavailable", { cause });
}
