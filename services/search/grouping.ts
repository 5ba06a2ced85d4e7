/** Returns a sparse array with each of `values` in the group at its number. */
export function groupByNumber<Value>(
  values: Iterable<Value>,
  getNumber: (value: Value) => number,
): Value[][] {
  const groups: Value[][] = [];
  for (const value of values) (groups[getNumber(value)] ??= []).push(value);
  return groups;
}
