import { assert, constantFrom, property, string } from "fast-check";

import { foldText } from "@/contract/matching";
import { getKeyGrams, getTextGrams } from "@/server/services/search/grams";
import { keyMatcher } from "@/test-utils/keyMatcher";

function isCandidate(folded, key) {
  const textGrams = getTextGrams(folded);
  return getKeyGrams(key).every((gram) => textGrams.includes(gram));
}

test("every text that matches a key is a candidate for it", () => {
  const characters = ["비", "자", ".", "😀"];
  const field = string({ unit: constantFrom(...characters, " "), maxLength: 10 });
  const key = string({ unit: constantFrom(...characters), minLength: 1, maxLength: 4 });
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
