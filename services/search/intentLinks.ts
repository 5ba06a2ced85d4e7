import { BOARD_ICONS, BOARD_LABELS } from "@/constants/boards";
import { SHORTCUTS } from "@/constants/shortcuts";
import { listEquivalentKeys } from "@/content/glossary/equivalents";
import { listCloseKeys, listPhraseKeys, type QueryTerm } from "@/content/glossary/exactTerms";
import {
  INTENT_WORDS,
  type IntentTarget,
  type IntentWords,
  OTHER_VENUES,
  splitWords,
} from "@/content/glossary/intentWords";
import { isModifier, isPredicate } from "@/content/glossary/minorWords";
import { getSearchKey } from "@/contract/matching";

import { type BundledItem, createLinkItem, type LinkContent } from "./bundledItem";
import {
  ADVICE_REQUEST,
  EXCLUSIONS,
  LOCATION_QUESTION,
  MONEY_AMOUNT,
  PERMISSION_QUESTION,
  REQUEST_ENDINGS,
  TOPIC_REQUESTS,
  TRADE_REQUEST,
  VENUE_ENDING,
} from "./intentPatterns";
import { getTopicQuery } from "./questionSearch";
import type { RankedMatch } from "./rankedSearch";

/** A whole keyword of a page scores 0.9, and a whole learning word 0.6. */
const SCORES = {
  request: 0.86,
  strong: 0.85,
  onlyTopic: 0.82,
  lastTopic: 0.65,
  leadingTopic: 0.55,
  suggestion: 0.64,
  weak: 0.35,
};
/** In a longer query, a leading topic is more likely part of a question: 알바 그만둘 때 월급. */
const MAX_TOPIC_TERM_COUNT = 2;
const TARGETS = Object.keys(INTENT_WORDS) as IntentTarget[];
const UNFORWARDED_WORDS = [
  ...TARGETS.flatMap((target) => INTENT_WORDS[target].markers),
  ...splitWords(
    "구함 구해요 구합니다 드려요 드림 팔기 가게 매장 전문점 같이 같이할 하실분 가실분 사람",
  ),
];
const LISTED_WORDS = new Set([
  ...UNFORWARDED_WORDS,
  ...TARGETS.flatMap((target) => Object.values(INTENT_WORDS[target]).flat()),
]);
/** After another word, these only phrase the request: 라멘집, 책상 구해봅니다. */
const REQUEST_WORD = /^(?:집$|구해|얻|물려|받아|싶)/;

