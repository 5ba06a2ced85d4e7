import { and, eq } from "drizzle-orm";
import { z } from "zod";

import type { Database } from "@/server/infrastructure/database/connection";
import { users } from "@/server/infrastructure/identity/tables";
import { enqueue, type Job } from "@/server/infrastructure/jobs/queue";

export const notifyModeratorsJob: Job<{ excludedId?: string }> = {
  name: "notify_moderators",
  payload: z.object({ excludedId: z.string().optional() }),
};

/**
 * Queues a notice to the other moderators that `actorId` has added an item to their queue. A
 * member's id stays out of the payload, which the deletion of their account would not erase.
 */
export async function announceQueueItem(tx: Database, actorId: string): Promise<void> {
  const [moderator] = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, actorId), eq(users.role, "moderator")));
  await enqueue(tx, notifyModeratorsJob, { excludedId: moderator?.id });
}
