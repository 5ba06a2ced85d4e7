import { and, eq, notInArray, type SQL, sql } from "drizzle-orm";

import type { ContentStatus } from "@/contract/posts";
import type { Database } from "@/server/infrastructure/database/connection";

import { lockCommentPost } from "./locks";
import { comments, posts } from "./tables";

/**
 * Hides, restores or deletes the comments that match `condition`, and updates `comment_count` and
 * `accepted_answer_id` of their posts, which `tx` must have locked. Skips a comment that is deleted
 * or already has `status`.
 */
export async function updateCommentStatuses(
  tx: Database,
  condition: SQL,
  status: ContentStatus,
  hiddenReason: string | null = null,
): Promise<void> {
  const isTarget = and(condition, notInArray(comments.status, ["deleted", status]));
  const countDelta =
    status === "visible"
      ? sql`count(*)`
      : sql`-count(*) filter (where ${comments.status} = 'visible')`;
  const changes = tx
    .select({
      postId: comments.post_id,
      countDelta: countDelta.as("count_delta"),
      ids: sql`array_agg(${comments.id})`.as("comment_ids"),
    })
    .from(comments)
    .where(isTarget)
    .groupBy(comments.post_id)
    .as("changes");
  await tx
    .update(posts)
    .set({
      comment_count: sql`${posts.comment_count} + ${changes.countDelta}`,
      accepted_answer_id: sql`case when ${posts.accepted_answer_id} <> all(${changes.ids})
        then ${posts.accepted_answer_id} end`,
    })
    .from(changes)
    .where(eq(posts.id, changes.postId));
  await tx
    .update(comments)
    .set({ status, hidden_reason: hiddenReason, ...(status === "deleted" && { body: "" }) })
    .where(isTarget);
}

/** Locks the post of the comment `id`, then applies `updateCommentStatuses` to that comment. */
export async function setCommentStatus(
  tx: Database,
  id: string,
  status: ContentStatus,
  hiddenReason: string | null = null,
): Promise<void> {
  await lockCommentPost(tx, id);
  await updateCommentStatuses(tx, eq(comments.id, id), status, hiddenReason);
}
