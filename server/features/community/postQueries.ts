import { and, desc, eq, lt, ne, type SQL } from "drizzle-orm";
import type { z } from "zod";

import type { Page } from "@/contract/paging";
import type { postSummary } from "@/contract/posts";
import type { Database } from "@/server/infrastructure/database/connection";
import { buildJsonObject, type JsonText } from "@/server/infrastructure/database/json";
import {
  createMemberPlaceholder,
  createOpaquePlaceholder,
} from "@/server/infrastructure/database/preparedStatements";
import { PAGE_LIMIT, toJsonPage } from "@/server/infrastructure/http/paging";
import { users } from "@/server/infrastructure/identity/tables";

import { posts } from "./tables";
import { countUnblockedComments } from "./visibility";

type Summary = z.output<typeof postSummary>;
export type SummaryPage = JsonText<Page<Summary>>;

export interface SummaryRow {
  seq: number;
  json: JsonText<Summary>;
}

/** `values` fills `READER_PARAM` and the placeholders of the list's condition. */
type PostList = (
  values: { reader: string | null; [name: string]: unknown },
  cursor?: number,
) => Promise<SummaryPage>;

export const READER_PARAM = createMemberPlaceholder("reader");

export const SUMMARY_COLUMNS = {
  id: posts.id,
  board: posts.board,
  status: posts.status,
  author_id: users.id,
  author_nickname: users.nickname,
  title: posts.title,
  photo_urls: posts.photo_urls,
  price_yen: posts.price_yen,
  trade_status: posts.trade_status,
  ward_id: posts.ward_id,
  wage_text: posts.wage_text,
  meet_at: posts.meet_at,
  meet_place: posts.meet_place,
  capacity: posts.capacity,
  attendee_count: posts.attendee_count,
  closed: posts.closed,
  announcement: posts.announcement,
  save_count: posts.save_count,
  accepted_answer_id: posts.accepted_answer_id,
  comment_count: countUnblockedComments(READER_PARAM),
  created_at: posts.created_at,
  updated_at: posts.updated_at,
};

export function buildSummaryJson(reader: SQL): SQL<JsonText<Summary>> {
  return buildJsonObject({ ...SUMMARY_COLUMNS, comment_count: countUnblockedComments(reader) });
}

/** Joins `users`. The stub of a deleted post has no author. */
export const IS_SHOWN_AUTHOR = and(eq(users.id, posts.author_id), ne(posts.status, "deleted"));

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers it.
export function selectNewestPosts(
  db: Database,
  reader: SQL,
  where: SQL | undefined,
  ...leadingOrder: SQL[]
) {
  return db
    .select({ seq: posts.seq, json: buildSummaryJson(reader).as("json") })
    .from(posts)
    .leftJoin(users, IS_SHOWN_AUTHOR)
    .where(where)
    .orderBy(...leadingOrder, desc(posts.seq))
    .limit(PAGE_LIMIT);
}

/** Prepares a paged list of the posts that match `condition`, which must include their visibility. */
export function preparePostList(
  db: Database,
  name: string,
  condition: SQL | undefined,
  ...leadingOrder: SQL[]
): PostList {
  const where = and(condition, lt(posts.seq, createOpaquePlaceholder("cursor", "bigint")));
  const statement = selectNewestPosts(db, READER_PARAM, where, ...leadingOrder).prepare(name);
  return async (values, cursor = Number.MAX_SAFE_INTEGER) =>
    toJsonPage(await statement.execute({ ...values, cursor }));
}
