import { and, eq, getTableColumns, sql } from "drizzle-orm";

import type { Database } from "@/server/infrastructure/database/connection";
import { defineStatement } from "@/server/infrastructure/database/preparedStatements";
import { ApiError } from "@/server/infrastructure/http/apiError";

import { type CommentRow, comments, posts } from "./tables";
import { mayReadComment } from "./visibility";

const selectReadableComment = defineStatement("readable_comment", (db) =>
  db
    .select(getTableColumns(comments))
    .from(comments)
    .innerJoin(posts, eq(posts.id, comments.post_id))
    .where(
      and(
        eq(comments.id, sql.placeholder("id")),
        eq(posts.id, sql.placeholder("postId")),
        mayReadComment(sql.placeholder("memberId")),
      ),
    ),
);

/** A comment of the post that the member can reply to or select. */
export async function findLiveComment(
  db: Database,
  postId: string,
  id: string,
  memberId: string,
): Promise<CommentRow> {
  const [comment] = await selectReadableComment(db, { id, postId, memberId });
  if (comment?.status !== "visible") throw new ApiError("not_found");
  return comment;
}
