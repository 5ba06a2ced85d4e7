import type { BundledKind } from "@/constants/searchGroups";
import type { QueryTerm } from "@/content/glossary/exactTerms";
import { isModifier, isPredicate, isSettingWord } from "@/content/glossary/minorWords";

import type { BundledItem } from "./bundledItem";
import type { Scores } from "./fieldScores";
import { KIND_PROFILES } from "./kindProfiles";
import { createTermScorer } from "./termScorer";

/** Reached by a whole context word or its synonym, but not by a part of one. */
const MIN_CONTEXT_MATCH_SCORE = 0.65;
const CONTEXT_SCORE = 0.9;
/** Reached by a match in a name or an alias, but not in long text. */
export const MIN_NAME_MATCH_SCORE = 0.42;
/** Reached by a match that starts a word of a name or an alias. */
const MIN_WORD_START_SCORE = 0.495;
/** Reached by a word of a title and by a whole keyword, but not by a word of a keyword. */
export const MIN_TITLE_WORD_SCORE = 0.722;
/** Reached by a whole name or alias, which is a noun even if it ends like a verb: 피규어, 출생신고. */
export const MIN_WHOLE_NAME_SCORE = 0.85;
/** A topic this long is rarely part of a name by chance: 과학관 in 시립과학관. */
const MIN_DISTINCTIVE_LENGTH = 3;
const ROLE_WEIGHTS = { topic: 1, predicate: 0.45, setting: 0.6, modifier: 0.5 };
/** A Korean query names its main topic first. */
const FIRST_TOPIC_WEIGHT = 1.3;
/** Added to each match count, so that a very rare word does not outweigh all others. */
const MATCH_COUNT_SMOOTHING = 10;
/** Their text is long enough to contain one word of a query by chance. */
const PROSE_KINDS: BundledKind[] = ["guide", "step", "festival"];

const KINDS = Object.keys(KIND_PROFILES) as BundledKind[];
const contextScorer = createTermScorer(KINDS, (kind) => ({
  names: KIND_PROFILES[kind].context.split(" "),
}));

type Role = keyof typeof ROLE_WEIGHTS;

interface WeightedTerm {
  word: string;
  weight: number;
  role: Role;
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

function getRole(word: string, scores: Scores): Role {
  if (isModifier(word)) return "modifier";
  if (isSettingWord(word)) return "setting";
  const isNoun = !isPredicate(word) || Math.max(...scores.values()) >= MIN_WHOLE_NAME_SCORE;
  return isNoun ? "topic" : "predicate";
}

/** Whether a match with `score` may be a chance occurrence, in a query of several words. */
export function isChanceMatch(kind: BundledKind, score: number): boolean {
  return PROSE_KINDS.includes(kind) && score < MIN_NAME_MATCH_SCORE;
}

function scoreItem(terms: WeightedTerm[], itemIndex: number, kind: BundledKind): WeightedScore {
  const hasNameMatch = terms.some(
    ({ scores, contextKinds }) =>
      !contextKinds.includes(kind) && (scores.get(itemIndex) ?? 0) >= MIN_NAME_MATCH_SCORE,
  );
  const missingWords = [];
  let weightedSum = 0;
  let totalWeight = 0;
  for (const { word, weight, scores, contextKinds } of terms) {
    // A score of 0 is a match in the item's own `context` field.
    const isContextWord = contextKinds.includes(kind) || scores.get(itemIndex) === 0;
    const contextScore = hasNameMatch && isContextWord ? CONTEXT_SCORE : 0;
    const termScore = Math.max(scores.get(itemIndex) ?? 0, contextScore);
    if (termScore === 0 || (terms.length > 1 && isChanceMatch(kind, termScore)))
      missingWords.push(word);
    weightedSum += weight * termScore;
    totalWeight += weight;
  }
  return { score: weightedSum / totalWeight, missingWords };
}

/**
 * Whether the item has enough of several `terms` to be listed. One word of a longer keyword is rarely
 * enough: 토익 시험장 is not about 면허 시험장.
 */
function hasEvidence(terms: WeightedTerm[], itemIndex: number, isComplete: boolean): boolean {
  const hasScore = ({ scores }: WeightedTerm, minScore: number): boolean =>
    (scores.get(itemIndex) ?? 0) >= minScore;
  const wordTerms = terms.filter((term) => hasScore(term, MIN_WORD_START_SCORE));
  const lacksOnlyPredicates = terms.every(
    (term) => term.role === "predicate" || wordTerms.includes(term),
  );
  const hasSupport = isComplete || lacksOnlyPredicates || wordTerms.length > 1;
  const nounCount = terms.filter(({ role }) => role === "topic" || role === "setting").length;
  return terms.some((term) => {
    if (term.role === "modifier" && nounCount > 0) return false;
    const isDistinctive =
      term.role === "topic" && nounCount === 1 && term.word.length >= MIN_DISTINCTIVE_LENGTH;
    if (isDistinctive) return hasScore(term, MIN_NAME_MATCH_SCORE);
    return hasScore(term, hasSupport ? MIN_WORD_START_SCORE : MIN_TITLE_WORD_SCORE);
  });
}

/**
 * Returns, by item index, the mean of `scoresByTerm` weighted by each term's inverse document
 * frequency. An item needs a match of a topic term that is not a context word of its kind.
 */
export function getWeightedScores(
  items: readonly BundledItem[],
  terms: QueryTerm[],
  scoresByTerm: Scores[],
): Map<number, WeightedScore> {
  const roles = terms.map(({ word }, index) => getRole(word, scoresByTerm[index] as Scores));
  const weightedTerms = terms.map((term, index): WeightedTerm => {
    const scores = scoresByTerm[index] as Scores;
    const role = roles[index] as Role;
    const weight =
      Math.log(1 + items.length / (scores.size + MATCH_COUNT_SMOOTHING)) *
      ROLE_WEIGHTS[role] *
      (index === roles.indexOf("topic") ? FIRST_TOPIC_WEIGHT : 1);
    const contextKinds = terms.length > 1 ? listContextKinds(term) : [];
    return { word: term.word, role, weight, scores, contextKinds };
  });
  // 기모노 대여 is not about any other rental.
  const topicTerms = weightedTerms.filter(
    ({ role }) => role === "topic" || role === "setting" || !roles.includes("topic"),
  );

  const weightedScores = new Map<number, WeightedScore>();
  for (const { scores, contextKinds } of topicTerms) {
    for (const itemIndex of scores.keys()) {
      const { kind } = items[itemIndex] as BundledItem;
      if (weightedScores.has(itemIndex) || contextKinds.includes(kind)) continue;
      const weightedScore = scoreItem(weightedTerms, itemIndex, kind);
      const isComplete = weightedScore.missingWords.length === 0;
      if (terms.length === 1 || hasEvidence(weightedTerms, itemIndex, isComplete))
        weightedScores.set(itemIndex, weightedScore);
    }
  }
  return weightedScores;
}