function createTargetItem(target: IntentTarget | "qa", q: string): BundledItem {
  const isPlaces = target === "places";
  const name = isPlaces ? "장소" : `${BOARD_LABELS[target]} 게시판`;
  const link: LinkContent = {
    title: q ? `${name}에서 ‘${q}’ 찾기` : name,
    detail: isPlaces ? "이웃이 등록한 가게를 목록과 지도로 봐요" : "이웃의 글을 보거나 직접 올려요",
    icon: isPlaces ? "pin" : BOARD_ICONS[target],
    hue: isPlaces ? "orange" : "blue",
  };
  const search = new URLSearchParams({ q }).toString();
  return createLinkItem(
    "shortcut",
    isPlaces ? `/places?${search}` : `/community?board=${target}&${search}`,
    link,
  );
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

/** Joins `terms` with the spacing of `query`, so that a split word such as 스테이크 stays whole. */
function joinTerms(query: string, terms: QueryTerm[]): string {
  const words = terms.map(({ word }) => word);
  return words
    .map((word, index) =>
      index === 0 || query.includes(words[index - 1] + word) ? word : ` ${word}`,
    )
    .join("");
}

/** Scores the link to Places for a query without any of its topics. */
function getUnlistedPlaceScore(queryKey: string, terms: QueryTerm[]): number {
  const hasVenue = terms.some(({ spellings }) =>
    spellings.some(({ key }) => OTHER_VENUES.includes(key)),
  );
  if (hasVenue && terms.length === 1) return SCORES.onlyTopic;
  if (hasVenue || VENUE_ENDING.test(terms.map(({ word }) => word).join("")))
    return SCORES.suggestion;
  return LOCATION_QUESTION.test(queryKey) ? SCORES.weak : 0;
}

/** Scores the link to the trade board by wording alone, for a query that no other target claims. */
function getUnlistedTradeScore(queryKey: string): number {
  if (EXCLUSIONS.trade.test(queryKey)) return 0;
  if (TRADE_REQUEST.test(queryKey)) return SCORES.strong;
  return /.(?:무료|공짜)로?$/.test(queryKey) ? SCORES.weak : 0;
}

function getMatchType(score: number): RankedMatch["type"] {
  if (score <= SCORES.suggestion) return "partial";
  return score < SCORES.onlyTopic ? "loose" : "exact";
}

/** Returns links that forward `query` to Places, a board or the exchange calculator, if it is meant for one. */
export function findIntentLinks(query: string, terms: QueryTerm[]): RankedMatch[] {
  const queryKey = getSearchKey(query);
  const keysByTerm = terms.map((_, index) => listTermKeys(terms, index));
  const findTerms = (words: string[]): QueryTerm[] =>
    terms.filter((_, index) => keysByTerm[index]?.some((key) => words.includes(key)));
  const mainTerms = terms.filter(({ word }) => !isModifier(word));
  const isAboutJob = findTerms(INTENT_WORDS.job.topics).length > 0;

  function getScore(target: IntentTarget): number {
    if (REQUEST_ENDINGS[target]?.test(queryKey)) return SCORES.request;
    if (EXCLUSIONS[target].test(queryKey) || (target === "places" && isAboutJob)) return 0;
    const { markers, strongTopics, topics, products = [] }: IntentWords = INTENT_WORDS[target];
    // A marker may consist of stop words, which are not among `terms`: 파는 곳.
    const endsWithMarker = markers.some((marker) => queryKey.endsWith(marker));
    if (endsWithMarker || findTerms(markers).length > 0) return SCORES.strong;
    const strongTerm = findTerms(strongTopics).at(-1);
    // 배달용기 is a kind of container.
    if (strongTerm)
      return strongTerm === mainTerms.at(-1) || query.includes(" ")
        ? SCORES.strong
        : SCORES.lastTopic;
    const productTerms = findTerms(products);
    // A compound, such as 고춧가루, is several terms.
    const isOnlyProduct = mainTerms.every((term) => productTerms.includes(term));
    const topicTerms = findTerms(isOnlyProduct ? [...topics, ...products] : topics);
    if (topicTerms.length === 0) {
      if (productTerms.some((term) => term === mainTerms.at(-1))) return SCORES.weak;
      return target === "places" ? getUnlistedPlaceScore(queryKey, terms) : 0;
    }
    if (terms.length === 1 || productTerms.length === terms.length) return SCORES.onlyTopic;
    if (TOPIC_REQUESTS[target]?.test(queryKey)) return SCORES.request;
    // 호텔 청소 알바 is a kind of job, and 알바 휴게시간 a question about one.
    const isLast = topicTerms.at(-1) === mainTerms.at(-1) && !PERMISSION_QUESTION.test(queryKey);
    if (isLast) return SCORES.lastTopic;
    if (terms.length > MAX_TOPIC_TERM_COUNT) return 0;
    return target === "places" ? SCORES.leadingTopic : SCORES.weak;
  }

  const markerTerms = findTerms(UNFORWARDED_WORDS);
  const forwardedTerms = terms.filter(
    (term, index) => !markerTerms.includes(term) && !(index > 0 && REQUEST_WORD.test(term.word)),
  );
  const forwardedQuery = joinTerms(query, forwardedTerms);
  const scores = new Map(TARGETS.map((target) => [target, getScore(target)]));
  if (TARGETS.every((target) => target === "trade" || scores.get(target) === 0))
    scores.set("trade", Math.max(scores.get("trade") ?? 0, getUnlistedTradeScore(queryKey)));
  const matches = [...scores].flatMap(([target, score]): RankedMatch[] => {
    if (score === 0) return [];
    return [{ item: createTargetItem(target, forwardedQuery), type: getMatchType(score), score }];
  });
  if (ADVICE_REQUEST.test(queryKey)) {
    const item = createTargetItem("qa", getTopicQuery(query));
    matches.push({ item, type: "partial", score: SCORES.suggestion });
  }
  if (MONEY_AMOUNT.test(queryKey)) {
    const item = createLinkItem("shortcut", SHORTCUTS.exchange.href, SHORTCUTS.exchange);
    matches.push({ item, type: "exact", score: SCORES.strong });
  }
  return matches;
}
