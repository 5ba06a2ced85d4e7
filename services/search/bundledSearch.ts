import type { QueryTerm } from "@/content/glossary/exactTerms";
import { getLooseTerms } from "@/content/glossary/looseTerms";
import { isFillerWord } from "@/content/glossary/minorWords";
import { memoize } from "@/contract/memoize";

import { type BundledItem, getItemFields } from "./bundledItem";
import { findIntentLinks } from "./intentLinks";
import { listContactItems, listGuideItems, listStepItems } from "./items/helpItems";
import { listJapaneseItems } from "./items/japaneseItems";
import { listOutingItems, listPublicPlaceItems, listStationItems } from "./items/placeItems";
import { listScreenItems } from "./items/screenItems";
import { listWasteItems } from "./items/wasteItems";
import { removeTranslationRequest } from "./kindProfiles";
import { createSpellingIndex } from "./nearSpellings";
import { createRankedIndex } from "./rankedSearch";
import { createResultGroups, type ResultGroup } from "./resultGroups";
import { createSingleWordSearch } from "./singleWordSearch";

/** The first keystroke of a word. As a loose term, it would match most items by their initials. */
const TRAILING_CONSONANT = /(^| )[ㄱ-ㅎ]$/;
/** A Korean query starts with one of these, which matches most items by their initials. */
const FIRST_CONSONANTS = [..."ㅇㄱㅅㅈㅂㄷㅁㅎㄴㄹㅊㅋㅌㅍ"];
/** 귀국전 and 졸업후 are searched as their event. */
const BEFORE_OR_AFTER_EVENT =
  /([귀입출]국|졸업|도착|[이퇴]사|출산|입주|퇴거|여행|만료) ?[전후]에?(?= |$)/;

/** 집 근처 병원 is not about housing. */
const NEAR_OWN_LOCATION = /^(?:우리 ?)?(?:집|숙소|호텔|학교|회사) ?(?=(?:근처|주변) ?\S)/;
/** 얼마에여 and 주세용 are searched with 요. */
const CASUAL_ENDING = /(.[에예세어해나])[여염욤용](?=[ ?!.~]*$)/;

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
const spellingIndex = createSpellingIndex(BUNDLED_ITEMS, getItemFields);
const findConsonantGroups = memoize(findGroups);
const searchSingleWords = createSingleWordSearch(findGroups);
export const BUNDLED_WARM_UP_STEPS = [
  ...rankedIndex.warmUpSteps,
  ...spellingIndex.warmUpSteps,
  ...FIRST_CONSONANTS.map((consonant) => (): void => void findConsonantGroups(consonant)),
];

function getContentTerms(query: string): QueryTerm[] {
  const terms = getLooseTerms(
    query
      .replace(TRAILING_CONSONANT, "")
      .replace(BEFORE_OR_AFTER_EVENT, "$1")
      .replace(NEAR_OWN_LOCATION, ""),
  );
  const contentTerms = terms.filter(({ word }) => !isFillerWord(word));
  return contentTerms.length > 0 ? contentTerms : terms;
}

function findGroups(query: string): ResultGroup[] {
  // In 이거 주세요 일본어로, the request would outweigh the phrase, which consists of stop words.
  const phrase = removeTranslationRequest(query);
  if (phrase !== query && phrase.endsWith("요")) {
    const japaneseGroups = findGroups(phrase).filter(
      ({ kind }) => kind === "sentence" || kind === "word",
    );
    if (japaneseGroups.length > 0) return japaneseGroups;
  }

  const terms = getContentTerms(query);
  const matches = [...rankedIndex.search(query, terms), ...findIntentLinks(query, terms)];
  return createResultGroups(matches.sort((a, b) => b.score - a.score));
}

/** Returns the queries that differ from `query` in an unknown word, by one keystroke, a space or a suffix. */
export function listNearSpellings(query: string): string[] {
  return spellingIndex.listCorrections(query);
}

/** Without a complete match in `groups`, it may return those of the first near spelling, as partial ones. */
function correctSpelling(query: string, groups: ResultGroup[]): ResultGroup[] {
  const firstMatch = groups[0]?.matches[0];
  if (firstMatch && (firstMatch.type !== "partial" || query.includes(" "))) return groups;
  const [nearSpelling] = listNearSpellings(query);
  // A mistyped syllable outranks partial matches, as 어린이짐 is not about 짐. A removed suffix does not.
  if (!nearSpelling || (firstMatch && nearSpelling.length !== query.length)) return groups;
  const correctedGroups = findGroups(nearSpelling).filter(({ isPartial }) => !isPartial);
  if (correctedGroups.length === 0) return groups;
  return correctedGroups.map((group) => ({ ...group, isPartial: true }));
}

/** Searches all bundled content for `query`. Groups are ordered by their best match, partial ones last. */
export function searchBundledContent(query: string): ResultGroup[] {
  if (FIRST_CONSONANTS.includes(query)) return findConsonantGroups(query);
  const groups = correctSpelling(query, findGroups(query.replace(CASUAL_ENDING, "$1요")));
  if (groups.length > 0) return groups;
  return searchSingleWords(getContentTerms(query).map(({ word }) => word));
}
