import { and, eq } from "drizzle-orm";

import type { Database } from "@/server/infrastructure/database/connection";
import { publishEvent } from "@/server/infrastructure/database/topics";

import { posts } from "./tables";
import { POST_CHANGED } from "./topics";

/**
 * Hides or restores a post. Does nothing when `postId` is unknown, deleted or already has `status`.
 * The search entry stays, because every search filters by visibility.
 */
export async function setPostStatus(
  tx: Database,
  postId: string,
  status: "visible" | "hidden",
  hiddenReason: string | null = null,
): Promise<void> {
  const previousStatus = status === "hidden" ? "visible" : "hidden";
  const { rowCount } = await tx
    .update(posts)
    .set({ status, hidden_reason: hiddenReason })
    .where(and(eq(posts.id, postId), eq(posts.status, previousStatus)));
  if (rowCount) await publishEvent(tx, POST_CHANGED, { postId });
}
