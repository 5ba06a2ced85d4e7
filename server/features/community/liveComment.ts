import { and, eq, getTableColumns } from "drizzle-orm";

import type { Database } from "@/server/infrastructure/database/connection";
import { ApiError } from "@/server/infrastructure/http/apiError";

import { type CommentRow, comments, posts } from "./tables";
import { mayReadComment } from "./visibility";

/** A comment of the post that the member can reply to or select. */
export async function findLiveComment(
  db: Database,
  postId: string,
  id: string,
  memberId: string,
): Promise<CommentRow> {
  const [comment] = await db
    .select(getTableColumns(comments))
    .from(comments)
    .innerJoin(posts, eq(posts.id, comments.post_id))
    .where(and(eq(comments.id, id), eq(posts.id, postId), mayReadComment(memberId)));
  if (comment?.status !== "visible") throw new ApiError("not_found");
  return comment;
}
