import { RateLimiterRes } from "rate-limiter-flexible";

import { ApiError } from "@/server/infrastructure/http/apiError";

const OVERLOAD_RETRY_AFTER_SECONDS = 5;

export function createQuotaError(retryAfterMs: number): ApiError {
  const retryAfterSeconds = Math.max(1, Math.ceil(retryAfterMs / 1000));
  return new ApiError("rate_limited", { retryAfterSeconds });
}

/** Converts a limiter's rejection to rate_limited. Any other `error` is returned unchanged. */
export function toQuotaError(error: unknown): unknown {
  return error instanceof RateLimiterRes ? createQuotaError(error.msBeforeNext) : error;
}

export function createOverloadError(): ApiError {
  return new ApiError("unavailable", { retryAfterSeconds: OVERLOAD_RETRY_AFTER_SECONDS });
}
