/** Enough for the words and phrases of one query, which its next keystroke repeats. */
const MAX_ENTRY_COUNT = 32;

type RecentCache<Value> = (key: string, createValue: () => Value) => Value;

/** Returns a least-recently-used cache, which calls `createValue` for a `key` that it lacks. */
export function createRecentCache<Value>(): RecentCache<Value> {
  /** In order of last use. */
  const values = new Map<string, Value>();
  return (key, createValue) => {
    const value = values.get(key) ?? createValue();
    values.delete(key);
    values.set(key, value);
    if (values.size > MAX_ENTRY_COUNT) values.delete(values.keys().next().value as string);
    return value;
  };
}

/** Like `memoize`, for an unbounded set of inputs. */
export function memoizeRecent<Result>(
  convert: (input: string) => Result,
): (input: string) => Result {
  const getCachedResult = createRecentCache<Result>();
  return (input) => getCachedResult(input, () => convert(input));
}
