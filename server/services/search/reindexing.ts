import type { Context } from "@/server/context";
import type { Database } from "@/server/infrastructure/database/connection";

/** Raise it when `foldText`, `getSoundKey`, `listNounStems` or the grams change. */
export const ANALYSIS_VERSION = 2;
export const REINDEX_BATCH_SIZE = 100;

/**
 * Reindexes every outdated row before the server listens, since a search can miss such a row. The job
 * `name` repeats that every minute, for the rows that an older server writes during an upgrade.
 * `reindexBatch` updates up to REINDEX_BATCH_SIZE outdated rows and returns their count.
 */
export function scheduleReindexing(
  { app, db, jobs }: Context,
  name: string,
  reindexBatch: (tx: Database) => Promise<number>,
): void {
  async function reindexOutdatedRows(): Promise<void> {
    let rowCount: number;
    do {
      rowCount = await db.transaction(reindexBatch);
      if (rowCount > 0) app.log.info({ job: name, rowCount }, "rows reindexed");
    } while (rowCount === REINDEX_BATCH_SIZE);
  }

  jobs.addStartupTask(reindexOutdatedRows);
  jobs.schedule(name, "* * * * *", reindexOutdatedRows);
}
