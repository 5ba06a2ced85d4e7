import { BOARD_ICONS, BOARD_LABELS } from "@/constants/boards";
import { SHORTCUTS } from "@/constants/shortcuts";
import { listEquivalentKeys } from "@/content/glossary/equivalents";
import { listPhraseKeys, type QueryTerm } from "@/content/glossary/exactTerms";
import {
  INTENT_WORDS,
  type IntentTarget,
  type IntentWords,
  splitWords,
} from "@/content/glossary/intentWords";
import { isModifier } from "@/content/glossary/minorWords";
import { getSearchKey } from "@/contract/matching";

import { type BundledItem, createLinkItem, type LinkContent } from "./bundledItem";
import type { RankedMatch } from "./rankedSearch";

/** A whole keyword of a page scores 0.9, and a whole learning word 0.6. */
const SCORES = {
  request: 0.86,
  strong: 0.85,
  onlyTopic: 0.82,
  lastTopic: 0.65,
  leadingTopic: 0.55,
  suggestion: 0.64,
  weak: 0.3,
};
/** In a longer query, a leading topic is more likely part of a question: 알바 그만둘 때 월급. */
const MAX_TOPIC_TERM_COUNT = 2;
/** Excludes synonyms, and includes base forms and other spellings of the same sound. */
const MIN_SPELLING_SIMILARITY = 0.75;
const MONEY_AMOUNT = /^[\d.십백천만]+(엔|円|원)/;
/** Endings that ask for a target whatever precedes them. A search key has no spaces. */
const REQUEST_ENDINGS: Partial<Record<IntentTarget, RegExp>> = {
  places:
    /.(?:어디(?:서|에서?)?(?:[사살삼팔파팜]|구[매입해]).{0,2}|(?:싼|사는)[곳데]|어디가싸|가게|매장|전문점|[샵숍])$/,
  meetup:
    /(?:(?<!가져)[하가으치]실분|[할갈을볼놀칠]사람|같이[밥술]?[가해하먹].{1,2})(?:구함|구해요|모집)?$/,
  job: /(?:알바|직원|스태프)생?(?:구함|구해요|구합니다|모집|자리|공고|찾.{1,3})$|(?:식당|마트)알바$/,
};
/** 밥솥 구함. It applies only to a query that no other target claims. */
const TRADE_ENDING =
  /.(?<!룸메|메이트|집|방|원룸)(?:구함|구해요|구합니다|가져가실분|가져가세요|(?<!부탁|감사|축하)드려요|팔기)$/;
const LOCATION_QUESTION =
  /^(?:근처|주변|가까운).|.(?:근처|어디서?|구[매입]|싸게|수선|추천|는[곳데])$/;
/** These ask for something other than a place: 라멘 주문, 배달 알바, 안경 버리기. */
const NON_PLACE_REQUEST = /주문|시키는|시킬|재배달|버[리려릴]|(?:일본어로?|뜻|알바|바이[트토])$/;
/** The endings of kinds of venue and of dishes: 어학원, 캡슐호텔, 몬자야키. */
const VENUE_ENDING =
  /(?:학원|.교실|레슨|(?:어|전문)학교|[권도]도장|[핑키프구차습]장|[화육서]관|[문리과]점|[유선리]소|조리원|공방|호텔|숙소|료칸|민박|하우스|클럽|[샵숍]|야[키끼]|구이|볶음|전골|국수|나베|커피|요리|마사지|[술밥]집)$/;
/** Asks for an opinion or an experience, which only neighbours have. */
const ADVICE_REQUEST =
  /살기좋|살만한|어디살|어느(?:동네|지역|구)|(?:동네|지역)추천|좋은동네|숙소(?:위치|어디)|치안|학군|평판|경험담|조언|고민|(?:어디|뭐|어떤게|어느게)가?(?:좋|나아|나은|낫|괜찮)|(?:보신|아시는|계신|다니시는)분/;
const TARGETS = Object.keys(INTENT_WORDS) as IntentTarget[];
const UNFORWARDED_WORDS = [
  ...TARGETS.flatMap((target) => INTENT_WORDS[target].markers),
  ...splitWords("구함 구해요 구합니다 드려요 팔기 가게 매장 전문점 같이 같이할 하실분 가실분 사람"),
];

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

