import { and, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import type { AnyPgColumn } from "drizzle-orm/pg-core";

import { foldText } from "@/contract/matching";
import { isAnyOf } from "@/server/infrastructure/database/conditions";
import type { Database } from "@/server/infrastructure/database/connection";
import { ROWS_TO_FETCH } from "@/server/infrastructure/http/paging";

import { getTextGrams } from "./grams";
import type { SearchTable } from "./searchTable";
import { parseSearchText } from "./searchText";

/** A search sorts no more candidates than this at a time, however common its words. */
export const BUCKET_SIZE = 4096;
/** Partitions are numbered from 1, and 0 stands for all of them. */
const PARTITION_NUMBER_COUNT = 16;

interface SearchRequest<Partition> {
  /** Has at least one visible character. */
  q: string;
  partition?: Partition;
  /** Finds only rows older than this `seq`. */
  cursor?: number;
}

interface Search {
  /** Searches of the same variant have the same SQL, so they can share a prepared statement. */
  variant: number;
  values: Record<string, unknown>;
  /**
   * Selects the newest `limit` matching rows that meet `filter`, which may name no other joined
   * table. The caller orders them, and executes the query with `values`.
   */
  buildCondition(filter: SQL | undefined, limit?: number): SQL;
}

export interface SearchEntry {
  seq: number;
  folded: string;
  grams: SQL;
}

export interface TextSearch<Partition> {
  buildEntry(seq: number, partition: Partition, fields: string[]): SearchEntry;
  /** Call it in the transaction that writes the row that `entry` was built from. */
  upsertEntry(db: Database, entry: SearchEntry): Promise<void>;
  deleteEntries(db: Database, seqs: number[]): Promise<void>;
  parseSearch(request: SearchRequest<Partition>): Search;
}

function inlineNumber(value: number): SQL {
  return sql.raw(String(value));
}

/** The gram that marks a partition's rows in a bucket. It is negative, unlike those of text. */
function buildBucketGram(bucket: SQL, partitionNumber: SQLWrapper): SQL {
  return sql`(-1 - ${bucket} * ${inlineNumber(PARTITION_NUMBER_COUNT)} - ${partitionNumber})::int`;
}

/**
 * Substring search over the table that owns `seq`, whose rows each belong to one of `partitions`,
 * such as a board. Their order is stored in the index, so add new ones at the end.
 */
export function createTextSearch<Partition extends string>(
  entries: SearchTable,
  seq: AnyPgColumn,
  partitions: readonly Partition[],
): TextSearch<Partition> {
  function getPartitionNumber(partition?: Partition): number {
    return partition ? partitions.indexOf(partition) + 1 : 0;
  }

  function buildCondition(gramSetNames: string[], filter = sql`true`, limit = ROWS_TO_FETCH): SQL {
    const cursor = sql.placeholder("cursor");
    const bucketGram = buildBucketGram(sql`buckets.bucket`, sql.placeholder("partitionNumber"));
    const hasGrams = and(
      sql`grams @> array[${bucketGram}]`,
      sql`grams @> ${sql.placeholder("requiredGrams")}::int[]`,
      ...gramSetNames.map((name) => sql`grams && ${sql.placeholder(name)}::int[]`),
    );
    // Ordering by `seq + 0` keeps the planner on the gram index and off the primary key.
    // `offset 0` keeps the recheck outside the sort, so that it stops at a full page.
    return sql`${seq} = any(array(
      select found.seq
      from generate_series(
        (select max(seq) from ${entries} where seq < ${cursor}) / ${inlineNumber(BUCKET_SIZE)}, 0, -1
      ) with ordinality as buckets(bucket, step)
      cross join lateral (
        select candidate.seq
        from (
          select seq + 0 as seq, folded from ${entries}
          where ${hasGrams} and seq + 0 < ${cursor}
          order by 1 desc offset 0
        ) candidate
        where candidate.folded ~ all(${sql.placeholder("patterns")}::text[])
          and (select ${filter} from ${seq.table} where ${seq} = candidate.seq)
        order by candidate.seq desc limit ${inlineNumber(limit)}
      ) found
      order by buckets.step limit ${inlineNumber(limit)}))`;
  }

  return {
    buildEntry(rowSeq, partition, fields) {
      const folded = foldText(...fields);
      const bucket = inlineNumber(Math.floor(rowSeq / BUCKET_SIZE));
      const bucketGrams = [getPartitionNumber(), getPartitionNumber(partition)].map((number) =>
        buildBucketGram(bucket, inlineNumber(number)),
      );
      const grams = sql`${sql.param(getTextGrams(folded))}::int[] || array[${sql.join(bucketGrams, sql`, `)}]`;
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

    async deleteEntries(db, seqs) {
      await db.delete(entries).where(isAnyOf(entries.seq, seqs));
    },

    parseSearch({ q, partition, cursor = Number.MAX_SAFE_INTEGER }) {
      const { requiredGrams, alternativeGramSets, patterns } = parseSearchText(q);
      const gramSetsByName = Object.fromEntries(
        alternativeGramSets.map((grams, index) => [`gramSet${index}`, grams]),
      );
      const partitionNumber = getPartitionNumber(partition);
      return {
        variant: alternativeGramSets.length,
        values: { ...gramSetsByName, requiredGrams, patterns, partitionNumber, cursor },
        buildCondition: (filter, limit) =>
          buildCondition(Object.keys(gramSetsByName), filter, limit),
      };
    },
  };
}
