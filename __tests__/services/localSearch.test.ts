import fc from "fast-check";

import { foldText } from "@/contract/matching";
import { keyMatcher, listSearchKeys } from "@/test-utils/keyMatcher";
import { createSearchIndex } from "@/services/search/localSearch";
import { EXACT_MATCHES, LOOSE_MATCHES, NON_MATCHES } from "@/test-utils/searchCases";

function createSearch(items, getFields) {
  const index = createSearchIndex(items, getFields);
  return (query) => index.search(query).map(({ item }) => item);
}

const indexNames = (...names) => createSearchIndex(names, (name) => ({ names: [name] }));
const among = (...names) => createSearch(names, (name) => ({ names: [name] }));

test("a whole name ranks before a word, the start of a word and the middle of one", () => {
  expect(among("유리병", "병뚜껑", "화장품 병", "병", "캔")("병")).toEqual([
    "병",
    "화장품 병",
    "병뚜껑",
    "유리병",
  ]);
});

test("names rank before aliases, and long text comes last and only as written", () => {
  const items = [
    { names: ["주민표"], text: ["전입신고 뒤에 받아요"] },
    { names: ["転入届"], aliases: ["전입신고"] },
    { names: ["전입신고"] },
  ];
  const search = createSearch(items, (item) => item);
  expect(search("전입신고")).toEqual([items[2], items[1], items[0]]);
  expect(search("ㅈㅇㅅㄱ")).toEqual([items[2], items[1]]);
  expect(search("받아요 ㅈㅁㅍ")).toEqual([items[0]]);
});

test("a match crosses a space only from the start of a word", () => {
  const search = among("전자 레인지를", "준비 자료");
  expect(search("전자레인지")).toEqual(["전자 레인지를"]);
  expect(search("비자")).toEqual([]);
});

test.each([
  ["れいぞうこ", ["reizouko", "reizoko", "Reizōko", "reizooko", "ＲＥＩＺ"]],
  ["でんしれんじ", ["denshirenji", "densirenzi", "denshi renji", "renji", "densh"]],
  ["なんば", ["namba", "nanba"]],
  ["ソファー", ["sofa", "sofaa", "sofa-"]],
  ["てぃっしゅ", ["tisshu", "tissyu"]],
  ["こんや", ["kon'ya", "konya", "konnya"]],
  ["ふとん", ["futon", "huton"]],
])("%s is found however it is romanized", (reading, queries) => {
  const search = among(reading, "かさ");
  for (const query of queries) expect([query, search(query)]).toEqual([query, [reading]]);
});

test("short romaji and initial consonants count only at the start of a word", () => {
  expect(among("かさ", "やかん")("ka")).toEqual(["かさ"]);
  expect(among("가방", "휴대가방")("ㄱㅂ")).toEqual(["가방"]);
});

test("initial consonants that the keyboard fused are read apart", () => {
  expect(among("박스", "가방")("ㅄ")).toEqual(["박스"]);
});

test.each([
  "ㅈ",
  "전",
  "전ㅈ",
  "전자",
  "전잘",
  "전자레",
  "전자렝",
  "전자레이",
  "전자레인ㅈ",
  "전자 렝",
])("%s, on the way to 전자레인지, finds it", (query) =>
  expect(among("전자레인지", "우산")(query)).toEqual(["전자레인지"]),
);

test("a query with a direct match returns no completions", () => {
  expect(among("가스레인지", "가습기")("가스")).toEqual(["가스레인지"]);
  expect(among("고양이 모래", "축구공")("공")).toEqual(["축구공"]);
});

test.each([
  ["a first syllable", "펱", "페트병"],
  ["a compound vowel", "호", "화분"],
  ["a compound final consonant", "핉", "필통"],
  ["a consonant after a Latin letter", "tㅅ", "T셔츠"],
  ["the second of two words", "모래 공", "고양이 모래"],
])("%s is completed during IME composition", (_, query, expected) => {
  expect(among(expected, "우산")(query)).toEqual([expected]);
});

test("a half-typed syllable is completed in long text", () => {
  const search = createSearch(["정말 감사합니다"], (text) => ({ names: [], text: [text] }));
  expect(search("감ㅅ")).toEqual(["정말 감사합니다"]);
});