/** Returns the search keys of `terms[index]`, of its other spellings and of each phrase around it. */
function listTermKeys(terms: QueryTerm[], index: number): string[] {
  const words = terms.map(({ word }) => word);
  const spellingKeys = (terms[index]?.spellings ?? [])
    .filter(({ similarity }) => similarity >= MIN_SPELLING_SIMILARITY)
    .map(({ key }) => key);
  const phraseKeys = listPhraseKeys(words, index);
  return [...spellingKeys, ...phraseKeys, ...phraseKeys.flatMap(listEquivalentKeys)];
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

/** Scores the link to Places by wording alone, for a query without any of its listed words. */
function getUnlistedPlaceScore(queryKey: string, terms: QueryTerm[]): number {
  if (VENUE_ENDING.test(terms.map(({ word }) => word).join(""))) return SCORES.suggestion;
  return LOCATION_QUESTION.test(queryKey) ? SCORES.weak : 0;
}

function getMatchType(score: number): RankedMatch["type"] {
  if (score === SCORES.suggestion) return "partial";
  return score < SCORES.onlyTopic ? "loose" : "exact";
}

/** Returns links that forward `query` to Places, a board or the exchange calculator, if it is meant for one. */
export function findIntentLinks(query: string, terms: QueryTerm[]): RankedMatch[] {
  const queryKey = getSearchKey(query);
  const keysByTerm = terms.map((_, index) => listTermKeys(terms, index));
  const findTerms = (words: string[]): QueryTerm[] =>
    terms.filter((_, index) => keysByTerm[index]?.some((key) => words.includes(key)));
  const mainTerms = terms.filter(({ word }) => !isModifier(word));

  function getScore(target: IntentTarget): number {
    if (REQUEST_ENDINGS[target]?.test(queryKey)) return SCORES.request;
    if (target === "places" && NON_PLACE_REQUEST.test(queryKey)) return 0;
    const { markers, strongTopics, topics, products = [] }: IntentWords = INTENT_WORDS[target];
    // A marker may consist of stop words, which are not among `terms`: 파는 곳.
    const endsWithMarker = markers.some((marker) => queryKey.endsWith(marker));
    if (endsWithMarker || findTerms([...markers, ...strongTopics]).length > 0) return SCORES.strong;
    const topicTerms = findTerms(mainTerms.length === 1 ? [...topics, ...products] : topics);
    if (topicTerms.length === 0)
      return target === "places" ? getUnlistedPlaceScore(queryKey, terms) : 0;
    if (terms.length === 1) return SCORES.onlyTopic;
    // 호텔 청소 알바 is a kind of job, and 알바 휴게시간 a question about one.
    if (topicTerms.at(-1) === mainTerms.at(-1)) return SCORES.lastTopic;
    if (terms.length > MAX_TOPIC_TERM_COUNT) return 0;
    return target === "places" ? SCORES.leadingTopic : SCORES.weak;
  }

  const markerTerms = findTerms(UNFORWARDED_WORDS);
  const forwardedQuery = joinTerms(
    query,
    terms.filter((term) => !markerTerms.includes(term)),
  );
  const matches = TARGETS.flatMap((target): RankedMatch[] => {
    const score = getScore(target);
    if (score === 0) return [];
    return [{ item: createTargetItem(target, forwardedQuery), type: getMatchType(score), score }];
  });
  if (matches.length === 0 && TRADE_ENDING.test(queryKey)) {
    const item = createTargetItem("trade", forwardedQuery);
    matches.push({ item, type: "exact", score: SCORES.strong });
  }
  if (ADVICE_REQUEST.test(queryKey)) {
    const item = createTargetItem("qa", forwardedQuery);
    matches.push({ item, type: "partial", score: SCORES.suggestion });
  }
  if (MONEY_AMOUNT.test(queryKey)) {
    const item = createLinkItem("shortcut", SHORTCUTS.exchange.href, SHORTCUTS.exchange);
    matches.push({ item, type: "exact", score: SCORES.strong });
  }
  return matches;
}
