import { WORDS } from "@/content/learning/words";
import { hangulOf } from "@/services/learn/hangul";
import { searchBundledContent } from "@/services/search/bundledSearch";

function findBestMatch(query, kind) {
  return searchBundledContent(query).find((group) => group.kind === kind)?.results[0].item;
}

test.each([
  ["응급", "shortcut", { href: "/emergency" }],
  ["119", "shortcut", { href: "/emergency" }],
  ["귀국", "shortcut", { href: "/leaving" }],
  ["냉장고", "waste", { name_ko: expect.stringContaining("냉장고") }],
  ["냉장고", "word", { ja: "冷蔵庫" }],
  ["구급차", "sentence", { ja: expect.stringContaining("救急") }],
  ["전입신고", "step", { title: expect.stringContaining("전입신고") }],
  ["十日戎", "festival", { id: "toka-ebisu" }],
  ["도톤보리", "itinerary", { id: "dotonbori" }],
])("%s finds its %s", (query, kind, expected) => {
  expect(findBestMatch(query, kind)).toMatchObject(expected);
});

test("a Japanese term finds Korean-only content through the glossary", () => {
  expect(findBestMatch("難波", "itinerary")).toMatchObject({ id: "dotonbori" });
});

test("the group with the best match comes first", () => {
  expect(searchBundledContent("도카 에비스")[0].kind).toBe("festival");
});

test.each(["", "zzzzzz"])("the query %j returns no group", (query) => {
  expect(searchBundledContent(query)).toEqual([]);
});

test.each([
  ["냉장고 버리는 법", "waste", { name_ko: expect.stringContaining("냉장고") }],
  ["폐건전지", "waste", { reading: "かんでんち" }],
  ["화장실 어디예요", "sentence", { ja: expect.stringContaining("トイレ") }],
  ["열나요", "sentence", { ja: expect.stringContaining("熱") }],
  ["핸드폰 개통", "step", { title: "휴대폰 개통" }],
  ["통장 개설", "step", { title: "은행 계좌 만들기" }],
  ["야칭", "word", { ja: "家賃" }],
  ["clrhk", "word", { ko: "치과" }],
])("the everyday query %s finds its %s", (query, kind, expected) => {
  expect(findBestMatch(query, kind)).toMatchObject(expected);
});

test("every word is found by its printed Hangul reading", () => {
  const missedWords = WORDS.filter((word) => {
    const results = searchBundledContent(hangulOf(word.spoken)).flatMap((group) => group.results);
    return !results.some(({ item }) => item === word);
  });
  expect(missedWords.map(({ spoken }) => hangulOf(spoken))).toEqual([]);
});
