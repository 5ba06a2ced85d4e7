import { getExactTerms } from "@/content/glossary/exactTerms";
import { hasAllTerms } from "@/content/glossary/searchDocument";
import { foldText } from "@/contract/matching";
import { EXACT_MATCHES, NON_MATCHES } from "@/test-utils/searchCases";
import fc from "fast-check";

const isExactMatch = (query, text) => hasAllTerms(foldText(text), getExactTerms(query));

test.each(EXACT_MATCHES)("%s matches %s exactly", (query, text) => {
  expect(isExactMatch(query, text)).toBe(true);
});

test.each(NON_MATCHES)("%s does not match %s", (query, text) => {
  expect(isExactMatch(query, text)).toBe(false);
});

test("every substring that has a letter or digit is an exact match", () => {
  const text = fc.string({ unit: fc.constantFrom(..."가aé10ドーな髙,'’-・ "), maxLength: 5 });
  const property = fc.property(text, text, text, (prefix, query, suffix) => {
    fc.pre(/[\p{L}\d]/u.test(query) && !/(^| )[,'’・-]+( |$)/.test(query));
    return isExactMatch(query, prefix + query + suffix);
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});
