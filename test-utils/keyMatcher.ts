import { buildKeyPattern, splitQuery, toKeyText } from "@/contract/matching";

/** A test of folded text for all of the given search keys. */
export function keyMatcher(...keys: string[]): (folded: string) => boolean {
  const patterns = keys.map((key) => new RegExp(buildKeyPattern(key), "u"));
  return (folded) => patterns.every((pattern) => pattern.test(folded));
}

export function listSearchKeys(query: string): string[] {
  return splitQuery(query).map(toKeyText);
}
