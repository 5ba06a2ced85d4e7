import type { Pool } from "pg";

// graphile-worker keeps the jobs of a crashed process locked for four hours, and has no function
// that renews or releases one job's lock. These queries use its table, so its version is pinned.

const LOCK_TIMEOUT_SECONDS = 30;

/** Keeps the locks of `jobIds`, which this process is running, from expiring. */
export async function renewLocks(pool: Pool, jobIds: string[]): Promise<void> {
  if (jobIds.length === 0) return;
  await pool.query(
    `update graphile_worker._private_jobs set locked_at = now()
    where id = any($1) and locked_at is not null`,
    [jobIds],
  );
}

/** Requeues the jobs whose lock was not renewed, as after a crash or a lost connection. */
export async function releaseExpiredLocks(pool: Pool): Promise<void> {
  await pool.query(
    `update graphile_worker._private_jobs set locked_at = null, locked_by = null
    where locked_at < now() - make_interval(secs => $1)`,
    [LOCK_TIMEOUT_SECONDS],
  );
}
