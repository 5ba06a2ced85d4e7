import { MAX_PAGE_BYTES, type Page, PAGE_SIZE } from "@/contract/paging";
import { countJsonBytes } from "@/contract/sync";
import { JsonText } from "@/server/infrastructure/database/json";
import { createLiteralLimit } from "@/server/infrastructure/database/preparedStatements";

/** One row more than a page holds tells whether another page follows. */
export const ROWS_TO_FETCH = PAGE_SIZE + 1;
export const PAGE_LIMIT = createLiteralLimit(ROWS_TO_FETCH);

export function toPage<Row extends { seq: number }>(rows: Row[], pageSize = PAGE_SIZE): Page<Row> {
  const items = rows.slice(0, pageSize);
  return { items, next_cursor: rows.length > pageSize ? String(items.at(-1)?.seq) : null };
}

/** Like `toPage`, for rows whose items PostgreSQL has serialized. */
export function toJsonPage<Item>(
  rows: { seq: number; json: JsonText<Item> }[],
): JsonText<Page<Item>> {
  const { items, next_cursor } = toPage(rows);
  const itemsText = items.map(({ json }) => json.text).join(",");
  return new JsonText(`{"items":[${itemsText}],"next_cursor":${JSON.stringify(next_cursor)}}`);
}

/** Like `toPage`, but ends the page before the row that would exceed `MAX_PAGE_BYTES`. */
export function toByteLimitedPage<Row extends { seq: number }>(
  rows: Row[],
  pageSize = PAGE_SIZE,
): Page<Row> {
  let byteCount = 0;
  for (const [index, row] of rows.slice(0, pageSize).entries()) {
    byteCount += countJsonBytes(row);
    if (index > 0 && byteCount > MAX_PAGE_BYTES) return toPage(rows, index);
  }
  return toPage(rows, pageSize);
}
