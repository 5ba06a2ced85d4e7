import type { TestServer } from "./server";
import { waitUntil } from "./waitUntil";

/** Blocks writes to `tableName`, which pauses another process in the middle of its transaction. */
export async function lockTable({ pool }: TestServer, tableName: string) {
  const client = await pool.connect();
  await client.query(`begin; lock table ${tableName} in exclusive mode`);
  const selectWaiters = `select from pg_locks join pg_database on pg_database.oid = database
    where datname = current_database() and relation = $1::regclass and not granted`;

  return {
    /** Runs `injectFailure` once a writer is blocked, then unlocks the table. */
    async interruptWriter(injectFailure: () => unknown) {
      try {
        await waitUntil(async () => (await pool.query(selectWaiters, [tableName])).rowCount);
        await injectFailure();
      } finally {
        client.release(true);
      }
    },
  };
}

/** Backdates every job lock by one minute, in place of waiting for the lock timeout. */
export async function expireJobLocks({ pool }: TestServer) {
  await pool.query(
    "update graphile_worker._private_jobs set locked_at = locked_at - interval '1 minute'",
  );
}

export function waitForEmptyJobQueue({ pool }: TestServer) {
  const selectJobs = "select from graphile_worker.jobs where attempts < max_attempts";
  return waitUntil(async () => (await pool.query(selectJobs)).rowCount === 0);
}

/** The status and the error code of `response`, such as "503 unavailable". */
export async function formatErrorResponse(response: Response) {
  return `${response.status} ${(await response.json()).code}`;
}
