import { setTimeout as sleep } from "node:timers/promises";
import { RateLimiterRes } from "rate-limiter-flexible";

import { ApiError } from "@/server/infrastructure/http/apiError";

declare module "fastify" {
  interface FastifyContextConfig {
    /**
     * A small request beyond its caller's limits is delayed as a refusal would be, and then runs.
     * It is for routes that a guest must reach while another guest floods them from the same network.
     */
    delaysExcessRequests?: boolean;
  }
}

const MIN_REFUSAL_DELAY_MS = 1000;
const MAX_REFUSAL_DELAY_MS = 5000;
/** Holds a flood to about 330 refusals a second, up to 1,600 connections. */
const DELAY_PER_PENDING_REFUSAL_MS = 3;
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

/** Precedes a refusal, or a caller that retries in a loop would saturate the server. */
export async function delayExcessRequest(pendingRefusalCount = 0): Promise<void> {
  const delayMs = Math.max(
    pendingRefusalCount * DELAY_PER_PENDING_REFUSAL_MS,
    MIN_REFUSAL_DELAY_MS,
  );
  await sleep(Math.min(delayMs, MAX_REFUSAL_DELAY_MS));
}