test.each(["", " \u200b", ".*", "(", "\\", "-"])("%j finds nothing", (query) => {
  expect(among("우산", "かさ")(query)).toEqual([]);
});

test("text is an exact match only when it has the search key", () => {
  const text = fc.string({
    unit: fc.constantFrom("가", "나", "カ", "か", "冷", "(", " "),
    maxLength: 6,
  });
  fc.assert(
    fc.property(fc.array(text), text, (texts, query) => {
      fc.pre(listSearchKeys(query).length === 1);
      const matches = keyMatcher(...listSearchKeys(query));
      const found = createSearchIndex(texts, (each) => ({ names: [], text: [each] }))
        .search(query)
        .filter(({ type }) => type === "exact")
        .map(({ item }) => item);
      expect(found.sort()).toEqual(texts.filter((each) => matches(foldText(each))).sort());
    }),
    { seed: 1, numRuns: 300 },
  );
});

test("items are read at the first search, and not again", () => {
  const fieldsOf = jest.fn((name) => ({ names: [name] }));
  const search = createSearch(["우산"], fieldsOf);
  expect(fieldsOf).not.toHaveBeenCalled();
  search("우");
  search("우산");
  expect(fieldsOf).toHaveBeenCalledTimes(1);
});

test.each(EXACT_MATCHES)("%s is an exact match of %s", (query, name) => {
  expect(indexNames(name).search(query)).toMatchObject([{ type: "exact" }]);
});

test.each(LOOSE_MATCHES)("%s is a loose match of %s", (query, name) => {
  expect(indexNames(name).search(query)).toMatchObject([{ type: "loose" }]);
});

test.each(NON_MATCHES)("%s does not find %s", (query, name) => {
  expect(indexNames(name).search(query)).toEqual([]);
});

test("an exact match in long text ranks before a loose match of a whole name", () => {
  const items = [{ names: ["까페"] }, { names: ["산책"], text: ["강가의 북카페에 들러요"] }];
  expect(createSearch(items, (item) => item)("카페")).toEqual([items[1], items[0]]);
});

test("three exact matches leave out the loose ones", () => {
  expect(among("까페", "카페 1", "카페 2", "카페 3")("카페")).toEqual([
    "카페 1",
    "카페 2",
    "카페 3",
  ]);
});

test("a partial match names its missing word", () => {
  expect(indexNames("치과").search("난바에서 치과")).toMatchObject([
    { type: "partial", missingWord: "난바" },
  ]);
});

test("a match of every word leaves out the partial ones", () => {
  expect(among("치과", "난바 치과")("난바에서 치과")).toEqual(["난바 치과"]);
});

test("a score does not depend on the other items of the index", () => {
  const [alone] = indexNames("난바 치과").search("치과");
  expect(indexNames("치과", "난바 치과", "치과 예약").search("치과")).toContainEqual(alone);
});

test("weights override the default order of fields", () => {
  const items = [{ names: ["우산"] }, { names: ["傘"], aliases: ["우산"] }];
  const [best] = createSearchIndex(items, (item) => item, { names: 0.5 }).search("우산");
  expect(best.item).toBe(items[1]);
});

test.each([
  ["우산 버리기", ["우산"]],
  ["버리기", []],
])("a context word counts only beside a name: %s", (query, expected) => {
  const search = createSearch(["우산"], (name) => ({ names: [name], context: ["버리기"] }));
  expect(search(query)).toEqual(expected);
});

test("the warm-up steps read every item", () => {
  const getFields = jest.fn((name) => ({ names: [name] }));
  for (const runStep of createSearchIndex(Array(60).fill("우산"), getFields).warmUpSteps) runStep();
  expect(getFields).toHaveBeenCalledTimes(60);
});

test("no query throws", () => {
  const index = indexNames("우산", "かさ", "T셔츠");
  const unit = fc.constantFrom(..."rkTmhlOP힣값왜요는ㄳㅘㅏㄸーッ😀\\[-.? 1");
  const property = fc.property(fc.string({ unit }), (query) => Array.isArray(index.search(query)));
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
