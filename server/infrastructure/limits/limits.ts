import { getTableName } from "drizzle-orm";
import type { Pool } from "pg";
import { RateLimiterPostgres } from "rate-limiter-flexible";

import { digest } from "@/server/infrastructure/digest";

import { toQuotaError } from "./refusals";
import { rateLimits } from "./tables";

const HOUR_SECONDS = 3600;

const QUOTAS = {
  codesForEmailFromNetwork: { points: 5, duration: HOUR_SECONDS },
  codesForEmail: { points: 30, duration: 24 * HOUR_SECONDS },
  codesFromNetwork: { points: 300, duration: HOUR_SECONDS },
  searchesFromNetwork: { points: 120, duration: HOUR_SECONDS },
  posts: { points: 30, duration: HOUR_SECONDS },
  comments: { points: 120, duration: HOUR_SECONDS },
  reports: { points: 30, duration: HOUR_SECONDS },
  places: { points: 10, duration: HOUR_SECONDS },
  photos: { points: 150, duration: HOUR_SECONDS },
};
type QuotaName = keyof typeof QUOTAS;

export interface Limits {
  /**
   * Counts one request under the key made of `keyParts`. Throws rate_limited when the quota is used
   * up. It checks out its own connection, so call it before opening a transaction.
   */
  consumeQuota(name: QuotaName, ...keyParts: string[]): Promise<void>;
  /** Reverts one `consumeQuota` with the same arguments. */
  refundQuota(name: QuotaName, ...keyParts: string[]): Promise<void>;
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

  return {
    async consumeQuota(name, ...keyParts) {
      await getLimiter(name)
        .consume(digest(...keyParts))
        .catch((error: unknown) => {
          throw toQuotaError(error);
        });
    },
    async refundQuota(name, ...keyParts) {
      await getLimiter(name).reward(digest(...keyParts));
    },
  };
}
