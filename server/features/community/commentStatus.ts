import { eq, sql } from "drizzle-orm";

import type { ContentStatus } from "@/contract/posts";
import type { Database } from "@/server/infrastructure/database/connection";

import { lockCommentPost } from "./locks";
import { comments, posts } from "./tables";

/**
 * Hides, restores or deletes the comment `id`, and updates `comment_count` and `accepted_answer_id`
 * of its post. Does nothing when the comment is unknown, deleted or already has `status`.
 */
export async function setCommentStatus(
  tx: Database,
  id: string,
  status: ContentStatus,
  hiddenReason: string | null = null,
): Promise<void> {
  await lockCommentPost(tx, id);
  const [previous] = await tx
    .select({ status: comments.status, postId: comments.post_id })
    .from(comments)
    .where(eq(comments.id, id));
  if (!previous || previous.status === "deleted" || previous.status === status) return;

  await tx
    .update(comments)
    .set({ status, hidden_reason: hiddenReason, ...(status === "deleted" && { body: "" }) })
    .where(eq(comments.id, id));
  const countDelta = Number(status === "visible") - Number(previous.status === "visible");
  await tx
    .update(posts)
    .set({
      comment_count: sql`${posts.comment_count} + ${countDelta}`,
      accepted_answer_id: sql`nullif(${posts.accepted_answer_id}, ${id})`,
    })
    .where(eq(posts.id, previous.postId));
}
