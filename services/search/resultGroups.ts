import type { BundledKind } from "@/constants/searchGroups";

import { KIND_PROFILES } from "./kindProfiles";
import type { RankedMatch } from "./rankedSearch";
import { isChanceMatch, MIN_NAME_MATCH_SCORE, MIN_WHOLE_NAME_SCORE } from "./weightedScores";

/** A loose match is weak below this share of the best score, or of the score of a whole name of its kind. */
const MIN_LOOSE_SCORE_SHARE = 0.55;
/** Unless it is of a whole name, it is also weak below this share of a partial match. */
const MIN_SHARE_OF_PARTIAL_SCORE = 0.85;
/** By type of row. A partial match below it is rarely useful, and so worse than no row. */
const MIN_PARTIAL_SCORES = { link: 0.25, waste: 0.33, utterance: 0.33 };

export interface ResultGroup {
  kind: BundledKind;
  /** Whether its matches lack or correct a word of the query. It holds for all of them or for none. */
  isPartial: boolean;
  matches: RankedMatch[];
}

function isExactNameMatch({ item, type, score }: RankedMatch): boolean {
  return type === "exact" && (!item.fields.text || score >= MIN_NAME_MATCH_SCORE);
}

/** Groups `matches` by kind, in order of first appearance. In a complete group, exact matches of a name come first. */
function groupMatches(matches: RankedMatch[], isPartial: boolean): ResultGroup[] {
  const listsByKind = new Map<BundledKind, Record<"exact" | "other", RankedMatch[]>>();
  for (const match of matches) {
    let lists = listsByKind.get(match.item.kind);
    if (!lists) {
      lists = { exact: [], other: [] };
      listsByKind.set(match.item.kind, lists);
    }
    lists[!isPartial && isExactNameMatch(match) ? "exact" : "other"].push(match);
  }
  return [...listsByKind].map(([kind, { exact, other }]) => ({
    kind,
    isPartial,
    matches: exact.concat(other),
  }));
}

function isCompleteMatch({ item, type, score }: RankedMatch, bestMatch: RankedMatch): boolean {
  if (type !== "loose") return type === "exact";
  const { weight } = KIND_PROFILES[item.kind];
  if (score < Math.max(bestMatch.score, weight) * MIN_LOOSE_SCORE_SHARE) return false;
  if (bestMatch.type !== "partial" || score >= weight * MIN_WHOLE_NAME_SCORE) return true;
  return score >= bestMatch.score * MIN_SHARE_OF_PARTIAL_SCORE;
}

/** Whether all words are only in prose. A sight's text may still add one word, such as its area. */
function isLongTextMatch({ item: { kind }, score }: RankedMatch): boolean {
  return isChanceMatch(kind, score) || (kind === "sight" && score < MIN_NAME_MATCH_SCORE);
}

function isSimilarMatch({ item, type, score }: RankedMatch): boolean {
  if (type === "exact") return true;
  if (type === "loose") return score >= KIND_PROFILES[item.kind].weight * MIN_NAME_MATCH_SCORE;
  return score >= MIN_PARTIAL_SCORES[item.row.type];
}

/** Selects and groups the rows to show. `matches` must be sorted, highest score first. */
export function createResultGroups(matches: RankedMatch[]): ResultGroup[] {
  const [bestMatch] = matches;
  if (!bestMatch) return [];
  const isComplete = (match: RankedMatch): boolean => isCompleteMatch(match, bestMatch);
  const hasAnswer = matches.some((match) => isComplete(match) && !isLongTextMatch(match));
  if (!hasAnswer) return groupMatches(matches.filter(isSimilarMatch), true);

  const completeMatches = matches.filter(isComplete);
  const completeGroups = groupMatches(completeMatches, false);
  const bestCompleteScore = completeMatches[0]?.score ?? 0;
  const partialMatches = matches
    .filter((match) => !isComplete(match) && match.score > bestCompleteScore)
    .filter(({ item }) => !completeGroups.some(({ kind }) => kind === item.kind));
  return [...completeGroups, ...groupMatches(partialMatches, true)];
}
