import { eq, lte, sql } from "drizzle-orm";
import { drizzle } from "drizzle-orm/node-postgres";
import type { Pool } from "pg";

import { defineStatement } from "@/server/infrastructure/database/preparedStatements";
import { onlyRow } from "@/server/infrastructure/database/results";

import { rateLimits } from "./tables";

interface Usage {
  points: number;
  /** The time until the counter's window ends. */
  remainingMs: number;
}

interface Counters {
  /** A missing or expired counter starts at 0, with a window of `durationMs`. */
  addPoints(key: string, points: number, durationMs: number): Promise<Usage>;
  /** Stops at 0, since the points may belong to a window that has ended. */
  subtractPoints(key: string, points: number): Promise<void>;
  deleteCounter(key: string): Promise<void>;
  deleteExpiredCounters(): Promise<void>;
}

const IS_EXPIRED = lte(rateLimits.expire, sql.placeholder("now"));

/**
 * Commits without waiting for the disk. The write that the points pay for commits later, which
 * flushes them too, so a database crash loses only the points of requests that stored nothing.
 */
const SKIP_COMMIT_FLUSH = sql`set_config('synchronous_commit', 'off', true)`;

const upsertCounter = defineStatement("upsert_quota_counter", (db) =>
  db
    .insert(rateLimits)
    .values({
      key: sql.placeholder("key"),
      points: sql.placeholder("points"),
      expire: sql.placeholder("expire"),
    })
    .onConflictDoUpdate({
      target: rateLimits.key,
      set: {
        points: sql`excluded.points + case when ${IS_EXPIRED} then 0 else ${rateLimits.points} end`,
        expire: sql`case when ${IS_EXPIRED} then excluded.expire else ${rateLimits.expire} end`,
      },
    })
    .returning({
      points: rateLimits.points,
      remainingMs: sql`${rateLimits.expire} - ${sql.placeholder("now")}`.mapWith(Number),
      synchronousCommit: SKIP_COMMIT_FLUSH,
    }),
);

const decrementCounter = defineStatement("decrement_quota_counter", (db) =>
  db
    .update(rateLimits)
    .set({ points: sql`greatest(${rateLimits.points} - ${sql.placeholder("points")}, 0)` })
    .where(eq(rateLimits.key, sql.placeholder("key")))
    .returning({ synchronousCommit: SKIP_COMMIT_FLUSH }),
);

/** Takes the pool, because in a transaction `SKIP_COMMIT_FLUSH` would apply to its other writes. */
export function createCounters(pool: Pool): Counters {
  const db = drizzle(pool);
  return {
    addPoints(key, points, durationMs) {
      const now = Date.now();
      return upsertCounter(db, { key, points, now, expire: now + durationMs }).then(onlyRow);
    },
    async subtractPoints(key, points) {
      await decrementCounter(db, { key, points });
    },
    async deleteCounter(key) {
      await db.delete(rateLimits).where(eq(rateLimits.key, key));
    },
    async deleteExpiredCounters() {
      await db.delete(rateLimits).where(lte(rateLimits.expire, Date.now()));
    },
  };
}
