import type { BundledKind } from "@/constants/searchGroups";
import type { QueryTerm } from "@/content/glossary/exactTerms";
import { isModifier, isSettingWord } from "@/content/glossary/minorWords";
import { isLikelyNoun } from "@/content/glossary/wordForms";

import type { BundledItem } from "./bundledItem";
import type { Scores } from "./fieldScores";
import { KIND_PROFILES } from "./kindProfiles";
import { createTermScorer } from "./termScorer";

/** Reached by a whole context word or its synonym, but not by a part of one. */
const MIN_CONTEXT_MATCH_SCORE = 0.65;
const CONTEXT_SCORE = 0.9;
/** Reached by a match in a name or an alias, but not in long text. */
const MIN_NAME_MATCH_SCORE = 0.42;
/** Reached by a word of a title and by a whole keyword, but not by a word of a keyword. */
const MIN_TITLE_WORD_SCORE = 0.75;
/** Reached by a whole name or alias, which is a noun even if it ends like a verb: 피규어, 출생신고. */
const MIN_WHOLE_NAME_SCORE = 0.85;
const ROLE_WEIGHTS = { topic: 1, predicate: 0.6, setting: 0.6, modifier: 0.5 };
/** A Korean query names its main topic first. */
const FIRST_TOPIC_WEIGHT = 1.3;
/** Of a partial match with one word of a longer keyword: 필수 코스 is not about 필수 표현. */
const FRAGMENT_WEIGHT = 0.75;
/** Added to each match count, so that a very rare word does not outweigh all others. */
const MATCH_COUNT_SMOOTHING = 10;
/** Their text is long enough to contain one word of a query by chance. */
const PROSE_KINDS: BundledKind[] = ["guide", "step"];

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
  const isNoun = isLikelyNoun(word) || Math.max(...scores.values()) >= MIN_WHOLE_NAME_SCORE;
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
  const hasStrongMatch = terms.some(
    ({ scores }) => (scores.get(itemIndex) ?? 0) >= MIN_TITLE_WORD_SCORE,
  );
  const isFragment =
    terms.length > 1 && missingWords.length === terms.length - 1 && !hasStrongMatch;
  return { score: (weightedSum / totalWeight) * (isFragment ? FRAGMENT_WEIGHT : 1), missingWords };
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
      weightedScores.set(itemIndex, scoreItem(weightedTerms, itemIndex, kind));
    }
  }
  return weightedScores;
}
