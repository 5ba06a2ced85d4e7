import type { QueryTerm } from "@/content/glossary/exactTerms";
import { memoize } from "@/contract/memoize";

import { type BundledItem, getItemFields } from "./bundledItem";
import { getKindWeights } from "./kindProfiles";
import type { MatchType } from "./localSearch";
import { createMatchVerifier } from "./matchVerifier";
import { findNeed } from "./needMatch";
import { findNeedPage } from "./needPage";
import {
  completeLastTerm,
  createLoosePhraseTerm,
  intersectScores,
  listExactTermLists,
  sortMatches,
} from "./termLists";
import { createTermScorer } from "./termScorer";
import { createTopicIndex } from "./topicIndex";
import { getWeightedScores, isChanceMatch } from "./weightedScores";

/** Below it, the matched words are too small a part of the query, or occur only in long text. */
const MIN_PARTIAL_SCORE = 0.2;
/** Of a match that takes the last syllable as still being composed. */
const COMPLETION_WEIGHT = 0.85;
/** Of the page that answers a stated need. A whole keyword scores 0.9, and a link up to 0.91. */
const NEED_SCORES = { complete: 0.92, partial: 0.7 };
/** The share of the lower score that is added when an item has both a match and a topic. */
const SECONDARY_SCORE_SHARE = 0.15;

export interface RankedMatch {
  item: BundledItem;
  type: MatchType;
  /** About 1 for a whole name, whatever the type. */
  score: number;
  /** The words of the query that a partial match lacks. The screen must show them. */
  missingWord?: string;
}

interface RankedIndex {
  /** Returns the matches of `query`, highest score first. `looseTerms` must be those of `query`. */
  search(query: string, looseTerms: QueryTerm[]): RankedMatch[];
  warmUpSteps: readonly (() => void)[];
}

/** A topic never makes a match complete, so a loose match that it outscores becomes partial. */
function addTopicScore(match: RankedMatch, topicScore: number): RankedMatch {
  if (match.type === "exact" || (match.type === "loose" && match.score >= topicScore)) return match;
  const scores = [match.score, topicScore];
  const score = Math.max(...scores) + SECONDARY_SCORE_SHARE * Math.min(...scores);
  return { ...match, type: "partial", score };
}

/** Creates a search that ranks `items` of different kinds against each other. See docs/search-home.md. */
export function createRankedIndex(items: readonly BundledItem[]): RankedIndex {
  const { scoreTerm, scoreAllTerms, warmUpSteps } = createTermScorer(items, getItemFields);
  const topicIndex = createTopicIndex(items);
  const findItemIndex = memoize((href) => items.findIndex((item) => item.href === href));

  function search(query: string, looseTerms: QueryTerm[]): RankedMatch[] {
    const words = looseTerms.map(({ word }) => word);
    const need = findNeed(query, words);
    const kindWeights = getKindWeights(query, need !== undefined);
    const matches = new Map<number, RankedMatch>();

    /** An item keeps the type of its first match, and the highest score of its complete ones. */
    function addMatch(
      index: number,
      type: MatchType,
      rawScore: number,
      missingWord?: string,
    ): void {
      const item = items[index] as BundledItem;
      const score = rawScore * kindWeights[item.kind];
      const match = matches.get(index);
      if (!match) matches.set(index, { item, type, score, missingWord });
      else if (type !== "partial") match.score = Math.max(match.score, score);
    }

    function addCompleteMatches(type: MatchType, terms: QueryTerm[], weight = 1): void {
      const scoresByTerm = scoreAllTerms(terms);
      intersectScores(scoresByTerm).forEach((score, index) => {
        const { kind } = items[index] as BundledItem;
        const isScattered =
          terms.length > 1 &&
          scoresByTerm.some((scores) => isChanceMatch(kind, scores.get(index) ?? 0));
        addMatch(index, isScattered ? "loose" : type, score * weight);
      });
    }

    const exactTermLists = listExactTermLists(query);
    const [literalTerms = [], ...otherTermLists] = exactTermLists;
    addCompleteMatches("exact", literalTerms);
    const literalIndexes = new Set(matches.keys());
    for (const terms of otherTermLists) addCompleteMatches("exact", terms);
    if (matches.size === 0) {
      for (const terms of exactTermLists)
        addCompleteMatches("loose", completeLastTerm(terms), COMPLETION_WEIGHT);
    }
    // A single word may be the beginning of a keyword that is still being typed, so these are not verified.
    const prefixMatchCount = exactTermLists.length === 1 ? matches.size : 0;
    if (words.length > 1) addCompleteMatches("loose", [createLoosePhraseTerm(words)]);
    const weightedScores = getWeightedScores(items, looseTerms, looseTerms.map(scoreTerm));
    const needPage = need && findNeedPage(need, words, weightedScores, findItemIndex);
    if (needPage) {
      const { index, missingWords } = needPage;
      const needScore = NEED_SCORES[missingWords.length === 0 ? "complete" : "partial"];
      const score = Math.max(weightedScores.get(index)?.score ?? 0, needScore);
      weightedScores.set(index, { score, missingWords });
    }
    weightedScores.forEach(({ score, missingWords }, index) => {
      if (missingWords.length === 0) addMatch(index, "loose", score);
      else if (score >= MIN_PARTIAL_SCORE)
        addMatch(index, "partial", score, missingWords.join(" "));
    });

    const verifyMatch = createMatchVerifier(query, looseTerms, need);
    for (const index of [...matches.keys()].slice(prefixMatchCount)) {
      const match = matches.get(index) as RankedMatch;
      if (match.type === "partial" || index === needPage?.index) continue;
      const verifiedMatch = verifyMatch(match);
      if (verifiedMatch) matches.set(index, verifiedMatch);
      else if (!literalIndexes.has(index)) matches.delete(index);
    }

    for (const { key, itemIndex, score } of topicIndex.findTopics(query, words)) {
      const item = items[itemIndex] as BundledItem;
      const otherWords = words.filter((word) => !key.includes(word) && !word.includes(key));
      const missingWord = otherWords.join(" ") || undefined;
      const match = matches.get(itemIndex) ?? { item, type: "partial", score: 0, missingWord };
      matches.set(itemIndex, addTopicScore(match, score));
    }

    return sortMatches(matches);
  }

  return { search, warmUpSteps: [...warmUpSteps, topicIndex.warmUp] };
}
