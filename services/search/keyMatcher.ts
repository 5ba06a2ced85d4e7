import { keyPattern } from "@/contract/matching";

/** A test of folded text for all of the given match keys. */
export function keyMatcher(...keys: string[]): (folded: string) => boolean {
  const patterns = keys.map((key) => new RegExp(keyPattern(key), "u"));
  return (folded) => patterns.every((pattern) => pattern.test(folded));
}
