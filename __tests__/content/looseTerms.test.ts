import { getLooseTerms } from "@/content/glossary/looseTerms";

const listKeys = (term) => term.spellings.map(({ key }) => key);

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
