import { and, eq, inArray, sql } from "drizzle-orm";

import type { ContentStatus } from "@/contract/posts";
import { ERASED_POST_FIELDS } from "@/server/features/community/postWriting";
import { comments, posts, postSearchEntries } from "@/server/features/community/tables";
import type { Database } from "@/server/infrastructure/database/connection";
import { photos } from "@/server/services/photos/tables";

/** The bulk form of `setCommentStatus(…, "deleted")`. `tx` must have locked the comments' posts. */
export async function eraseAuthorComments(
  tx: Database,
  authorId: string,
  statuses: ContentStatus[],
): Promise<void> {
  const isTarget = and(eq(comments.author_id, authorId), inArray(comments.status, statuses));
  const removals = tx
    .select({
      postId: comments.post_id,
      count: sql`count(*)`.as("removed_count"),
      ids: sql`array_agg(${comments.id})`.as("removed_ids"),
    })
    .from(comments)
    .where(and(isTarget, eq(comments.status, "visible")))
    .groupBy(comments.post_id)
    .as("removals");
  await tx
    .update(posts)
    .set({
      comment_count: sql`${posts.comment_count} - ${removals.count}`,
      accepted_answer_id: sql`case when ${posts.accepted_answer_id} <> all(${removals.ids})
        then ${posts.accepted_answer_id} end`,
    })
    .from(removals)
    .where(eq(posts.id, removals.postId));
  await tx
    .update(comments)
    .set({ status: "deleted", body: "", hidden_reason: null })
    .where(isTarget);
}

/** The bulk form of `erasePost`. The hourly photo cleanup deletes the detached photos. */
export async function eraseAuthorPosts(
  tx: Database,
  authorId: string,
  statuses: ContentStatus[],
): Promise<void> {
  const isTarget = and(eq(posts.author_id, authorId), inArray(posts.status, statuses));
  const postIds = tx.select({ id: posts.id }).from(posts).where(isTarget);
  const postSeqs = tx.select({ seq: posts.seq }).from(posts).where(isTarget);
  await tx.update(photos).set({ post_id: null }).where(inArray(photos.post_id, postIds));
  await tx.delete(postSearchEntries).where(inArray(postSearchEntries.seq, postSeqs));
  await tx.update(posts).set(ERASED_POST_FIELDS).where(isTarget);
}
