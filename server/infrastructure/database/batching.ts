import DataLoader from "dataloader";
import { type SQL, sql } from "drizzle-orm";

/**
 * Returns a lookup whose calls in one event loop iteration share a call of `loadValues`, and so one
 * round trip to PostgreSQL. `loadValues` returns a value for each key, in order. Nothing is cached:
 * a lookup sees every write that was committed before it.
 */
export function createBatchedLookup<Key, Value>(
  loadValues: (keys: readonly Key[]) => Promise<Value[]>,
  maxBatchSize?: number,
): (key: Key) => Promise<Value> {
  const loader = new DataLoader(loadValues, {
    cache: false,
    maxBatchSize,
    batchScheduleFn: (dispatch) => setImmediate(dispatch),
  });
  return (key) => loader.load(key);
}

/** The subquery hides the array's length, for which PostgreSQL would replan each execution. */
export function createArrayPlaceholder(name: string, elementType: "bigint" | "text" | "uuid"): SQL {
  const arrayType = sql.raw(`${elementType}[]`);
  return sql`(select ${sql.placeholder(name)}::${arrayType})::${arrayType}`;
}
