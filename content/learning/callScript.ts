/** A label and its spoken form. */
export type NumberReading = readonly [label: string, spoken: string];

export interface CallScriptStep {
  /** What the dispatcher asks, in Korean. */
  cue: string;
  /** Ids in HELP_CARDS. The caller reads those that apply. */
  cardIds: readonly number[];
  note?: string;
  numbers?: readonly NumberReading[];
  showsAddress?: boolean;
}

// prettier-ignore
const AGES: NumberReading[] = [
  ["아기", "アカチャン"], ["1살", "イッサイ"], ["3살", "サンサイ"], ["5살", "ゴサイ"],
  ["10살", "ジュッサイ"], ["15살", "ジューゴサイ"], ["20대", "ニジューダイ"], ["30대", "サンジューダイ"],
  ["40대", "ヨンジューダイ"], ["50대", "ゴジューダイ"], ["60대", "ロクジューダイ"],
  ["70대", "ナナジューダイ"], ["80대", "ハチジューダイ"], ["90대", "キュージューダイ"],
];

// prettier-ignore
const DIGITS: NumberReading[] = [
  ["0", "ゼロ"], ["1", "イチ"], ["2", "ニ"], ["3", "サン"], ["4", "ヨン"],
  ["5", "ゴ"], ["6", "ロク"], ["7", "ナナ"], ["8", "ハチ"], ["9", "キュー"],
];

/** A call to 119, in the order in which the dispatcher asks. */
export const CALL_SCRIPT: readonly CallScriptStep[] = [
  { cue: "화재인지 구급인지 물어요", cardIds: [1, 2] },
  {
    cue: "일본어로 말하기 어렵다면",
    cardIds: [3],
    note: "통역을 연결하는 동안 조용해도 끊지 말고 기다려 주세요.",
  },
  {
    cue: "어디인지 물어요",
    cardIds: [4, 36],
    note: "주소를 모르면 근처 건물이나 음료 자판기에 붙은 주소 표시를 찾아보세요.",
    showsAddress: true,
  },
  { cue: "누가 아픈지 물어요", cardIds: [5, 38, 37, 6] },
  { cue: "의식(이시키)이 있는지 물어요", cardIds: [39, 40, 42] },
  { cue: "숨(이키, 코큐)을 쉬는지 물어요", cardIds: [41, 7, 42] },
  { cue: "증상을 물어요", cardIds: [14, 15, 16, 17, 18, 19, 43, 44, 28] },
  { cue: "아이가 아프다면", cardIds: [21, 22, 23, 24, 25] },
  {
    cue: "나이(난사이, 넨레)를 물어요",
    cardIds: [45],
    note: "어림잡아도 돼요. 가장 가까운 나이를 읽어 주세요.",
    numbers: AGES,
  },
  {
    cue: "신고한 사람이 누구인지 물어요",
    cardIds: [8],
    note: "전화번호는 한 자리씩 읽어 주세요.",
    numbers: DIGITS,
  },
];
