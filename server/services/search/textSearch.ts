import { getExactTerms, MIN_EXACT_MATCH_COUNT } from "@/content/glossary/exactTerms";
import { getLooseTerms, type LooseTerm } from "@/content/glossary/looseTerms";
import type { SearchTags } from "@/content/glossary/spellings";
import { PAGE_SIZE } from "@/contract/paging";

import { buildSearch, type Search, type SearchSource } from "./searchCondition";
import { createEntryWriter, type EntryWriter } from "./searchEntries";

/** A partial search runs one query for each term. */
const MAX_PARTIAL_TERM_COUNT = 4;

interface SearchDefinition<Partition> extends SearchSource {
  /** Each row belongs to one, such as a board. Their order is stored, so add new ones at the end. */
  partitions: readonly Partition[];
  tags: SearchTags;
  /** Entries that were written with a lower value are reindexed. */
  documentVersion: number;
}

interface SearchRequest<Partition> {
  /** Has at least one visible character. */
  q: string;
  partition?: Partition;
  /** The `seq` of the previous page's last row. Undefined for the first page. */
  cursor?: number;
  /** False for a caller that cannot show `missing_word`. */
  allowsPartial?: boolean;
}

type Match<Row> = Row & { missing_word?: string };

interface TextSearch<Partition> extends EntryWriter<Partition> {
  /** Returns the search for the exact matches of `request`. */
  parseSearch(request: SearchRequest<Partition>): Search;
  /**
   * Returns a page of exact matches. If they are few, loose matches follow, and if there are none of
   * either, partial matches. `execute` runs a search and returns its rows, newest first.
   */
  findMatches<Row extends { seq: number }>(
    request: SearchRequest<Partition>,
    execute: (search: Search) => Promise<Row[]>,
  ): Promise<Match<Row>[]>;
}

/** Returns the loose terms of `q`. A single term omits the spellings that the exact search covered. */
function getRemainingTerms(q: string, tags: SearchTags): LooseTerm[] {
  const [looseTerms, exactTerms] = [getLooseTerms(q, tags), getExactTerms(q, tags)];
  if (looseTerms.length > 1 || exactTerms.length > 1) return looseTerms;
  const exactKeys = exactTerms.flatMap(({ spellings }) => spellings.map(({ key }) => key));
  return looseTerms
    .map((term) => ({
      ...term,
      spellings: term.spellings.filter(({ key }) => !exactKeys.includes(key)),
    }))
    .filter(({ spellings, soundKeys }) => spellings.length + soundKeys.length > 0);
}

/** Returns one page of the rows that lack one of `terms`, those of the most selective search first. */
async function findPartialMatches<Row>(
  terms: LooseTerm[],
  findRows: (terms: LooseTerm[]) => Promise<Row[]>,
): Promise<Match<Row>[]> {
  if (terms.length > MAX_PARTIAL_TERM_COUNT) return [];
  const groups = [];
  for (const missingTerm of terms.filter(({ isOptional }) => isOptional)) {
    const rows = await findRows(terms.filter((term) => term !== missingTerm));
    groups.push(rows.map((row) => ({ ...row, missing_word: missingTerm.word })));
  }
  groups.sort((a, b) => a.length - b.length);
  return groups.flat().slice(0, PAGE_SIZE);
}

/** Creates the search over the table that owns `definition.seq`. See docs/search.md. */
export function createTextSearch<Partition extends string>(
  definition: SearchDefinition<Partition>,
): TextSearch<Partition> {
  const { entries, partitions, tags, documentVersion } = definition;

  function getPartitionNumber(partition?: Partition): number {
    return partition ? partitions.indexOf(partition) + 1 : 0;
  }

  function parseSearch({ q, partition, cursor }: SearchRequest<Partition>): Search {
    const scope = { partitionNumber: getPartitionNumber(partition), cursor };
    return buildSearch(definition, getExactTerms(q, tags), scope);
  }

  return {
    ...createEntryWriter(entries, documentVersion, getPartitionNumber),
    parseSearch,

    async findMatches({ q, partition, cursor, allowsPartial = true }, execute) {
      const exactRows = await execute(parseSearch({ q, partition, cursor }));
      if (exactRows.length >= MIN_EXACT_MATCH_COUNT) return exactRows;

      // A cursor continues the loose matches if the first page had few exact ones.
      const isFirstPage = cursor === undefined;
      const firstExactRows = isFirstPage ? exactRows : await execute(parseSearch({ q, partition }));
      const terms = firstExactRows.length < MIN_EXACT_MATCH_COUNT ? getRemainingTerms(q, tags) : [];
      if (terms.length === 0) return exactRows;

      const exactSeqs = firstExactRows.map(({ seq }) => seq);
      const scope = { partitionNumber: getPartitionNumber(partition), cursor, exactSeqs };
      const looseRows = await execute(buildSearch(definition, terms, scope));
      if (!isFirstPage) return looseRows;

      const rows = [...exactRows, ...looseRows];
      if (rows.length > 0 || !allowsPartial) return rows;
      return findPartialMatches(terms, (subset) => execute(buildSearch(definition, subset, scope)));
    },
  };
}
