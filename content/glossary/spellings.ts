import { buildKeyPattern, toKeyText } from "@/contract/matching";
import { buildPrefixPattern, buildWordPattern, isSingleSyllable } from "@/contract/wordPattern";

import { listEquivalentKeys } from "./equivalents";
import { buildCompoundGuard } from "./leftOut";

/** One way to write a word of a query. */
export interface Spelling {
  /** The search key, which every matching text contains. Indexes look it up. */
  key: string;
  /** The regular expression that finds it in folded text. */
  pattern: string;
  /** 1 for the word as typed, and less the further it is from that. */
  similarity: number;
  /** For a syllable that is still being composed, the character class that follows `key`. */
  nextCharacter?: string;
  /** Whether `pattern` finds only a whole word, with or without a particle. */
  isWholeWord?: boolean;
  /** Where any literal occurrence of `key` is a match, so that `pattern` need not be compiled. */
  literalPosition?: "anywhere" | "wordStart";
}

/**
 * The search keys that name each attribute of a row, such as its board. A tag is upper-case and
 * folded text is not, so only these whole words match it.
 */
export type SearchTags = Record<`TAG${Uppercase<string>}`, readonly string[]>;

const EQUIVALENT_SIMILARITY = 0.85;

/** Returns the spelling that finds the folded `word` as a substring, where `guard` holds at its end. */
export function createTypedSpelling(word: string, guard = ""): Spelling {
  const key = toKeyText(word);
  // なんば is a complete word, while ナンバ may be the beginning of ナンバー.
  const isHiraganaTerm = /^[ぁ-ゖ]+$/.test(word) && listEquivalentKeys(key).length > 0;
  const wordEnd = isHiraganaTerm ? "(?!ー)" : "";
  const pattern = `(?:${buildKeyPattern(key)})${wordEnd}${guard}`;
  return {
    key,
    pattern,
    similarity: 1,
    literalPosition: wordEnd || guard ? undefined : "anywhere",
  };
}

/** Returns the spelling that finds `key`, except inside another word. */
export function createWordSpelling(key: string, similarity: number): Spelling {
  const pattern = buildWordPattern(key, buildCompoundGuard(key));
  return { key, pattern, similarity, isWholeWord: isSingleSyllable(key) };
}

/** Returns the spelling that finds `key` at the start of a Korean word. */
export function createPrefixSpelling(key: string, similarity: number): Spelling {
  const guard = buildCompoundGuard(key);
  const literalPosition = guard ? undefined : "wordStart";
  return { key, pattern: buildPrefixPattern(key) + guard, similarity, literalPosition };
}

/** `similarity` is that of `key` itself. */
export function listEquivalentSpellings(key: string, similarity = 1): Spelling[] {
  return listEquivalentKeys(key).map((equivalentKey) =>
    createWordSpelling(equivalentKey, similarity * EQUIVALENT_SIMILARITY),
  );
}

export function listTagSpellings(key: string, tags: SearchTags): Spelling[] {
  return Object.entries(tags)
    .filter(([, keys]) => keys.includes(key))
    .map(([tag]) => ({ key: tag, pattern: tag, similarity: 1 }));
}
