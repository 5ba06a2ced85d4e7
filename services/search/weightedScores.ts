import type { BundledKind } from "@/constants/searchGroups";
import type { QueryTerm } from "@/content/glossary/exactTerms";
import { MODIFIER_WORDS } from "@/content/glossary/minorWords";
import { isLikelyNoun } from "@/content/glossary/wordForms";

import type { BundledItem } from "./bundledItem";
import type { Scores } from "./fieldIndex";
import { KIND_PROFILES } from "./kindProfiles";
import { createTermScorer } from "./termScorer";

/** Reached by a whole context word or its synonym, but not by a part of one. */
const MIN_CONTEXT_MATCH_SCORE = 0.65;
const CONTEXT_SCORE = 0.9;
/** Reached by a match in a name or an alias, but not in long text. */
const MIN_NAME_MATCH_SCORE = 0.42;
const NON_NOUN_WEIGHT = 0.6;
const MODIFIER_WEIGHT = 0.5;
/** A Korean query names its topic first. */
const FIRST_TERM_WEIGHT = 1.3;
/** Added to each match count, so that a very rare word does not outweigh all others. */
const MATCH_COUNT_SMOOTHING = 10;
/** Their text is long enough to contain one word of a query by chance. */
const PROSE_KINDS: BundledKind[] = ["guide", "step"];

const KINDS = Object.keys(KIND_PROFILES) as BundledKind[];
const contextScorer = createTermScorer(KINDS, (kind) => ({
  names: KIND_PROFILES[kind].context.split(" "),
}));

interface WeightedTerm {
  word: string;
  weight: number;
  scores: Scores;
  /** The kinds that have the term as a context word. */
  contextKinds: BundledKind[];
}

export interface WeightedScore {
  score: number;
  missingWords: string[];
}

function listContextKinds(term: QueryTerm): BundledKind[] {
  const scores = contextScorer.scoreTerm(term);
  return KINDS.filter((_, index) => (scores.get(index) ?? 0) >= MIN_CONTEXT_MATCH_SCORE);
}

function getWordWeight(word: string, index: number): number {
  if (MODIFIER_WORDS.has(word)) return MODIFIER_WEIGHT;
  return (isLikelyNoun(word) ? 1 : NON_NOUN_WEIGHT) * (index === 0 ? FIRST_TERM_WEIGHT : 1);
}

function scoreItem(terms: WeightedTerm[], itemIndex: number, kind: BundledKind): WeightedScore {
  const hasNameMatch = terms.some(
    ({ scores, contextKinds }) =>
      !contextKinds.includes(kind) && (scores.get(itemIndex) ?? 0) >= MIN_NAME_MATCH_SCORE,
  );
  const minTermScore = hasNameMatch && PROSE_KINDS.includes(kind) ? MIN_NAME_MATCH_SCORE : 0;
  const missingWords = [];
  let weightedSum = 0;
  let totalWeight = 0;
  for (const { word, weight, scores, contextKinds } of terms) {
    // A score of 0 is a match in the item's own `context` field.
    const isContextWord = contextKinds.includes(kind) || scores.get(itemIndex) === 0;
    const contextScore = hasNameMatch && isContextWord ? CONTEXT_SCORE : 0;
    const termScore = Math.max(scores.get(itemIndex) ?? 0, contextScore);
    if (termScore === 0 || termScore < minTermScore) missingWords.push(word);
    weightedSum += weight * termScore;
    totalWeight += weight;
  }
  return { score: weightedSum / totalWeight, missingWords };
}

/**
 * Returns, by item index, the mean of `scoresByTerm` weighted by each term's inverse document
 * frequency. An item needs a match of at least one term that is not a context word of its kind.
 */
export function getWeightedScores(
  items: readonly BundledItem[],
  terms: QueryTerm[],
  scoresByTerm: Scores[],
): Map<number, WeightedScore> {
  const weightedTerms = terms.map((term, index): WeightedTerm => {
    const { word } = term;
    const scores: Scores = scoresByTerm[index] ?? new Map();
    const weight =
      Math.log(1 + items.length / (scores.size + MATCH_COUNT_SMOOTHING)) *
      getWordWeight(word, index);
    return { word, weight, scores, contextKinds: terms.length > 1 ? listContextKinds(term) : [] };
  });

  const weightedScores = new Map<number, WeightedScore>();
  for (const { scores, contextKinds } of weightedTerms) {
    for (const itemIndex of scores.keys()) {
      const { kind } = items[itemIndex] as BundledItem;
      if (weightedScores.has(itemIndex) || contextKinds.includes(kind)) continue;
      weightedScores.set(itemIndex, scoreItem(weightedTerms, itemIndex, kind));
    }
  }
  return weightedScores;
}
