import { type Column, type SQL, sql } from "drizzle-orm";

/** Like `inArray`, but binds `values` as one parameter, so their number has no limit. */
export function isAnyOf(column: Column, values: readonly (string | number)[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}
