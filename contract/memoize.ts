/** Returns a function that calls `createValue` on its first call, and always returns that result. */
export function createLazy<Value>(createValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= createValue());
}

/** Keeps each result of `convert`, so its inputs must be a bounded set, such as the syllables. */
export function memoize<Result>(convert: (input: string) => Result): (input: string) => Result {
  const results = new Map<string, Result>();
  return (input) => {
    let result = results.get(input);
    if (result === undefined) {
      result = convert(input);
      results.set(input, result);
    }
    return result;
  };
}
