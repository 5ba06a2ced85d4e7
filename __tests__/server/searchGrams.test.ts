import { assert, constantFrom, property, string } from "fast-check";

import { foldText } from "@/contract/matching";
import { getKeyGrams, getSpacingGramSets, getTextGrams } from "@/server/services/search/grams";
import { keyMatcher } from "@/test-utils/keyMatcher";

function isCandidate(folded, key) {
  const textGrams = getTextGrams(folded);
  const isInText = (gram) => textGrams.includes(gram);
  return (
    getKeyGrams(key).every(isInText) &&
    getSpacingGramSets(key).every((grams) => grams.some(isInText))
  );
}

test.each([
  ["비자.😀 ", "비자.😀"],
  ["あアい・ ", "あい"],
])("every text of %j that matches a key is a candidate for it", (textCharacters, keyCharacters) => {
  const field = string({ unit: constantFrom(...textCharacters), maxLength: 10 });
  const key = string({ unit: constantFrom(...keyCharacters), minLength: 1, maxLength: 4 });
  const hasNoFalseNegative = property(field, field, key, (title, body, key) => {
    const folded = foldText(title, body);
    return !keyMatcher(key)(folded) || isCandidate(folded, key);
  });
  assert(hasNoFalseNegative, { seed: 1, numRuns: 5000 });
});

test("a text is no candidate for a key that begins at the last character of a longer word", () => {
  expect(isCandidate("준비 자료", "비자")).toBe(false);
  expect(isCandidate("준비 자료", "비자료")).toBe(false);
});

test("a text is no candidate for a key that crosses a space from the middle of a word", () => {
  expect(isCandidate("있어요. 한번", "요.한")).toBe(false);
  expect(isCandidate("감사합니다 여러분", "합니다여러")).toBe(false);
});
