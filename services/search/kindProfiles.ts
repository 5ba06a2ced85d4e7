import type { BundledKind } from "@/constants/searchGroups";

interface KindProfile {
  /** Multiplies each score, so that help outranks vocabulary. */
  weight: number;
  /** Space-separated words that a query may add to the name of any item of the kind. */
  context: string;
}

const PROCEDURE =
  "절차 신청 서류 준비 조건 비용 기간 기한 시기 받기 받는 사용 이용 처음 외국인 주의 쓰는 작성 내는";
const VISIT = "위치 주소 지도 가기 길 찾기";
const OPENING_HOURS = "시간 영업시간 운영 업무 휴무 휴일 주말 오늘 쉬는 날 점심시간";
const PHONE = "전화 전화번호 번호 연락처 문의 예약";
const SPEECH = "일본어 일본말 뜻 의미 발음 읽기 읽는 번역 표현 말 말하기 쓰는";

export const KIND_PROFILES: Record<BundledKind, KindProfile> = {
  shortcut: { weight: 1, context: "보기 확인 목록 찾기 검색 지금" },
  guide: { weight: 1, context: PROCEDURE },
  publicPlace: { weight: 1, context: `${VISIT} ${OPENING_HOURS} ${PHONE}` },
  sight: { weight: 1, context: `${VISIT} 명소 관광 볼거리 소요` },
  festival: { weight: 0.9, context: "축제 행사 날짜 기간 시기 일정 명소 구경" },
  contact: { weight: 0.85, context: PHONE },
  step: { weight: 0.9, context: PROCEDURE },
  station: { weight: 0.85, context: `${VISIT} 역 지하철 노선 환승 출구` },
  itinerary: { weight: 0.8, context: "코스 일정 루트 동선 산책 하루" },
  waste: { weight: 0.74, context: "버리기 버리는 버려 처리 분리배출 수거 쓰레기 날 요일 捨て方" },
  situation: { weight: 0.8, context: `${SPEECH} 회화 문장 대화 용어` },
  sentence: { weight: 0.7, context: SPEECH },
  word: { weight: 0.6, context: `${SPEECH} 단어 한자` },
};

const SPEECH_REQUEST = /.(일본어로?|회화|표현|문장|용어|멘트|[는할] ?말|말하기|말하는 ?법)$|뭐라고/;

const SHOPPING_REQUEST =
  /.(추천|가격|사용법|쓰는 ?법|대여|렌탈|구[매입]|설치|리스트|마트|어디|곳|싸게|수선|수리|충전)[?!.]*$/;

/** The wording of a query can show which kind it asks for. A kind's first matching rule applies. */
const WORDING_RULES: { kind: BundledKind; pattern: RegExp; weight: number }[] = [
  { kind: "station", pattern: /..[역駅]$/, weight: 1.2 },
  // 주말 치과 asks which clinic is open, and 주말 is a context word of every one.
  { kind: "publicPlace", pattern: /^(주말|공?휴일|연휴|오늘)/, weight: 0.65 },
  {
    kind: "sentence",
    pattern: /^(이거|이건|저거) |(주세요|주실래요|주시겠어요|달라고)[?!.]*$/,
    weight: 1.2,
  },
  { kind: "sentence", pattern: /((?<!필)요|니다|니까)[?!.]*$/, weight: 1.15 },
  { kind: "situation", pattern: SPEECH_REQUEST, weight: 1.05 },
  { kind: "sentence", pattern: SPEECH_REQUEST, weight: 0.8 },
  { kind: "guide", pattern: SPEECH_REQUEST, weight: 0.7 },
  { kind: "step", pattern: SPEECH_REQUEST, weight: 0.6 },
  { kind: "waste", pattern: /버[리려릴림]|쓰레기(?!통)|폐|처분|수거|분리/, weight: 0.8 },
  { kind: "waste", pattern: SHOPPING_REQUEST, weight: 0.3 },
  { kind: "word", pattern: SHOPPING_REQUEST, weight: 0.3 },
  { kind: "waste", pattern: /\S \S|^[^가-힣]+$/, weight: 0.5 },
  // 영수증 일본어로 asks for the word, not for a sentence that has it.
  { kind: "word", pattern: /^\S+[^요] ?(일본어로|뜻)$/, weight: 0.8 },
  // 봉투 주세요 is better answered by its word than by 봉투는 필요 없어요.
  { kind: "word", pattern: /주세요[?!.]*$/, weight: 0.85 },
  // A word's card does not tell what to do, where or when.
  {
    kind: "word",
    pattern: /^(?!.*(일본어|뜻|읽|발음)).*(때$|[하나되]면|어떡|방법|어디|언제)/,
    weight: 0.3,
  },
];

/** It follows the phrase whose ending counts: 봉투 필요 없어요 일본어로. */
const TRANSLATION_REQUEST = / ?(일본어|일본말|일어)로?( 뭐.*| 어떻게.*)?$/;

/** These kinds only name a thing, so they rank last in a query that states a need. */
const WEIGHTS_WITH_NEED = { waste: 0.3, word: 0.3 };

export function isContextWord(kind: BundledKind, word: string): boolean {
  return ` ${KIND_PROFILES[kind].context} `.includes(` ${word} `);
}

export function removeTranslationRequest(query: string): string {
  return query.replace(TRANSLATION_REQUEST, "");
}

export function getKindWeights(query: string, hasNeed: boolean): Record<BundledKind, number> {
  const phrase = removeTranslationRequest(query);
  const rules = WORDING_RULES.filter(({ pattern }) => pattern.test(phrase) || pattern.test(query));
  const entries = Object.entries(KIND_PROFILES).map(([kind, profile]) => [
    kind,
    (rules.find((rule) => rule.kind === kind) ?? profile).weight,
  ]);
  return { ...Object.fromEntries(entries), ...(hasNeed && WEIGHTS_WITH_NEED) };
}
