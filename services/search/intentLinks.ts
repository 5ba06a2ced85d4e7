import { BOARD_ICONS, BOARD_LABELS } from "@/constants/boards";
import { SHORTCUTS } from "@/constants/shortcuts";
import type { QueryTerm } from "@/content/glossary/exactTerms";
import {
  INTENT_TARGETS,
  INTENT_WORDS,
  type IntentTarget,
  REQUEST_WORDS,
} from "@/content/glossary/intentWords";

import { type BundledItem, createLinkItem, type LinkContent } from "./bundledItem";
import { ADVICE_REQUEST, MONEY_AMOUNT } from "./intentPatterns";
import { getTargetScores, type IntentQuery, LINK_SCORES, parseIntentQuery } from "./intentScores";
import { getTopicQuery } from "./questionSearch";
import type { RankedMatch } from "./rankedSearch";

const UNFORWARDED_WORDS = [
  ...INTENT_TARGETS.flatMap((target) => INTENT_WORDS[target].markers),
  ...REQUEST_WORDS,
];
/** After another word, these only phrase the request: 라멘집, 책상 구해봅니다. */
const TRAILING_REQUEST_WORD = /^(?:집$|구해|얻|물려|받아|싶)/;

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

/** Returns what the target searches for. It keeps the spacing of `query`, so that 스테이크 stays whole. */
function getForwardedQuery(query: string, { terms, findTerms }: IntentQuery): string {
  const unforwardedTerms = findTerms(UNFORWARDED_WORDS);
  const words = terms
    .filter(({ word }, index) => index === 0 || !TRAILING_REQUEST_WORD.test(word))
    .filter((term) => !unforwardedTerms.includes(term))
    .map(({ word }) => word);
  return words
    .map((word, index) =>
      index === 0 || query.includes(words[index - 1] + word) ? word : ` ${word}`,
    )
    .join("");
}

function createMatch(item: BundledItem, score: number): RankedMatch {
  if (score <= LINK_SCORES.suggestion) return { item, score, type: "partial" };
  return { item, score, type: score < LINK_SCORES.onlyTopic ? "loose" : "exact" };
}

/** Returns links that forward `query` to Places, a board or the exchange calculator, if it is meant for one. */
export function findIntentLinks(query: string, terms: QueryTerm[]): RankedMatch[] {
  const intentQuery = parseIntentQuery(query, terms);
  const matches: RankedMatch[] = [];
  if (ADVICE_REQUEST.test(intentQuery.key))
    matches.push(createMatch(createTargetItem("qa", getTopicQuery(query)), LINK_SCORES.suggestion));
  if (MONEY_AMOUNT.test(intentQuery.key)) {
    const item = createLinkItem("shortcut", SHORTCUTS.exchange.href, SHORTCUTS.exchange);
    matches.push(createMatch(item, LINK_SCORES.strong));
  }
  const scores = getTargetScores(intentQuery);
  const forwardedQuery = getForwardedQuery(query, intentQuery);
  const targetMatches = INTENT_TARGETS.filter((target) => scores[target] > 0).map((target) =>
    createMatch(createTargetItem(target, forwardedQuery), scores[target]),
  );
  return [...targetMatches, ...matches];
}
