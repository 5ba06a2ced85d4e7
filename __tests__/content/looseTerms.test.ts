import { getLooseTerms } from "@/content/glossary/looseTerms";

const listKeys = (term) => term.spellings.map(({ key }) => key);
const listWords = (query) => getLooseTerms(query).map(({ word }) => word);

test("a keystroke reuses the term of an unchanged word", () => {
  expect(getLooseTerms("난바 치과")[0]).toBe(getLooseTerms("난바 치고")[0]);
});

test("a cached term does not keep the tags of another search", () => {
  expect(listKeys(getLooseTerms("나눔", { TAGFREE: ["나눔"] })[0])).toContain("TAGFREE");
  expect(listKeys(getLooseTerms("나눔")[0])).not.toContain("TAGFREE");
});

test("a cached term is optional only beside another", () => {
  expect(getLooseTerms("난바 치과")[0].isOptional).toBe(true);
  expect(getLooseTerms("난바")[0].isOptional).toBe(false);
});

test("the cache evicts a term after many other queries", () => {
  const [term] = getLooseTerms("난바");
  for (let index = 0; index < 100; index++) getLooseTerms(`query${index}`);
  expect(getLooseTerms("난바")[0]).not.toBe(term);
});

test.each([
  ["난바 안과", ["난바", "안과"]],
  ["수도 공사", ["수도", "공사"]],
  ["자전거 사고", ["자전거", "사고"]],
  ["포장이사", ["포장", "이사"]],
])("no noun of %s is taken for a stop word", (query, expected) => {
  expect(listWords(query)).toEqual(expected);
});

test.each(["자전거 사고 싶어요", "자전거 사고싶어"])("the wish in %s is ignored", (query) => {
  expect(listWords(query)).toEqual(["자전거"]);
});
