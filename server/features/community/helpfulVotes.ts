import { and, eq } from "drizzle-orm";

import type { Database } from "@/server/infrastructure/database/connection";
import { ApiError } from "@/server/infrastructure/http/apiError";

import { assertNotBlocked } from "./authorBlock";
import { comments, helpfulVotes, posts } from "./tables";
import { IS_ANSWER, mayReadComment } from "./visibility";

/** Idempotent. Accepts only another member's answer to a question. */
export async function addHelpfulVote(
  db: Database,
  commentId: string,
  userId: string,
): Promise<void> {
  const [comment] = await db
    .select({ author_id: comments.author_id, isAnswer: IS_ANSWER })
    .from(comments)
    .innerJoin(posts, eq(posts.id, comments.post_id))
    .where(and(eq(comments.id, commentId), mayReadComment(userId)));
  if (!comment) throw new ApiError("not_found");
  if (!comment.isAnswer) throw new ApiError("wrong_state");
  if (comment.author_id === userId) throw new ApiError("forbidden");
  await assertNotBlocked(db, comment, userId);
  await db
    .insert(helpfulVotes)
    .values({ comment_id: commentId, user_id: userId })
    .onConflictDoNothing();
}

export async function removeHelpfulVote(
  db: Database,
  commentId: string,
  userId: string,
): Promise<void> {
  await db
    .delete(helpfulVotes)
    .where(and(eq(helpfulVotes.comment_id, commentId), eq(helpfulVotes.user_id, userId)));
}
