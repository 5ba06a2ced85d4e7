import { eq, inArray } from "drizzle-orm";

import type { Database } from "@/server/database/connection";
import { posts } from "@/server/posts/tables";

import { comments } from "./tables";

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
