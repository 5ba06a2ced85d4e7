import { RateLimiterRes } from "rate-limiter-flexible";

import { ApiError } from "@/server/infrastructure/http/apiError";

const OVERLOAD_RETRY_AFTER_SECONDS = 5;

/** Converts a limiter's rejection to rate_limited. Any other `error` is returned unchanged. */
export function toQuotaError(error: unknown): unknown {
  if (!(error instanceof RateLimiterRes)) return error;
  const retryAfterSeconds = Math.max(1, Math.ceil(error.msBeforeNext / 1000));
  return new ApiError("rate_limited", { retryAfterSeconds });
}

export function createOverloadError(): ApiError {
  return new ApiError("unavailable", { retryAfterSeconds: OVERLOAD_RETRY_AFTER_SECONDS });
}
