import { listEquivalentKeys } from "@/content/glossary/equivalents";
import {
  getExactTerms,
  MIN_EXACT_MATCH_COUNT,
  type QueryTerm,
} from "@/content/glossary/exactTerms";
import { getLooseTerms } from "@/content/glossary/looseTerms";
import { createTypedSpelling } from "@/content/glossary/spellings";
import { findKeysBySound, isKnownWord } from "@/content/glossary/vocabulary";
import { foldText, toKeyText } from "@/contract/matching";

import type { Scores } from "./fieldIndex";
import { listCompletions } from "./hangulCompletion";
import { createTermScorer, type FieldWeights, type SearchFields } from "./termScorer";

export type { SearchFields };

const DEFAULT_WEIGHTS: FieldWeights = { names: 1, aliases: 0.9, text: 0.4, context: 0 };
const BASE_SCORES = { exact: 2, loose: 1, partial: 0 };
/** Each lookup builds one table of the glossary. */
const GLOSSARY_WARM_UP_STEPS = [listEquivalentKeys, isKnownWord, findKeysBySound].map(
  (lookUp) => (): void => void lookUp(""),
);

type MatchType = keyof typeof BASE_SCORES;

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
  /** Short tasks that build the index ahead of the first search. See `useSearchWarmUp`. */
  warmUpSteps: readonly (() => void)[];
}

/** 전자 레인지 is first of all 전자레인지, and only then two words in any order. */
function listExactTermLists(query: string): QueryTerm[][] {
  const terms = getExactTerms(query);
  if (terms.length < 2) return [terms];
  const phrase = foldText(query).replace(/ /g, "");
  return [[{ word: phrase, spellings: [createTypedSpelling(phrase)] }], terms];
}

function completeLastTerm(terms: QueryTerm[]): QueryTerm[] {
  return terms.map((term, index) =>
    index < terms.length - 1 ? term : { ...term, spellings: listCompletions(toKeyText(term.word)) },
  );
}

/** Returns the mean score of each item that has an entry in all of `scoresByTerm`. */
function intersectScores(scoresByTerm: Scores[]): Scores {
  const meanScores: Scores = new Map();
  for (const itemIndex of scoresByTerm[0]?.keys() ?? []) {
    if (!scoresByTerm.every((scores) => scores.has(itemIndex))) continue;
    const total = scoresByTerm.reduce((sum, scores) => sum + (scores.get(itemIndex) ?? 0), 0);
    if (total > 0) meanScores.set(itemIndex, total / scoresByTerm.length);
  }
  return meanScores;
}

/** Creates a search over `items`, as described in docs/search.md. No item is read until it is used. */
export function createSearchIndex<Item>(
  items: readonly Item[],
  getFields: (item: Item) => SearchFields,
  weights: Partial<FieldWeights> = {},
): SearchIndex<Item> {
  const { scoreTerm, warmUpSteps } = createTermScorer(items, getFields, {
    ...DEFAULT_WEIGHTS,
    ...weights,
  });

  /** Scores each term, but only for the items that lack at most `maxMissingCount` earlier terms. */
  function scoreTerms(terms: QueryTerm[], maxMissingCount = 0): Scores[] {
    const matchCounts = new Uint8Array(items.length);
    return terms.map((term, termIndex) => {
      const minMatchCount = termIndex - maxMissingCount;
      const scores = scoreTerm(term, (index) => (matchCounts[index] ?? 0) >= minMatchCount);
      scores.forEach((_, index) => (matchCounts[index] = (matchCounts[index] ?? 0) + 1));
      return scores;
    });
  }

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
    for (const terms of exactTermLists) addMatches("exact", scoreTerms(terms));

    // The last syllable counts as incomplete only without a match, so 가스 doesn't return 가습기.
    if (matches.size === 0) {
      for (const terms of exactTermLists) addMatches("loose", scoreTerms(completeLastTerm(terms)));
    }

    const looseTerms = matches.size < MIN_EXACT_MATCH_COUNT ? getLooseTerms(query) : [];
    const looseScores = scoreTerms(looseTerms, 1);
    addMatches("loose", looseScores);

    if (matches.size === 0) {
      looseTerms.forEach(({ word, isOptional }, missingIndex) => {
        const otherScores = looseScores.filter((_, index) => index !== missingIndex);
        if (isOptional) addMatches("partial", otherScores, word);
      });
    }

    return [...matches]
      .sort(([indexA, a], [indexB, b]) => b.score - a.score || indexA - indexB)
      .map(([, match]) => match);
  }

  return { search, warmUpSteps: [...GLOSSARY_WARM_UP_STEPS, ...warmUpSteps] };
}
