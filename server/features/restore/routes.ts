import { exchangeCheckpoint } from "@/contract/checkpoints";
import type { Context } from "@/server/context";
import { deleteRestoredUsers } from "@/server/features/deletion/restoredUsers";
import { watchDatabaseRestarts } from "@/server/infrastructure/database/restarts";
import { endRestoredSessions } from "@/server/infrastructure/identity/restore";
import { addCheckpoint, verifyCheckpointFiles } from "@/server/services/restore/checkpointFiles";
import {
  deleteExpiredCheckpoints,
  endSessionsIfLost,
  getLatestCheckpoint,
} from "@/server/services/restore/checkpoints";

/** Removes the accounts, sessions and share links that a restore has brought back, if any. */
async function revokeRestoredAccess(context: Context): Promise<void> {
  // An outage of the photo store must not stop the server. The scheduled job tries again.
  const logError = (err: unknown): void => context.app.log.error({ err }, "restore check failed");
  // Deletions come first, since they record the sessions whose phones must erase their data.
  await deleteRestoredUsers(context).catch(logError);
  await endRestoredSessions(context.db, context.clock.now());
  await verifyCheckpointFiles(context).catch(logError);
}

export async function registerRestoreRoutes(context: Context): Promise<void> {
  const { route, db, pool, clock, jobs } = context;

  route(exchangeCheckpoint, async ({ body }) => {
    if (body.checkpoint) await endSessionsIfLost(db, body.checkpoint, clock.now());
    return { checkpoint: await getLatestCheckpoint(db) };
  });

  jobs.schedule("add_checkpoint", "*/5 * * * *", async () => {
    await revokeRestoredAccess(context);
    await addCheckpoint(context);
    await deleteExpiredCheckpoints(db, clock.now());
  });

  await revokeRestoredAccess(context);
  watchDatabaseRestarts(pool, (connection) => revokeRestoredAccess({ ...context, db: connection }));
}
