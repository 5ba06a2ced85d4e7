import { WORD_BREAK } from "@/contract/matching";

const FNV_OFFSET = 0x811c9dc5;
const FNV_PRIME = 0x01000193;
const SPACE_AFTER_WORD_START = new RegExp(`(?<=(?:^|${WORD_BREAK}).) `, "gu");

/** Hashes each `size`-gram of `text` to a positive int4. A collision only costs a recheck. */
function hashGrams(text: string, size: number): number[] {
  const characters = [...text];
  return characters.slice(size - 1).map((_, start) => {
    let hash = FNV_OFFSET;
    for (const character of characters.slice(start, start + size)) {
      hash = Math.imul(hash ^ (character.codePointAt(0) ?? 0), FNV_PRIME);
    }
    return hash >>> 1;
  });
}

/**
 * The unigrams and trigrams of each field of `folded`, spaces left out, and the bigrams with which
 * a match can begin: 준비 자료 has no bigram 비자, so it is not a candidate for that key.
 */
export function getTextGrams(folded: string): number[] {
  const fields = folded.replaceAll(" ", "").split("\n");
  const bigramSpans = folded.replace(SPACE_AFTER_WORD_START, "").split(/[ \n]/);
  const grams = [
    ...fields.flatMap((field) => hashGrams(field, 1)),
    ...bigramSpans.flatMap((span) => hashGrams(span, 2)),
    ...fields.flatMap((field) => hashGrams(field, 3)),
  ];
  return [...new Set(grams)];
}

/** Grams that `getTextGrams` returns for every text that matches the match key `key`. */
export function getKeyGrams(key: string): number[] {
  const [firstBigram] = hashGrams(key, 2);
  if (firstBigram === undefined) return hashGrams(key, 1);
  return [...new Set([firstBigram, ...hashGrams(key, 3)])];
}
