import type { QueryTerm } from "@/content/glossary/exactTerms";

import { getKeyGrams, getSoundGram } from "./grams";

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

function hasAlternatives({ spellings, soundKeys = [] }: QueryTerm): boolean {
  return spellings.length + soundKeys.length > 1;
}

/** Returns the set of the first grams of the spellings of `term`, and the set of their last grams. */
function getAlternativeGramSets(term: QueryTerm): number[][] {
  const gramLists = term.spellings.map(({ key }) => getKeyGrams(key));
  return [
    [...gramLists.flatMap((grams) => grams.slice(0, 1)), ...getSoundGrams(term)],
    [...gramLists.flatMap((grams) => grams.slice(-1)), ...getSoundGrams(term)],
  ];
}

export function buildGramQuery(terms: QueryTerm[]): GramQuery {
  return {
    requiredGrams: terms
      .filter((term) => !hasAlternatives(term))
      .flatMap(({ spellings }) => spellings.flatMap(({ key }) => getKeyGrams(key))),
    alternativeGramSets: terms.filter(hasAlternatives).flatMap(getAlternativeGramSets),
  };
}
