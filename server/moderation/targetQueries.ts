import { desc, eq, type SQL } from "drizzle-orm";

import type { TargetType } from "@/contract/reports";
import { comments } from "@/server/comments/tables";
import type { Database } from "@/server/database/connection";
import { ROWS_TO_FETCH } from "@/server/http/paging";
import { places } from "@/server/places/tables";
import { posts } from "@/server/posts/tables";
import {
  type Target,
  toCommentTarget,
  toPlaceTarget,
  toPostTarget,
} from "@/server/reports/targets";

export const TARGET_TABLES = { post: posts, comment: comments, place: places };

/** Selects up to `ROWS_TO_FETCH` targets, newest first, with no visibility check. */
export async function selectTargets(
  db: Database,
  targetType: TargetType,
  condition: SQL | undefined,
): Promise<Target[]> {
  const order = desc(TARGET_TABLES[targetType].seq);
  switch (targetType) {
    case "post": {
      const rows = await db
        .select()
        .from(posts)
        .where(condition)
        .orderBy(order)
        .limit(ROWS_TO_FETCH);
      return rows.map(toPostTarget);
    }
    case "comment": {
      const rows = await db
        .select({ comment: comments, post: { title: posts.title, status: posts.status } })
        .from(comments)
        .innerJoin(posts, eq(posts.id, comments.post_id))
        .where(condition)
        .orderBy(order)
        .limit(ROWS_TO_FETCH);
      return rows.map(({ comment, post }) => toCommentTarget(comment, post));
    }
    case "place": {
      const rows = await db
        .select()
        .from(places)
        .where(condition)
        .orderBy(order)
        .limit(ROWS_TO_FETCH);
      return rows.map(toPlaceTarget);
    }
  }
}
