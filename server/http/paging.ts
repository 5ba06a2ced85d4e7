import { type Placeholder, sql } from "drizzle-orm";

import { type Page, PAGE_SIZE } from "@/contract/paging";

/** One row more than a page holds tells whether another page follows. */
export const ROWS_TO_FETCH = PAGE_SIZE + 1;
/**
 * The same as a literal, for a prepared statement: PostgreSQL plans a bound LIMIT anew on each call.
 * Drizzle takes SQL here, though its types name only placeholders.
 */
export const PAGE_LIMIT = sql.raw(String(ROWS_TO_FETCH)) as unknown as Placeholder;

export function toPage<Row extends { seq: number }>(rows: Row[], pageSize = PAGE_SIZE): Page<Row> {
  const items = rows.slice(0, pageSize);
  return { items, next_cursor: rows.length > pageSize ? String(items.at(-1)?.seq) : null };
}
