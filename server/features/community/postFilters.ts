import { and, eq, gte, isNotNull, lte, type SQL, sql } from "drizzle-orm";
import type { z } from "zod";

import { type Board, BOARDS, type listPosts } from "@/contract/posts";

import { posts } from "./tables";
import { IS_UNSOLD, isUpcomingMeetup } from "./visibility";

function isOpenOn(board: Board, now: Date): SQL {
  switch (board) {
    case "qa":
      return sql`${posts.board} = 'qa' and ${posts.accepted_answer_id} is null`;
    case "trade":
      return IS_UNSOLD;
    case "job":
      return sql`${posts.board} = 'job' and not ${posts.closed}`;
    case "meetup":
      return isUpcomingMeetup(now);
  }
}

function isOpen(boards: readonly Board[], now: Date): SQL {
  const conditions = boards.map((board) => isOpenOn(board, now));
  return sql`(${sql.join(conditions, sql` or `)}) and ${posts.announcement} is null`;
}

/** Returns undefined if `query` has no filter besides `board` and `q`. */
export function buildPostFilter(
  query: z.output<typeof listPosts.query>,
  now: Date,
): SQL | undefined {
  const { board, open, solved, ward_id, min_price, max_price } = query;
  return and(
    open && isOpen(board ? [board] : BOARDS, now),
    solved && isNotNull(posts.accepted_answer_id),
    ward_id === undefined ? undefined : eq(posts.ward_id, ward_id),
    min_price === undefined ? undefined : gte(posts.price_yen, min_price),
    max_price === undefined ? undefined : lte(posts.price_yen, max_price),
  );
}
