import { and, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import type { AnyPgColumn } from "drizzle-orm/pg-core";

import type { QueryTerm } from "@/content/glossary/exactTerms";
import {
  createOpaquePlaceholder,
  type ValueType,
} from "@/server/infrastructure/database/preparedStatements";
import { ROWS_TO_FETCH } from "@/server/infrastructure/http/paging";

import { buildGramQuery, getSoundGrams } from "./gramQuery";
import type { SearchTable } from "./searchTable";

/** A search sorts no more candidates than this at a time, however common its words. */
export const BUCKET_SIZE = 4096;
/** The newest bucket may be nearly empty, so a common word can need two to fill a page. */
const ALWAYS_VISITED_BUCKET_COUNT = 2;
/** A search with at most this many candidates visits only the older buckets that hold one. */
const MAX_RARE_CANDIDATE_COUNT = 32;
/** Partitions are numbered from 1, and 0 stands for all of them. */
const PARTITION_NUMBER_COUNT = 16;

export interface SearchSource {
  entries: SearchTable;
  /** The `seq` column of the table that `entries` indexes. */
  seq: AnyPgColumn;
}

interface SearchScope {
  partitionNumber: number;
  /** Finds only rows older than this `seq`. */
  cursor?: number;
  /** The rows that matched exactly. Given for a loose search, and only then. */
  exactSeqs?: number[];
}

/** Returns the SQL that reads the entry `name` of a search's `values`. */
type ValueReader = (name: string, type: ValueType) => SQL;

interface ConditionOptions {
  limit?: number;
  /** By default, each value is a placeholder. */
  readValue?: ValueReader;
}

export interface Search {
  /** Searches of the same variant have the same SQL, so they can share a prepared statement. */
  variant: string;
  values: Record<string, unknown>;
  /**
   * Selects the newest `limit` matching rows that meet `filter`, which may name no other joined
   * table. The caller orders them, and executes the query with `values`.
   */
  buildCondition(filter: SQL | undefined, options?: ConditionOptions): SQL;
}

function inlineNumber(value: number): SQL {
  return sql.raw(String(value));
}

/** The gram that marks a partition's rows in a bucket. It is negative, unlike those of text. */
function buildBucketGram(bucket: SQL, partitionNumber: SQLWrapper): SQL {
  return sql`(-1 - ${bucket} * ${inlineNumber(PARTITION_NUMBER_COUNT)} - ${partitionNumber})::int`;
}

/** Returns the array of grams that puts the row `seq` in its bucket, for its partition and for all. */
export function buildBucketGrams(seq: number, partitionNumber: number): SQL {
  const bucket = inlineNumber(Math.floor(seq / BUCKET_SIZE));
  const grams = [0, partitionNumber].map((number) => buildBucketGram(bucket, inlineNumber(number)));
  return sql`array[${sql.join(grams, sql`, `)}]`;
}

function nameGramSets(prefix: string, gramSets: number[][]): Record<string, number[]> {
  return Object.fromEntries(gramSets.map((grams, index) => [`${prefix}${index}`, grams]));
}

/**
 * Selects the array of the buckets that hold a candidate, or null if the candidates are not rare.
 * Its one index scan costs less than a scan for each bucket.
 */
function selectRareBuckets(entries: SearchTable, hasGrams: SQL | undefined): SQL {
  const maxCount = inlineNumber(MAX_RARE_CANDIDATE_COUNT);
  return sql`(
    select coalesce(array_agg(seq / ${inlineNumber(BUCKET_SIZE)}), '{}')
    from (select seq from ${entries} where ${hasGrams} limit ${maxCount} + 1) candidate
    having count(*) <= ${maxCount})::bigint[]`;
}

/** `soundSetNames` has a name for each term. */
function buildLooseRecheck(soundSetNames: string[], readValue: ValueReader): SQL | undefined {
  return and(
    sql`candidate.seq <> all(${readValue("exactSeqs", "bigint[]")}::bigint[])`,
    ...soundSetNames.map(
      (
        name,
        index,
      ) => sql`(candidate.folded ~ (${readValue("patterns", "text[]")})[${inlineNumber(index + 1)}]
        or candidate.grams && ${readValue(name, "int[]")})`,
    ),
  );
}

/** Returns the search for the rows of `source` that have all of `terms`. */
export function buildSearch(
  { entries, seq }: SearchSource,
  terms: QueryTerm[],
  { partitionNumber, cursor = Number.MAX_SAFE_INTEGER, exactSeqs }: SearchScope,
): Search {
  const isLoose = exactSeqs !== undefined;
  const { requiredGrams, alternativeGramSets } = buildGramQuery(terms);
  const gramSets = nameGramSets("gramSet", alternativeGramSets);
  const soundSets = isLoose ? nameGramSets("soundSet", terms.map(getSoundGrams)) : {};
  const patterns = terms.map(({ spellings }) => spellings.map(({ pattern }) => pattern).join("|"));

  function buildCondition(
    filter = sql`true`,
    { limit = ROWS_TO_FETCH, readValue = createOpaquePlaceholder }: ConditionOptions = {},
  ): SQL {
    const cursorParam = readValue("cursor", "bigint");
    const bucketGram = buildBucketGram(sql`buckets.bucket`, readValue("partitionNumber", "int"));
    const hasGrams = and(
      sql`grams @> ${readValue("requiredGrams", "int[]")}`,
      ...Object.keys(gramSets).map((name) => sql`grams && ${readValue(name, "int[]")}`),
    );
    // Without its cast, `all` would compare with the rows of the subquery, not with its array.
    const recheck = isLoose
      ? buildLooseRecheck(Object.keys(soundSets), readValue)
      : sql`candidate.folded ~ all(${readValue("patterns", "text[]")}::text[])`;
    // Ordering by `seq + 0` keeps the planner on the gram index and off the primary key.
    // `offset 0` keeps the recheck outside the sort, so that it stops at a full page.
    return sql`${seq} = any(array(
      select found.seq
      from generate_series(
        (select max(seq) from ${entries} where seq < ${cursorParam}) / ${inlineNumber(BUCKET_SIZE)}, 0, -1
      ) with ordinality as buckets(bucket, step)
      cross join lateral (
        select candidate.seq
        from (
          select seq + 0 as seq, folded, grams from ${entries}
          where grams @> array[${bucketGram}] and ${hasGrams} and seq + 0 < ${cursorParam}
          order by 1 desc offset 0
        ) candidate
        where ${recheck}
          and (select ${filter} from ${seq.table} where ${seq} = candidate.seq)
        order by candidate.seq desc limit ${inlineNumber(limit)}
      ) found
      where buckets.step <= ${inlineNumber(ALWAYS_VISITED_BUCKET_COUNT)}
        or (buckets.bucket = any(${selectRareBuckets(entries, hasGrams)})) is not false
      order by buckets.step limit ${inlineNumber(limit)}))`;
  }

  const scopeValues = { partitionNumber, cursor, exactSeqs };
  return {
    variant: `${alternativeGramSets.length}_${isLoose ? terms.length : "exact"}`,
    values: { ...gramSets, ...soundSets, ...scopeValues, requiredGrams, patterns },
    buildCondition,
  };
}
