import { type SQL, sql } from "drizzle-orm";

import { createBatchedLookup } from "@/server/infrastructure/database/batching";
import type { Database } from "@/server/infrastructure/database/connection";
import type { ValueType } from "@/server/infrastructure/database/preparedStatements";
import type { Search } from "@/server/services/search/searchCondition";

import { MAX_BATCH_SIZE, preparePageBatch } from "./pageBatches";
import { selectNewestPosts, type SummaryRow } from "./postQueries";
import { isPostLiveFor } from "./visibility";

type SearchLookup = (values: Search["values"]) => Promise<SummaryRow[]>;

/** A row for each search of a batch. The subquery hides their number from the planner. */
const LOOKUPS = sql`unnest(array(select jsonb_array_elements(${sql.placeholder("searchesJson")})))
  with ordinality as lookups(search_values)`;

function readLookupValue(name: string, type: ValueType): SQL {
  const column = sql`${sql.identifier(name)} ${sql.raw(type)}`;
  return sql`(select * from jsonb_to_record(lookups.search_values) as fields(${column}))`;
}

/** Returns a function that runs a search of posts. Simultaneous searches of one variant share a query. */
export function createSearchExecutor(
  db: Database,
): (search: Search, reader: string | null) => Promise<SummaryRow[]> {
  const lookupsByVariant: Record<string, SearchLookup> = {};

  function createLookup({ variant, buildCondition }: Search): SearchLookup {
    const reader = readLookupValue("reader", "uuid");
    const condition = buildCondition(isPostLiveFor(reader), { readValue: readLookupValue });
    const rows = selectNewestPosts(db, reader, condition).as("rows");
    const findPages = preparePageBatch(db, `search_posts_${variant}`, LOOKUPS, rows);
    return createBatchedLookup(
      (searches) => findPages({ searchesJson: JSON.stringify(searches) }),
      MAX_BATCH_SIZE,
    );
  }

  return (search, reader) => {
    const findRows = (lookupsByVariant[search.variant] ??= createLookup(search));
    return findRows({ reader, ...search.values });
  };
}
