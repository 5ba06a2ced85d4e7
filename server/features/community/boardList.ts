import { and, desc, lt, sql } from "drizzle-orm";

import type { Board } from "@/contract/posts";
import {
  createArrayPlaceholder,
  createBatchedLookup,
} from "@/server/infrastructure/database/batching";
import type { Database } from "@/server/infrastructure/database/connection";
import { JsonText } from "@/server/infrastructure/database/json";
import { PAGE_LIMIT, toJsonPage } from "@/server/infrastructure/http/paging";
import { users } from "@/server/infrastructure/identity/tables";

import { buildSummaryJson, IS_SHOWN_AUTHOR, type SummaryPage } from "./postQueries";
import { posts } from "./tables";
import { isPostInBoardListFor } from "./visibility";

interface Lookup {
  board: Board;
  reader: string | null;
  cursor: number;
}

/** One connection runs a batch serially, so a larger one would leave the other cores idle. */
const MAX_BATCH_SIZE = 4;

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
  // An aggregate gives each lookup exactly one row, even if its page is empty.
  const page = db
    .select({
      seqs: sql<number[]>`json_agg(${rows.seq})`.as("seqs"),
      jsonLines: sql<string | null>`string_agg(${rows.json}, e'\\n')`.as("json_lines"),
    })
    .from(rows)
    .as("page");
  const statement = db
    .select({ seqs: page.seqs, jsonLines: page.jsonLines })
    .from(LOOKUPS)
    .crossJoinLateral(page)
    .orderBy(sql`lookups.ordinality`)
    .prepare("posts_of_boards");
  const findPage = createBatchedLookup(
    (lookups: readonly Lookup[]) =>
      statement.execute({
        boards: lookups.map(({ board }) => board),
        readers: lookups.map(({ reader }) => reader),
        cursors: lookups.map(({ cursor }) => cursor),
      }),
    MAX_BATCH_SIZE,
  );

  return async (lookup) => {
    const { seqs, jsonLines } = await findPage(lookup);
    const lines = jsonLines?.split("\n") ?? [];
    return toJsonPage(
      lines.map((line, index) => ({ seq: Number(seqs[index]), json: new JsonText(line) })),
    );
  };
}
