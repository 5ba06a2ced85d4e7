import { and, eq, inArray } from "drizzle-orm";

import type { Database } from "@/server/infrastructure/database/connection";
import { ApiError } from "@/server/infrastructure/http/apiError";

import { comments, type PostRow, posts } from "./tables";
import { mayOpenPost } from "./visibility";

/** Every change to a post or its comments takes this lock first, so that they happen in turn. */
export async function lockPost(tx: Database, id: string, memberId: string): Promise<PostRow> {
  const [post] = await tx
    .select()
    .from(posts)
    .where(and(eq(posts.id, id), mayOpenPost(memberId)))
    .for("no key update");
  if (!post) throw new ApiError("not_found");
  return post;
}

export async function lockOwnPost(tx: Database, id: string, memberId: string): Promise<PostRow> {
  const post = await lockPost(tx, id, memberId);
  if (post.status === "deleted") throw new ApiError("not_found");
  if (post.author_id !== memberId) throw new ApiError("forbidden");
  return post;
}

/** Takes the row lock of `lockPost` for the post of `commentId`, with no visibility check. */
export async function lockCommentPost(tx: Database, commentId: string): Promise<void> {
  const postId = tx
    .select({ id: comments.post_id })
    .from(comments)
    .where(eq(comments.id, commentId));
  await tx
    .select({ id: posts.id })
    .from(posts)
    .where(inArray(posts.id, postId))
    .for("no key update");
}
