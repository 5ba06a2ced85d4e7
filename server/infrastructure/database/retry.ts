import { sql } from "drizzle-orm";

import type { Database } from "./connection";
import { hasSqlState } from "./errors";

/** Well below PostgreSQL's default `deadlock_timeout` of 1 s. */
const LOCK_TIMEOUT = "200ms";
const MAX_ATTEMPTS = 25;

/**
 * Runs `work` in a transaction that rolls back and retries instead of waiting for a lock. It is for
 * work that cannot follow the lock order of other writers, so that they are not aborted as deadlocked.
 */
export async function runWithLockRetry(
  db: Database,
  work: (tx: Database) => Promise<void>,
): Promise<void> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await db.transaction(async (tx) => {
        await tx.execute(sql`select set_config('lock_timeout', ${LOCK_TIMEOUT}, true)`);
        await work(tx);
      });
    } catch (error) {
      const isLockConflict =
        hasSqlState(error, "lockNotAvailable") || hasSqlState(error, "deadlockDetected");
      if (!isLockConflict || attempt === MAX_ATTEMPTS) throw error;
    }
  }
}
