import { equivalentsOf } from "@/content/glossary/equivalents";
import { NEIGHBOURHOODS, THINGS, TRADES_AND_ERRANDS } from "@/content/glossary/terms";
import { WORDS } from "@/content/learning/words";
import { plainNames, WASTE_ITEMS } from "@/content/waste/items";
import { foldText, matchKey } from "@/contract/matching";
import { keyMatcher } from "@/test-utils/keyMatcher";

const listed = [...THINGS, ...TRADES_AND_ERRANDS, ...NEIGHBOURHOODS].flatMap((entry) =>
  entry.split("="),
);
const borrowed = [
  ...WORDS.map(({ ko }) => ko),
  ...WASTE_ITEMS.flatMap(({ name_ko }) => plainNames(name_ko)),
];
const terms = [
  ...new Set(
    [...listed, ...borrowed]
      .flatMap(equivalentsOf)
      .flatMap((term) => [term, ...equivalentsOf(term)]),
  ),
];
const groupOf = (term) => [term, ...equivalentsOf(term)].sort().join("=");

test.each([
  ["냉장고", ["冷蔵庫"]],
  ["冷凍庫", ["냉동고"]],
  ["치과", ["歯医者", "歯科"]],
  ["난바", ["難波", "なんば"]],
  ["츠루하시", ["쓰루하시", "鶴橋"]],
  ["이쿠노구", ["生野区"]],
  ["ﾍﾟｯﾄﾎﾞﾄﾙ", ["페트병"]],
  [" 전자 렌지".normalize("NFD"), ["전자레인지", "電子レンジ"]],
  ["IPHONE", ["아이폰", "アイフォン"]],
  ["자전거", ["自転車"]],
  ["体温計", ["체온계"]],
])("%s equals %j", (term, equivalents) => {
  expect(equivalentsOf(term)).toEqual(equivalents);
});

test.each([
  "",
  "냉장",
  "소형 냉장고",
  "constructor",
  "本",
  "방",
  "이사",
  "パン",
  "バス",
  "약",
  "イス",
])("%j has no equivalents", (term) => expect(equivalentsOf(term)).toEqual([]));

test("300 groups or more each join Korean and Japanese, and read the same from every term", () => {
  expect(new Set(terms.map(groupOf)).size).toBeGreaterThanOrEqual(300);
  for (const term of [...terms, ...listed]) {
    expect(groupOf(term)).toMatch(/[ぁ-ヶ一-龯].*=.*[가-힣]|[가-힣].*=.*[ぁ-ヶ一-龯]/);
    for (const other of equivalentsOf(term)) expect(groupOf(other)).toBe(groupOf(term));
  }
});

test("every term is as long as an alert keyword may be", () => {
  expect(terms.filter(({ length }) => length < 2 || length > 20)).toEqual([]);
});

test.each([
  "날짜가 정해지면 갈 수도 있어요",
  "친구인데 덴마크에서 신기한 액티비티를 했대요",
  "파스타와 기타 등등",
  "アイスとストラップとスコップ",
  "カイロプラクティックのプレステージ会員",
])("no term is found in the unrelated text %s", (text) => {
  expect(terms.filter((term) => keyMatcher(matchKey(term))(foldText(text)))).toEqual([]);
});
