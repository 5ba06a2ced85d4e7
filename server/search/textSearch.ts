import { and, eq, or, type SQL, sql } from "drizzle-orm";
import type { AnyPgColumn } from "drizzle-orm/pg-core";

import { type Spelling, spellingsOf } from "@/content/glossary/spellings";
import { foldText, searchKeys } from "@/contract/matching";
import type { Database } from "@/server/database/connection";
import { ROWS_TO_FETCH } from "@/server/http/paging";

import { gramsOfKey, gramsOfText } from "./grams";
import type { SearchTable } from "./searchTable";

/** A search sorts no more candidates than this at a time, however common its words. */
export const BUCKET_SIZE = 4096;
/** Shelves are numbered from 1, and 0 stands for all of them. */
const SHELF_NUMBERS = 16;

interface Search<Shelf> {
  /** Has at least one visible character. */
  q: string;
  shelf?: Shelf;
  /** Finds only rows older than this `seq`. */
  cursor?: number;
  /** What else a row of the searched table must meet. It may name no other joined table. */
  where?: SQL;
  limit?: number;
}

export interface SearchEntry {
  seq: number;
  folded: string;
  grams: SQL;
}

export interface TextSearch<Shelf> {
  buildEntry(seq: number, shelf: Shelf, fields: string[]): SearchEntry;
  /** Call it in the transaction that writes the row that `entry` was built from. */
  upsertEntry(db: Database, entry: SearchEntry): Promise<void>;
  forget(db: Database, seq: number): Promise<void>;
  /** A condition that picks the newest page of matching rows. The caller orders them. */
  finds(search: Search<Shelf>): SQL;
}

/** Each word in one of its spellings, or else an equivalent of the whole: 전자 레인지 as 電子レンジ. */
function requirement(q: string): (has: (spelling: Spelling) => SQL) => SQL | undefined {
  const words = searchKeys(q).map(spellingsOf);
  const wholes = words.length > 1 ? spellingsOf(q).slice(1) : [];
  return (has) => or(and(...words.map((word) => or(...word.map(has)))), ...wholes.map(has));
}

/** The gram that marks a shelf's rows in a bucket. It is negative, unlike those of text. */
function bucketGram(bucket: SQL, shelfNumber: number): SQL {
  return sql`(-1 - ${bucket} * ${literal(SHELF_NUMBERS)} - ${literal(shelfNumber)})::int`;
}

function literal(value: number): SQL {
  return sql.raw(String(value));
}

/**
 * Substring search over the table that owns `seq`, whose rows each lie on one of the `shelves`, such
 * as a board. Their order is stored in the index, so add new ones at the end.
 */
export function createTextSearch<Shelf extends string>(
  entries: SearchTable,
  seq: AnyPgColumn,
  shelves: readonly Shelf[],
): TextSearch<Shelf> {
  const numberOf = (shelf?: Shelf): number => (shelf ? shelves.indexOf(shelf) + 1 : 0);

  return {
    buildEntry(rowSeq, shelf, fields) {
      const folded = foldText(...fields);
      const bucket = literal(Math.floor(rowSeq / BUCKET_SIZE));
      const grams = sql`${sql.param(gramsOfText(folded))}::int[]
        || array[${bucketGram(bucket, numberOf())}, ${bucketGram(bucket, numberOf(shelf))}]`;
      return { seq: rowSeq, folded, grams };
    },

    async upsertEntry(db, entry) {
      await db
        .insert(entries)
        .values(entry)
        .onConflictDoUpdate({
          target: entries.seq,
          set: { folded: sql`excluded.folded`, grams: sql`excluded.grams` },
        });
    },

    async forget(db, rowSeq) {
      await db.delete(entries).where(eq(entries.seq, rowSeq));
    },

    finds({ q, shelf, cursor = Number.MAX_SAFE_INTEGER, where, limit = ROWS_TO_FETCH }) {
      const needs = requirement(q);
      // Ordering by `seq + 0` keeps the planner on the gram index and off the primary key.
      // `offset 0` keeps the recheck outside the sort, so that it stops at a full page.
      return sql`${seq} = any(array(
        select found.seq
        from generate_series(
          (select max(seq) from ${entries} where seq < ${cursor}) / ${literal(BUCKET_SIZE)}, 0, -1
        ) with ordinality as walk(bucket, step)
        cross join lateral (
          select candidate.seq
          from (
            select seq + 0 as seq, folded from ${entries}
            where grams @> array[${bucketGram(sql`walk.bucket`, numberOf(shelf))}]
              and ${needs(({ key }) => sql`grams @> ${sql.param(gramsOfKey(key))}::int[]`)}
              and seq + 0 < ${cursor}
            order by 1 desc offset 0
          ) candidate
          where ${needs(({ pattern }) => sql`candidate.folded ~ ${pattern}`)}
            and (select ${where ?? sql`true`} from ${seq.table} where ${seq} = candidate.seq)
          order by candidate.seq desc limit ${literal(limit)}
        ) found
        order by walk.step limit ${literal(limit)}))`;
    },
  };
}
