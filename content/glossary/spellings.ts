import { keyPattern, matchKey } from "@/contract/matching";

import { equivalentsOf } from "./equivalents";

/** A match key, and the regular expression that finds it in folded text. */
export interface Spelling {
  key: string;
  pattern: string;
}

/** No word or particle begins with these, so before one, なんば is only part of マイナンバー. */
const NOT_MID_WORD = "(?![ーんゃゅょぁぃぅぇぉ])";

/** What a search or an alert for the term looks for: the term itself first, then its equivalents. */
export function spellingsOf(term: string): Spelling[] {
  const own = matchKey(term);
  const equivalents = equivalentsOf(term)
    .map(matchKey)
    .map((key) => ({ key, pattern: `(?:${keyPattern(key)})${NOT_MID_WORD}` }));
  return [{ key: own, pattern: keyPattern(own) }, ...equivalents];
}
