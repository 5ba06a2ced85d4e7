import { type Column, type Placeholder, type SQL, sql } from "drizzle-orm";

/** Like `inArray`, but binds `values` as one parameter, so their number has no limit. */
export function isAnyOf(column: Column, values: readonly (string | number)[] | Placeholder): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}
