import { MIN_EXACT_MATCH_COUNT } from "@/content/glossary/exactTerms";
import { getLooseTerms } from "@/content/glossary/looseTerms";

import type { Scores } from "./fieldScores";
import { completeLastTerm, intersectScores, listExactTermLists, sortMatches } from "./termLists";
import { createTermScorer, type FieldWeights, type SearchFields } from "./termScorer";

export type { SearchFields };

const BASE_SCORES = { exact: 2, loose: 1, partial: 0 };

export type MatchType = keyof typeof BASE_SCORES;

interface SearchMatch<Item> {
  item: Item;
  type: MatchType;
  /** Up to 3 if exact, 2 if loose and 1 if partial. It depends on no other item or index. */
  score: number;
  /** The word of the query that a partial match lacks. The screen must show it. */
  missingWord?: string;
}

export interface SearchIndex<Item> {
  /** Returns the matches of `query`, highest score first. */
  search(query: string): SearchMatch<Item>[];
  /** Tasks that build the index ahead of the first search. See `useSearchWarmUp`. */
  warmUpSteps: readonly (() => void)[];
}

/** Creates a search over `items`, as described in docs/search.md. No item is read until it is used. */
export function createSearchIndex<Item>(
  items: readonly Item[],
  getFields: (item: Item) => SearchFields,
  weights: Partial<FieldWeights> = {},
): SearchIndex<Item> {
  const { scoreTerm, scoreAllTerms, warmUpSteps } = createTermScorer(items, getFields, weights);

  function search(query: string): SearchMatch<Item>[] {
    const matches = new Map<number, SearchMatch<Item>>();

    function addMatches(type: MatchType, scoresByTerm: Scores[], missingWord?: string): void {
      intersectScores(scoresByTerm).forEach((meanScore, index) => {
        const score = BASE_SCORES[type] + meanScore;
        if (score > (matches.get(index)?.score ?? 0))
          matches.set(index, { item: items[index] as Item, type, score, missingWord });
      });
    }

    const exactTermLists = listExactTermLists(query);
    for (const terms of exactTermLists) addMatches("exact", scoreAllTerms(terms));

    // The last syllable counts as incomplete only without a match, so 가스 doesn't return 가습기.
    if (matches.size === 0) {
      for (const terms of exactTermLists)
        addMatches("loose", scoreAllTerms(completeLastTerm(terms)));
    }

    const looseTerms = matches.size < MIN_EXACT_MATCH_COUNT ? getLooseTerms(query) : [];
    const looseScores = looseTerms.map(scoreTerm);
    addMatches("loose", looseScores);

    if (matches.size === 0) {
      looseTerms.forEach(({ word, isOptional }, missingIndex) => {
        const otherScores = looseScores.filter((_, index) => index !== missingIndex);
        if (isOptional) addMatches("partial", otherScores, word);
      });
    }

    return sortMatches(matches);
  }

  return { search, warmUpSteps };
}
