import { type Page, PAGE_SIZE } from "@/contract/paging";

/** One row more than a page holds tells whether another page follows. */
export const ROWS_TO_FETCH = PAGE_SIZE + 1;

export function toPage<Row extends { seq: number }>(rows: Row[]): Page<Row> {
  const items = rows.slice(0, PAGE_SIZE);
  return { items, next_cursor: rows.length > PAGE_SIZE ? String(items.at(-1)?.seq) : null };
}
