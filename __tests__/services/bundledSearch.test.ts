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
