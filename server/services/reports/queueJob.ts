import { z } from "zod";

import type { Database } from "@/server/infrastructure/database/connection";
import { enqueue, type Job } from "@/server/infrastructure/jobs/queue";

export const notifyModeratorsJob: Job<{ actorId: string }> = {
  name: "notify_moderators",
  payload: z.object({ actorId: z.string() }),
};

/** Queues a notice to the moderators that `actorId` has added an item to their queue. */
export function announceQueueItem(tx: Database, actorId: string): Promise<void> {
  return enqueue(tx, notifyModeratorsJob, { actorId });
}
