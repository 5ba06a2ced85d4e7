import type { Pool } from "pg";

/** A job that runs longer is started again, which is safe because every handler is idempotent. */
const LOCK_TIMEOUT_SECONDS = 30;

/**
 * Requeues the jobs of every worker that has held a job for over `LOCK_TIMEOUT_SECONDS`, as after
 * a crash or a lost connection. graphile-worker alone would keep them locked for four hours.
 */
export async function releaseExpiredLocks(pool: Pool): Promise<void> {
  await pool.query(
    `select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs
      where locked_at < now() - make_interval(secs => $1)))`,
    [LOCK_TIMEOUT_SECONDS],
  );
}
