import { z } from "zod";

import type { Context } from "@/server/context";
import type { Database } from "@/server/infrastructure/database/connection";
import { enqueue } from "@/server/infrastructure/jobs/queue";

/** Raise it when `foldText`, `getSoundKey`, `listNounStems` or the grams change. */
export const ANALYSIS_VERSION = 2;
export const REINDEX_BATCH_SIZE = 100;

/**
 * Schedules the job `name`, which runs `reindexBatch` every minute, and again after each full batch.
 * `reindexBatch` updates up to REINDEX_BATCH_SIZE outdated rows and returns their count.
 */
export function scheduleReindexing(
  { db, jobs }: Context,
  name: string,
  reindexBatch: (tx: Database) => Promise<number>,
): void {
  jobs.schedule(name, "* * * * *", () =>
    db.transaction(async (tx) => {
      const rowCount = await reindexBatch(tx);
      if (rowCount === REINDEX_BATCH_SIZE) await enqueue(tx, { name, payload: z.unknown() }, {});
    }),
  );
}
