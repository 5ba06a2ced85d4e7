import { listEquivalentKeys } from "@/content/glossary/equivalents";
import { listCloseKeys, listPhraseKeys, type QueryTerm } from "@/content/glossary/exactTerms";
import { INTENT_HINTS } from "@/content/glossary/intentHints";
import {
  INTENT_TARGETS,
  INTENT_WORDS,
  type IntentTarget,
  type IntentWords,
  OTHER_VENUES,
  REQUEST_WORDS,
} from "@/content/glossary/intentWords";
import { isModifier, isPredicate, isSettingWord } from "@/content/glossary/minorWords";
import { getSearchKey } from "@/contract/matching";

import {
  EXCLUSIONS,
  LOCATION_QUESTION,
  PERMISSION_QUESTION,
  PLACE_REQUEST,
  REPAIR_REQUEST,
  REQUEST_ENDINGS,
  SERVICE_REQUEST,
  TOPIC_REQUESTS,
  TRADE_REQUEST,
} from "./intentPatterns";

/** A whole keyword of a page scores 0.9, and a whole learning word 0.6. */
export const LINK_SCORES = {
  placeRequest: 0.91,
  request: 0.86,
  strong: 0.85,
  onlyTopic: 0.82,
  lastTopic: 0.65,
  suggestion: 0.64,
  leadingTopic: 0.55,
  weak: 0.35,
};
/** In a longer query, a leading topic is more likely part of a question: 알바 그만둘 때 월급. */
const MAX_TOPIC_TERM_COUNT = 2;
const LISTED_WORDS = new Set([
  ...REQUEST_WORDS,
  ...INTENT_TARGETS.flatMap((target) => Object.values(INTENT_WORDS[target]).flat()),
]);

export interface IntentQuery {
  /** The search key of the whole query. */
  key: string;
  terms: QueryTerm[];
  /** The terms that are not modifiers. A Korean phrase is about its last one. */
  mainTerms: QueryTerm[];
  /** Returns the terms that are a spelling of one of `words`, which must be from `intentWords.ts`. */
  findTerms(words: string[]): QueryTerm[];
}

/** Returns the listed words among the spellings of `terms[index]` and the phrases around it. */
function listTermKeys(terms: QueryTerm[], index: number): string[] {
  const words = terms.map(({ word }) => word);
  const term = terms[index] as QueryTerm;
  // A predicate is Korean, so a word that only sounds like it is another word: 남음 and 나눔.
  const keyPrefix = isPredicate(term.word) ? term.word.charAt(0) : "";
  const spellingKeys = listCloseKeys(term).filter((key) => key.startsWith(keyPrefix));
  const phraseKeys = listPhraseKeys(words, index);
  const keys = [...spellingKeys, ...phraseKeys, ...phraseKeys.flatMap(listEquivalentKeys)];
  return keys.filter((key) => LISTED_WORDS.has(key));
}

export function parseIntentQuery(query: string, terms: QueryTerm[]): IntentQuery {
  const keysByTerm = terms.map((_, index) => listTermKeys(terms, index));
  return {
    key: getSearchKey(query),
    terms,
    mainTerms: terms.filter(({ word }) => !isModifier(word) && !REQUEST_WORDS.includes(word)),
    findTerms: (words) =>
      terms.filter((_, index) => keysByTerm[index]?.some((key) => words.includes(key))),
  };
}

function getHintScore(target: IntentTarget, { terms }: IntentQuery): number {
  const hints = [...INTENT_HINTS[target], ...INTENT_WORDS[target].strongTopics];
  const words = terms.map(({ word }) => word);
  const hintIndex = words.findLastIndex((_, index) => {
    const phrase = words.slice(0, index + 1).join("");
    return hints.some((hint) => phrase.endsWith(hint));
  });
  if (hintIndex === -1) return 0;
  const isSubject = words
    .slice(hintIndex + 1)
    .every((word) => isModifier(word) || isSettingWord(word));
  return isSubject ? LINK_SCORES.suggestion : LINK_SCORES.weak;
}

