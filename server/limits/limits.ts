import { getTableName } from "drizzle-orm";
import type { Pool } from "pg";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";

import { digest } from "@/server/digest";
import { Refusal } from "@/server/http/refusal";

import { rateLimits } from "./tables";

const HOUR = 3600;

const ALLOWANCES = {
  codesForEmailFromNetwork: { points: 5, duration: HOUR },
  codesForEmail: { points: 30, duration: 24 * HOUR },
  codesFromNetwork: { points: 300, duration: HOUR },
  searchesFromNetwork: { points: 120, duration: HOUR },
  posts: { points: 30, duration: HOUR },
  comments: { points: 120, duration: HOUR },
  reports: { points: 30, duration: HOUR },
  places: { points: 10, duration: HOUR },
  photos: { points: 150, duration: HOUR },
};
type Allowance = keyof typeof ALLOWANCES;

export interface Limits {
  /**
   * Counts one use by `spender`, or refuses with `rate_limited`. It takes a connection of its own,
   * so call it before opening a transaction.
   */
  spend(allowance: Allowance, ...spender: string[]): Promise<void>;
  /** Reverts one `spend` with the same arguments. */
  refund(allowance: Allowance, ...spender: string[]): Promise<void>;
}

/** Counts in PostgreSQL, so that all servers share them, under hashes that name no one. */
export function createLimits(pool: Pool): Limits {
  const limiters: Partial<Record<Allowance, RateLimiterPostgres>> = {};

  function getLimiter(allowance: Allowance): RateLimiterPostgres {
    return (limiters[allowance] ??= new RateLimiterPostgres({
      ...ALLOWANCES[allowance],
      keyPrefix: allowance,
      storeClient: pool,
      storeType: "pool",
      tableName: getTableName(rateLimits),
      tableCreated: true,
    }));
  }

  return {
    async spend(allowance, ...spender) {
      await getLimiter(allowance)
        .consume(digest(...spender))
        .catch((error: unknown) => {
          throw error instanceof RateLimiterRes ? new Refusal("rate_limited") : error;
        });
    },
    async refund(allowance, ...spender) {
      await getLimiter(allowance).reward(digest(...spender));
    },
  };
}
