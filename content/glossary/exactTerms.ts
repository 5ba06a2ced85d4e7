import { splitQuery, toKeyText } from "@/contract/matching";

import { buildCompoundGuard } from "./leftOut";
import {
  createTypedSpelling,
  listEquivalentSpellings,
  listTagSpellings,
  type SearchTags,
  type Spelling,
} from "./spellings";

/** Loose matches are added when a search has fewer exact matches than this. */
export const MIN_EXACT_MATCH_COUNT = 3;
const MAX_PHRASE_WORD_COUNT = 3;
const MIN_CLOSE_SIMILARITY = 0.75;

/** A word of a query. A match needs one of its `spellings`. */
export interface QueryTerm {
  word: string;
  spellings: Spelling[];
  /** A word with one of these sound keys matches too. */
  soundKeys?: string[];
}

interface ExactOptions {
  includesEquivalents?: boolean;
  /** Keeps even the word as typed from matching in an unrelated compound: 알바 in 알바니아. */
  excludesCompounds?: boolean;
}

/** Returns the search keys of a term's base forms, equivalents and other spellings, but not of its synonyms. */
export function listCloseKeys({ spellings }: QueryTerm): string[] {
  return spellings
    .filter(({ similarity }) => similarity >= MIN_CLOSE_SIMILARITY)
    .map(({ key }) => key);
}

/** Returns the search keys of `words[index]` and of each phrase around it, as 전자 레인지 is one term. */
export function listPhraseKeys(words: string[], index: number): string[] {
  const keys = [];
  for (let length = 1; length <= MAX_PHRASE_WORD_COUNT; length++) {
    const lastStart = Math.min(index, words.length - length);
    for (let start = Math.max(0, index - length + 1); start <= lastStart; start++) {
      keys.push(toKeyText(words.slice(start, start + length).join("")));
    }
  }
  return keys;
}

/** Returns the terms of an exact match: each word of `query` as typed, as an equivalent or as a tag. */
export function getExactTerms(
  query: string,
  tags: SearchTags = {},
  { includesEquivalents = true, excludesCompounds }: ExactOptions = {},
): QueryTerm[] {
  const words = splitQuery(query);
  return words.map((word, index) => {
    const alternatives = listPhraseKeys(words, index).flatMap((key) => [
      ...(includesEquivalents ? listEquivalentSpellings(key) : []),
      ...listTagSpellings(key, tags),
    ]);
    const guard = excludesCompounds ? buildCompoundGuard(toKeyText(word)) : "";
    return { word, spellings: [createTypedSpelling(word, guard), ...alternatives] };
  });
}
