import { eq, inArray, sql } from "drizzle-orm";

import type { ContentStatus } from "@/contract/posts";
import type { Database } from "@/server/database/connection";
import { posts } from "@/server/posts/tables";

import { comments } from "./tables";

/**
 * Hides, restores or deletes a comment, inside a transaction, and keeps its post in step: the count,
 * the selected answer and, through the count, a deleted post's stub. False when nothing changed,
 * as for a deleted comment, which never comes back.
 */
export async function setCommentStatus(
  tx: Database,
  id: string,
  status: ContentStatus,
  hiddenReason: string | null = null,
): Promise<boolean> {
  const isComment = eq(comments.id, id);
  const isItsPost = inArray(
    posts.id,
    tx.select({ id: comments.post_id }).from(comments).where(isComment),
  );
  // Every change to a post's comments takes the post's lock first.
  await tx.select({ id: posts.id }).from(posts).where(isItsPost).for("no key update");
  const [was] = await tx.select({ status: comments.status }).from(comments).where(isComment);
  if (!was || was.status === "deleted" || was.status === status) return false;

  await tx
    .update(comments)
    .set({ status, hidden_reason: hiddenReason, ...(status === "deleted" && { body: "" }) })
    .where(isComment);
  const gained = Number(status === "visible") - Number(was.status === "visible");
  await tx
    .update(posts)
    .set({
      comment_count: sql`${posts.comment_count} + ${gained}`,
      accepted_answer_id: sql`nullif(${posts.accepted_answer_id}, ${id})`,
    })
    .where(isItsPost);
  return true;
}
