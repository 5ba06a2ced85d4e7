import { listNearSpellings, searchBundledContent } from "@/services/search/bundledSearch";
import { listHrefs } from "@/test-utils/homeSearch";

test("a word whose last syllable is still being composed is listed", () => {
  expect(listHrefs("냉장ㄱ")).toContain("/word/1");
});

test("a casual ending is read as the polite one", () => {
  expect(listHrefs("얼마에여")[0]).toBe("/show/sentence_082");
});

test("a typo that splits into known words gives the results of its correction", () => {
  expect(listHrefs("어린이짐")[0]).toBe("/guides/childcare");
});

test.each([
  ["110볼트", "110 볼트"],
  ["리무진시간표", "리무진 시간표"],
])("%s has the near spelling %s", (query, expected) => {
  expect(listNearSpellings(query)).toContain(expected);
});

test("a distant key with another sound is not a near spelling", () => {
  expect(listNearSpellings("비행기")).not.toContain("보행기");
});

test("a mistyped word has its near spelling", () => {
  expect(listNearSpellings("냉장거 버리기")).toContain("냉장고 버리기");
});

test("the results of a near spelling are not presented as complete matches", () => {
  expect(searchBundledContent("형굉등")[0]).toMatchObject({ kind: "waste", isPartial: true });
});

test.each([
  ["오네가이시마스", "/show/phrase_003"],
  ["오츠카레 사마데스", "/show/phrase_002"],
])("the Japanese of %s is found by its sound", (query, expected) => {
  expect(listHrefs(query)).toContain(expected);
});
