import { and, desc, lt, sql } from "drizzle-orm";

import type { Board } from "@/contract/posts";
import {
  createArrayPlaceholder,
  createBatchedLookup,
} from "@/server/infrastructure/database/batching";
import type { Database } from "@/server/infrastructure/database/connection";
import { PAGE_LIMIT, toJsonPage } from "@/server/infrastructure/http/paging";
import { users } from "@/server/infrastructure/identity/tables";

import { MAX_BATCH_SIZE, preparePageBatch } from "./pageBatches";
import { buildSummaryJson, IS_SHOWN_AUTHOR, type SummaryPage } from "./postQueries";
import { posts } from "./tables";
import { isPostInBoardListFor } from "./visibility";

interface Lookup {
  board: Board;
  reader: string | null;
  cursor: number;
}

/** A row for each `Lookup` of a batch. */
const LOOKUPS = sql`unnest(
  ${createArrayPlaceholder("boards", "text")},
  ${createArrayPlaceholder("readers", "uuid")},
  ${createArrayPlaceholder("cursors", "bigint")}
) with ordinality as lookups(board, reader, cursor)`;
const READER = sql`lookups.reader`;

// Unlike `=`, `= any` keeps `board` in the sort order, which only the (board, seq) index provides.
// Otherwise the generic plan filters the `seq` index, and reads every post for an empty board.
const IS_ON_BOARD = sql`${posts.board} = any(array[lookups.board])`;

export function createBoardList(db: Database): (lookup: Lookup) => Promise<SummaryPage> {
  const rows = db
    .select({ seq: posts.seq, json: buildSummaryJson(READER).as("json") })
    .from(posts)
    .leftJoin(users, IS_SHOWN_AUTHOR)
    .where(and(IS_ON_BOARD, lt(posts.seq, sql`lookups.cursor`), isPostInBoardListFor(READER)))
    .orderBy(desc(posts.board), desc(posts.seq))
    .limit(PAGE_LIMIT)
    .as("rows");
  const findPages = preparePageBatch(db, "posts_of_boards", LOOKUPS, rows);
  const findPage = createBatchedLookup(
    (lookups: readonly Lookup[]) =>
      findPages({
        boards: lookups.map(({ board }) => board),
        readers: lookups.map(({ reader }) => reader),
        cursors: lookups.map(({ cursor }) => cursor),
      }),
    MAX_BATCH_SIZE,
  );

  return async (lookup) => toJsonPage(await findPage(lookup));
}
