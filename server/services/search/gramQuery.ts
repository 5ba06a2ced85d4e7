import type { QueryTerm } from "@/content/glossary/exactTerms";
import type { Spelling } from "@/content/glossary/spellings";
import { getSoundKey } from "@/contract/soundKey";

import { getKeyGrams, getSoundGram, getSpacingGramSets } from "./grams";

/** Each count of sets is another prepared statement, and a longer query has few candidates anyway. */
const MAX_SPACING_SET_COUNT = 6;

/**
 * A search as a conjunction, which PostgreSQL evaluates in one index scan. Given an OR of spellings,
 * it may instead fetch every row that has one common word, and filter those.
 */
interface GramQuery {
  /** A candidate has all of these. */
  requiredGrams: number[];
  /** A candidate has at least one gram of each set. */
  alternativeGramSets: number[][];
}

export function getSoundGrams({ soundKeys = [] }: QueryTerm): number[] {
  return soundKeys.map(getSoundGram);
}

/** Nearly every row has the syllable 이, but few have it as a word. */
function getSpellingGrams({ key, isWholeWord }: Spelling): number[] {
  return isWholeWord ? [getSoundGram(getSoundKey(key))] : getKeyGrams(key);
}

function hasAlternatives({ spellings, soundKeys = [] }: QueryTerm): boolean {
  return spellings.length > 1 || soundKeys.length > 0;
}

/** Returns the set of the first grams of the spellings of `term`, and the set of their last grams. */
function getAlternativeGramSets(term: QueryTerm): number[][] {
  const gramLists = term.spellings.map(getSpellingGrams);
  return [
    [...gramLists.flatMap((grams) => grams.slice(0, 1)), ...getSoundGrams(term)],
    [...gramLists.flatMap((grams) => grams.slice(-1)), ...getSoundGrams(term)],
  ];
}

export function buildGramQuery(terms: QueryTerm[]): GramQuery {
  const requiredSpellings = terms
    .filter((term) => !hasAlternatives(term))
    .flatMap(({ spellings }) => spellings);
  const spacingGramSets = requiredSpellings.flatMap(({ key }) => getSpacingGramSets(key));
  return {
    requiredGrams: requiredSpellings.flatMap(getSpellingGrams),
    alternativeGramSets: [
      ...terms.filter(hasAlternatives).flatMap(getAlternativeGramSets),
      ...spacingGramSets.slice(0, MAX_SPACING_SET_COUNT),
    ],
  };
}
