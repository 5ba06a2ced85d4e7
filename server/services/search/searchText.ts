import { type Spelling, spellingsOf } from "@/content/glossary/spellings";
import { searchKeys } from "@/contract/matching";

import { getKeyGrams } from "./grams";

/**
 * A search as a conjunction, which PostgreSQL evaluates in one index scan. Given an OR of spellings,
 * it may instead fetch every row that has one common word, and filter those.
 */
interface SearchText {
  /** A candidate has all of these. */
  requiredGrams: number[];
  /** A candidate has at least one gram of each set. */
  alternativeGramSets: number[][];
  /** A result matches all of these regular expressions. */
  patterns: string[];
}

/** Returns the set of the first grams of `spellings`, and the set of their last grams. */
function getAlternativeGramSets(spellings: Spelling[]): number[][] {
  const gramLists = spellings.map(({ key }) => getKeyGrams(key));
  return [
    gramLists.flatMap((grams) => grams.slice(0, 1)),
    gramLists.flatMap((grams) => grams.slice(-1)),
  ];
}

/** Requires each word of `q` in one of its spellings, or an equivalent of all of `q`: 전자 레인지 as 電子レンジ. */
export function parseSearchText(q: string): SearchText {
  const keys = searchKeys(q);
  const phraseEquivalents = keys.length > 1 ? spellingsOf(q).slice(1) : [];
  const spellingsByWord = keys.map((key) => [...spellingsOf(key), ...phraseEquivalents]);
  const onlySpellings = spellingsByWord.filter((spellings) => spellings.length === 1).flat();
  return {
    requiredGrams: onlySpellings.flatMap(({ key }) => getKeyGrams(key)),
    alternativeGramSets: spellingsByWord
      .filter((spellings) => spellings.length > 1)
      .flatMap(getAlternativeGramSets),
    patterns: spellingsByWord.map((spellings) => spellings.map(({ pattern }) => pattern).join("|")),
  };
}
