import { exchangeCheckpoint } from "@/contract/checkpoints";
import type { Context } from "@/server/context";
import {
  addCheckpoint,
  endSessionsIfLost,
  getLatestCheckpoint,
} from "@/server/infrastructure/identity/checkpoints";

/** Detects a restored snapshot, which PostgreSQL itself cannot tell from a restart. */
export function registerCheckpointRoutes({ route, db, clock, jobs }: Context): void {
  route(exchangeCheckpoint, async ({ body }) => {
    if (body.checkpoint) await endSessionsIfLost(db, body.checkpoint, clock.now());
    return { checkpoint: await getLatestCheckpoint(db, clock.now()) };
  });

  jobs.schedule("add_checkpoint", "*/5 * * * *", () => addCheckpoint(db, clock.now()));
}
