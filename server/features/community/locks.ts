import { and, eq, inArray, or, type SQL, sql } from "drizzle-orm";

import type { Database } from "@/server/infrastructure/database/connection";
import { defineStatement } from "@/server/infrastructure/database/preparedStatements";
import { ApiError } from "@/server/infrastructure/http/apiError";

import { attendances, comments, type PostRow, posts, savedPosts } from "./tables";
import { mayOpenPost } from "./visibility";

const lockOpenablePost = defineStatement("lock_post", (db) =>
  db
    .select()
    .from(posts)
    .where(and(eq(posts.id, sql.placeholder("id")), mayOpenPost(sql.placeholder("memberId"))))
    .for("no key update"),
);

/** Every change to a post or its comments takes this lock first, so that they happen in turn. */
export async function lockPost(tx: Database, id: string, memberId: string): Promise<PostRow> {
  const [post] = await lockOpenablePost(tx, { id, memberId });
  if (!post) throw new ApiError("not_found");
  return post;
}

export type OwnPost = PostRow & { author_id: string };

export async function lockOwnPost(tx: Database, id: string, memberId: string): Promise<OwnPost> {
  const post = await lockPost(tx, id, memberId);
  if (post.status === "deleted") throw new ApiError("not_found");
  if (post.author_id !== memberId) throw new ApiError("forbidden");
  return { ...post, author_id: memberId };
}

/** Takes the row lock of `lockPost` for the posts that match `condition`, with no visibility check. */
export async function lockPosts(tx: Database, condition: SQL): Promise<void> {
  await tx
    .select({ id: posts.id })
    .from(posts)
    .where(condition)
    .orderBy(posts.id)
    .for("no key update");
}

/** Like `lockPosts`, and returns the rows. */
export function lockPostRows(tx: Database, condition: SQL | undefined): Promise<PostRow[]> {
  return tx.select().from(posts).where(condition).orderBy(posts.id).for("no key update");
}

export async function lockCommentPost(tx: Database, commentId: string): Promise<void> {
  const postId = tx
    .select({ id: comments.post_id })
    .from(comments)
    .where(eq(comments.id, commentId));
  await lockPosts(tx, inArray(posts.id, postId));
}

/** Locks each post in which a concurrent comment, report or notice could read `userId` and reference it. */
export async function lockMemberThreads(tx: Database, userId: string): Promise<void> {
  const ownPostIds = tx.select({ id: posts.id }).from(posts).where(eq(posts.author_id, userId));
  const commentedPostIds = tx
    .select({ id: comments.post_id })
    .from(comments)
    .where(or(eq(comments.author_id, userId), eq(comments.addressee_id, userId)));
  const savedPostIds = tx
    .select({ id: savedPosts.post_id })
    .from(savedPosts)
    .where(eq(savedPosts.user_id, userId));
  const joinedPostIds = tx
    .select({ id: attendances.post_id })
    .from(attendances)
    .where(eq(attendances.user_id, userId));
  const postIds = ownPostIds.union(commentedPostIds).union(savedPostIds).union(joinedPostIds);
  await lockPosts(tx, inArray(posts.id, postIds));
}