/** Scores the link to Places for a query without any of its topics. */
function getUnlistedPlaceScore({ key, terms }: IntentQuery): number {
  const hasVenue = terms.some(({ spellings }) =>
    spellings.some((spelling) => OTHER_VENUES.includes(spelling.key)),
  );
  if (REPAIR_REQUEST.test(key)) return LINK_SCORES.request;
  if (hasVenue && terms.length === 1) return LINK_SCORES.onlyTopic;
  if (hasVenue || SERVICE_REQUEST.test(key)) return LINK_SCORES.suggestion;
  return LOCATION_QUESTION.test(key) ? LINK_SCORES.weak : 0;
}

/** Scores the link to the trade board by wording alone, for a query that no other target claims. */
function getUnlistedTradeScore({ key }: IntentQuery): number {
  if (EXCLUSIONS.trade.test(key)) return 0;
  if (TRADE_REQUEST.test(key)) return LINK_SCORES.strong;
  return /.(?:무료|공짜)로?$/.test(key) ? LINK_SCORES.weak : 0;
}

/** Scores the link to `target` by its topics and products, or without any, by its hints. */
function getTopicScore(target: IntentTarget, query: IntentQuery): number {
  const { key, terms, mainTerms, findTerms } = query;
  const { topics, products = [] }: IntentWords = INTENT_WORDS[target];
  const productTerms = findTerms(products);
  // A compound, such as 고춧가루, is several terms.
  const isOnlyProduct = mainTerms.every((term) => productTerms.includes(term));
  const topicTerms = findTerms(isOnlyProduct ? [...topics, ...products] : topics);
  if (topicTerms.length === 0) {
    return Math.max(
      productTerms.some((term) => term === mainTerms.at(-1)) ? LINK_SCORES.leadingTopic : 0,
      target === "places" ? getUnlistedPlaceScore(query) : 0,
      getHintScore(target, query),
    );
  }
  if (terms.length === 1 || productTerms.length === terms.length) return LINK_SCORES.onlyTopic;
  if (TOPIC_REQUESTS[target]?.test(key)) return LINK_SCORES.request;
  // 호텔 청소 알바 is a kind of job, and 알바 휴게시간 a question about one.
  const isLast = topicTerms.at(-1) === mainTerms.at(-1) && !PERMISSION_QUESTION.test(key);
  if (isLast) return LINK_SCORES.lastTopic;
  if (terms.length > MAX_TOPIC_TERM_COUNT) return 0;
  return target === "places" ? LINK_SCORES.leadingTopic : LINK_SCORES.weak;
}

function getTargetScore(target: IntentTarget, query: IntentQuery): number {
  const { key, mainTerms, findTerms } = query;
  const { markers, strongTopics } = INTENT_WORDS[target];
  if (REQUEST_ENDINGS[target]?.test(key)) return LINK_SCORES.request;
  if (EXCLUSIONS[target].test(key)) return 0;
  if (target === "places" && findTerms(INTENT_WORDS.job.topics).length > 0) return 0;
  // A marker may consist of stop words, which are not among the terms: 파는 곳.
  const endsWithMarker = markers.some((marker) => key.endsWith(marker));
  if (endsWithMarker || findTerms(markers).length > 0) return LINK_SCORES.strong;
  const strongTerm = findTerms(strongTopics).at(-1);
  if (!strongTerm) return getTopicScore(target, query);
  // 배달용기 is a kind of container, and 자전거 양도 방범등록 a kind of registration.
  return strongTerm === mainTerms.at(-1) ? LINK_SCORES.strong : LINK_SCORES.suggestion;
}

/** Scores how clearly `query` is meant for Places and for each board. A score of 0 gives no link. */
export function getTargetScores(query: IntentQuery): Record<IntentTarget, number> {
  const scores = {
    trade: getTargetScore("trade", query),
    job: getTargetScore("job", query),
    meetup: getTargetScore("meetup", query),
    places: getTargetScore("places", query),
  };
  if (scores.job === 0 && scores.meetup === 0 && scores.places === 0)
    scores.trade = Math.max(scores.trade, getUnlistedTradeScore(query));
  if (scores.places >= LINK_SCORES.suggestion && PLACE_REQUEST.test(query.key))
    scores.places = LINK_SCORES.placeRequest;
  return scores;
}
