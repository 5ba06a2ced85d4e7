import { desc, eq, type SQL } from "drizzle-orm";

import type { TargetType } from "@/contract/reports";
import { comments, posts } from "@/server/features/community/tables";
import { places } from "@/server/features/places/tables";
import type { Database } from "@/server/infrastructure/database/connection";
import { ROWS_TO_FETCH } from "@/server/infrastructure/http/paging";
import {
  type Target,
  toCommentTarget,
  toPlaceTarget,
  toPostTarget,
} from "@/server/services/reports/targets";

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
