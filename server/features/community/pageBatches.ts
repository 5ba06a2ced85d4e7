import { type SQL, sql, type SQLWrapper, type Subquery } from "drizzle-orm";

import type { Database } from "@/server/infrastructure/database/connection";
import { JsonText } from "@/server/infrastructure/database/json";

import type { SummaryRow } from "./postQueries";

/** One connection runs a batch serially, so a larger one would leave the other cores idle. */
export const MAX_BATCH_SIZE = 4;

/** Prepares a query that returns `rows` for each row of `lookups`, a table `with ordinality`. */
export function preparePageBatch(
  db: Database,
  name: string,
  lookups: SQL,
  rows: Subquery & Record<keyof SummaryRow, SQLWrapper>,
): (values: Record<string, unknown>) => Promise<SummaryRow[][]> {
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
    .from(lookups)
    .crossJoinLateral(page)
    .orderBy(sql`lookups.ordinality`)
    .prepare(name);

  return async (values) => {
    const pages = await statement.execute(values);
    return pages.map(({ seqs, jsonLines }) => {
      const lines = jsonLines?.split("\n") ?? [];
      return lines.map((line, index) => ({ seq: Number(seqs[index]), json: new JsonText(line) }));
    });
  };
}
