import type { BundledKind } from "@/constants/searchGroups";
import type { QueryTerm } from "@/content/glossary/exactTerms";
import { getLooseTerms } from "@/content/glossary/looseTerms";
import { isFillerWord } from "@/content/glossary/minorWords";

import type { BundledItem } from "./bundledItem";
import { findIntentLinks } from "./intentLinks";
import { listContactItems, listGuideItems, listStepItems } from "./items/helpItems";
import { listJapaneseItems } from "./items/japaneseItems";
import { listOutingItems, listPublicPlaceItems, listStationItems } from "./items/placeItems";
import { listScreenItems } from "./items/screenItems";
import { listWasteItems } from "./items/wasteItems";
import { KIND_PROFILES, removeTranslationRequest } from "./kindProfiles";
import { createSpellingIndex } from "./nearSpellings";
import { createRankedIndex, type RankedMatch } from "./rankedSearch";
import { isChanceMatch } from "./weightedScores";

const MAX_NEAR_SPELLING_COUNT = 3;
/** A loose match is weak below this share of the best score, or of the score of a whole name of its kind. */
const MIN_LOOSE_SCORE_SHARE = 0.55;
/** The first keystroke of a word. As a loose term, it would match most items by their initials. */
const TRAILING_CONSONANT = /(^| )[ㄱ-ㅎ]$/;
/** 귀국전 and 졸업후 are searched as their event. */
const BEFORE_OR_AFTER_EVENT =
  /([귀입출]국|졸업|도착|[이퇴]사|출산|입주|퇴거|여행|만료) ?[전후]에?(?= |$)/;

export interface ResultGroup {
  kind: BundledKind;
  /** Whether its matches lack or correct a word of the query. It holds for all of them or for none. */
  isPartial: boolean;
  matches: RankedMatch[];
}

/** Of two items with the same score, the earlier ranks first. */
export const BUNDLED_ITEMS: readonly BundledItem[] = [
  ...listPublicPlaceItems(),
  ...listScreenItems(),
  ...listOutingItems(),
  ...listGuideItems(),
  ...listContactItems(),
  ...listStepItems(),
  ...listStationItems(),
  ...listWasteItems(),
  ...listJapaneseItems(),
];

const rankedIndex = createRankedIndex(BUNDLED_ITEMS);
const spellingIndex = createSpellingIndex(BUNDLED_ITEMS);
export const BUNDLED_WARM_UP_STEPS = [...rankedIndex.warmUpSteps, ...spellingIndex.warmUpSteps];

/** Groups `matches` by kind, in order of first appearance. In a complete group, exact matches come first. */
function groupMatches(matches: RankedMatch[], isPartial: boolean): ResultGroup[] {
  const listsByKind = new Map<BundledKind, Record<"exact" | "other", RankedMatch[]>>();
  for (const match of matches) {
    const lists = listsByKind.get(match.item.kind) ?? { exact: [], other: [] };
    lists[!isPartial && match.type === "exact" ? "exact" : "other"].push(match);
    listsByKind.set(match.item.kind, lists);
  }
  return [...listsByKind].map(([kind, { exact, other }]) => ({
    kind,
    isPartial,
    matches: exact.concat(other),
  }));
}

function getContentTerms(query: string): QueryTerm[] {
  const terms = getLooseTerms(
    query.replace(TRAILING_CONSONANT, "").replace(BEFORE_OR_AFTER_EVENT, "$1"),
  );
  const contentTerms = terms.filter(({ word }) => !isFillerWord(word));
  return contentTerms.length > 0 ? contentTerms : terms;
}

function isCompleteMatch({ item, type, score }: RankedMatch, bestScore: number): boolean {
  if (type !== "loose") return type === "exact";
  return score >= Math.max(bestScore, KIND_PROFILES[item.kind].weight) * MIN_LOOSE_SCORE_SHARE;
}

function findGroups(query: string): ResultGroup[] {
  const terms = getContentTerms(query);
  // The phrase of 얼마예요 일본어로 consists of stop words, so the request would be its only term.
  const phrase = removeTranslationRequest(query);
  if (terms.length === 1 && phrase !== query && phrase.endsWith("요")) return findGroups(phrase);

  const matches = [...rankedIndex.search(query, terms), ...findIntentLinks(query, terms)];
  matches.sort((a, b) => b.score - a.score);

  const bestScore = matches[0]?.score ?? 0;
  const isComplete = (match: RankedMatch): boolean => isCompleteMatch(match, bestScore);
  const hasAnswer = matches.some(
    (match) => isComplete(match) && !isChanceMatch(match.item.kind, match.score),
  );
  if (!hasAnswer) return groupMatches(matches, true);

  const completeMatches = matches.filter(isComplete);
  const completeGroups = groupMatches(completeMatches, false);
  const bestCompleteScore = completeMatches[0]?.score ?? 0;
  const partialMatches = matches
    .filter((match) => !isComplete(match) && match.score > bestCompleteScore)
    .filter(({ item }) => !completeGroups.some(({ kind }) => kind === item.kind));
  return [...completeGroups, ...groupMatches(partialMatches, true)];
}

/** Returns the queries that differ from `query` in an unknown word, by one keystroke or by a suffix. */
export function listNearSpellings(query: string): string[] {
  return spellingIndex.listCorrections(query).slice(0, MAX_NEAR_SPELLING_COUNT);
}

/**
 * Searches all bundled content for `query`. Groups are ordered by their best match, partial ones last.
 * Without any match, it returns the groups of the first near spelling, as partial ones.
 */
export function searchBundledContent(query: string): ResultGroup[] {
  const groups = findGroups(query);
  if (groups.length > 0) return groups;
  const [nearSpelling] = listNearSpellings(query);
  if (!nearSpelling) return [];
  return findGroups(nearSpelling).map((group) => ({ ...group, isPartial: true }));
}
