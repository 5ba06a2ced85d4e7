import { isModifier } from "@/content/glossary/minorWords";
import { memoizeRecent } from "@/content/glossary/recentCache";

import { KIND_PROFILES } from "./kindProfiles";
import type { RankedMatch } from "./rankedSearch";
import { createResultGroups, type ResultGroup } from "./resultGroups";
import { MIN_TITLE_WORD_SCORE } from "./weightedScores";

/** Reached by a suggested link, as for 떡집. */
const MIN_PLACES_LINK_SCORE = 0.6;

/** A word that only names a waste item is rarely about its disposal. */
function isNameMatch({ item: { kind, href }, score }: RankedMatch): boolean {
  if (href.startsWith("/places?")) return score >= MIN_PLACES_LINK_SCORE;
  return kind !== "waste" && score >= KIND_PROFILES[kind].weight * MIN_TITLE_WORD_SCORE;
}

function canStandAlone(word: string): boolean {
  return /^\D{2,}$/.test(word) && !isModifier(word);
}

/** Creates the search for a query without results: each word's first result, as a partial match. */
export function createSingleWordSearch(
  findGroups: (query: string) => ResultGroup[],
): (words: string[]) => ResultGroup[] {
  const listNameMatches = memoizeRecent(
    (word) => findGroups(word)[0]?.matches.slice(0, 1).filter(isNameMatch) ?? [],
  );
  return (words) => {
    if (words.length < 2) return [];
    const matches = words.filter(canStandAlone).flatMap((word) => {
      const missingWord = words.filter((other) => other !== word).join(" ");
      return listNameMatches(word).map((match): RankedMatch => ({
        ...match,
        type: "partial",
        missingWord,
      }));
    });
    const uniqueMatches = new Map(matches.map((match) => [match.item.href, match]));
    return createResultGroups([...uniqueMatches.values()].sort((a, b) => b.score - a.score));
  };
}
