import { useState } from "react";

/** Returns `value` or, while it is undefined, the last value that was not. Its identity must be stable. */
export function useLastDefined<Value>(value: Value | undefined): Value | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
