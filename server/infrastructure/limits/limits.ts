import { getTableName } from "drizzle-orm";
import type { Pool } from "pg";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";

import { digest } from "@/server/infrastructure/digest";

import { toQuotaError } from "./refusals";
import { rateLimits } from "./tables";

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 60 * MINUTE_SECONDS;
const DAY_SECONDS = 24 * HOUR_SECONDS;

export const LONG_CODE_INTERVAL_MINUTES = 5;

const QUOTAS = {
  codesForEmailFromNetwork: { points: 5, duration: HOUR_SECONDS },
  codesForEmail: { points: 25, duration: DAY_SECONDS },
  longCodesForEmail: { points: 1, duration: LONG_CODE_INTERVAL_MINUTES * MINUTE_SECONDS },
  // The window is short because strangers share a network, and any of them can use this up.
  codesFromNetwork: { points: 50, duration: 5 * MINUTE_SECONDS },
  sharedItemsFromNetwork: { points: 20_000, duration: 5 * MINUTE_SECONDS },
  posts: { points: 30, duration: HOUR_SECONDS },
  chats: { points: 20, duration: HOUR_SECONDS },
  reports: { points: 30, duration: HOUR_SECONDS },
  places: { points: 10, duration: HOUR_SECONDS },
  photos: { points: 150, duration: HOUR_SECONDS },
  // Both exceed the largest request, so a phone with a longer backlog sends it over several days.
  syncChanges: { points: 5000, duration: DAY_SECONDS },
  studyItems: { points: 10_000, duration: DAY_SECONDS },
};
export type QuotaName = keyof typeof QUOTAS;

export interface Limits {
  /**
   * Counts one request under the key made of `keyParts`. Throws rate_limited when the quota is used
   * up. It checks out its own connection, so call it before opening a transaction.
   */
  consumeQuota(name: QuotaName, ...keyParts: string[]): Promise<void>;
  /** Reverts one `consumeQuota` with the same arguments. */
  refundQuota(name: QuotaName, ...keyParts: string[]): Promise<void>;
  /** Like `consumeQuota`, for a request that counts as `points` items. It takes all or none. */
  consumePoints(name: QuotaName, points: number, ...keyParts: string[]): Promise<void>;
  refundPoints(name: QuotaName, points: number, ...keyParts: string[]): Promise<void>;
  resetQuota(name: QuotaName, ...keyParts: string[]): Promise<void>;
}

/** The counters are in PostgreSQL, so all servers share them. Their keys are stored hashed. */
export function createLimits(pool: Pool): Limits {
  const limiters: Partial<Record<QuotaName, RateLimiterPostgres>> = {};

  function getLimiter(name: QuotaName): RateLimiterPostgres {
    return (limiters[name] ??= new RateLimiterPostgres({
      ...QUOTAS[name],
      keyPrefix: name,
      storeClient: pool,
      storeType: "pool",
      tableName: getTableName(rateLimits),
      tableCreated: true,
    }));
  }

  async function consumePoints(
    name: QuotaName,
    points: number,
    ...keyParts: string[]
  ): Promise<void> {
    const limiter = getLimiter(name);
    const key = digest(...keyParts);
    try {
      await limiter.consume(key, points);
    } catch (error) {
      // The limiter also counts the points that it refuses.
      if (error instanceof RateLimiterRes) await limiter.reward(key, points);
      throw toQuotaError(error);
    }
  }

  async function refundPoints(
    name: QuotaName,
    points: number,
    ...keyParts: string[]
  ): Promise<void> {
    if (points > 0) await getLimiter(name).reward(digest(...keyParts), points);
  }

  return {
    consumeQuota: (name, ...keyParts) => consumePoints(name, 1, ...keyParts),
    refundQuota: (name, ...keyParts) => refundPoints(name, 1, ...keyParts),
    consumePoints,
    refundPoints,
    async resetQuota(name, ...keyParts) {
      await getLimiter(name).delete(digest(...keyParts));
    },
  };
}
