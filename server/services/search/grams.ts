import { toKeyText, WORD_BREAK } from "@/contract/matching";

const FNV_OFFSET = 0x811c9dc5;
const FNV_PRIME = 0x01000193;
const SPACE_AFTER_WORD_START = new RegExp(`(?<=(?:^|${WORD_BREAK}).・?) `, "gu");
/** Captures two characters of a key at each word start. A dot and a space may separate them. */
const WORD_START = new RegExp(`(?<=^|${WORD_BREAK})(?=(.{2,4}))`, "gu");

/** Returns a positive int4. */
function hashCharacters(characters: Iterable<string>): number {
  let hash = FNV_OFFSET;
  for (const character of characters) {
    hash = Math.imul(hash ^ (character.codePointAt(0) ?? 0), FNV_PRIME);
  }
  return hash >>> 1;
}

/** Hashes each `size`-gram of `text`. A collision only costs a recheck. */
function hashGrams(text: string, size: number): number[] {
  const characters = [...text];
  return characters
    .slice(size - 1)
    .map((_, start) => hashCharacters(characters.slice(start, start + size)));
}

/** The prefix keeps a short `soundKey` apart from the n-grams of text. */
export function getSoundGram(soundKey: string): number {
  return hashCharacters(`sound:${soundKey}`);
}

/** The gram of a text in which a word starts with the first two characters of `key`. */
function getWordStartGram(key: string): number {
  return hashCharacters([" ", ...key].slice(0, 3));
}

/**
 * The unigrams and trigrams of each field of `folded`, spaces left out, its word starts, and the
 * bigrams with which a match can begin: 준비 자료 has no bigram 비자, so it is no candidate for that key.
 */
export function getTextGrams(folded: string): number[] {
  const fields = toKeyText(folded).replaceAll(" ", "").split("\n");
  const bigramSpans = toKeyText(folded.replace(SPACE_AFTER_WORD_START, "")).split(/[ \n]/);
  const wordStarts = [...folded.matchAll(WORD_START)].map(([, start = ""]) => toKeyText(start));
  const grams = [
    ...fields.flatMap((field) => hashGrams(field, 1)),
    ...bigramSpans.flatMap((span) => hashGrams(span, 2)),
    ...fields.flatMap((field) => hashGrams(field, 3)),
    ...wordStarts.map((start) => getWordStartGram(start.replaceAll(" ", ""))),
  ];
  return [...new Set(grams)];
}

/** Grams that `getTextGrams` returns for every text that matches the search key `key`. */
export function getKeyGrams(key: string): number[] {
  const [firstBigram] = hashGrams(key, 2);
  if (firstBigram === undefined) return hashGrams(key, 1);
  return [...new Set([firstBigram, ...hashGrams(key, 3)])];
}

/**
 * Every text that matches `key` has a gram of each set, since a match either starts a word or has no
 * space. 있어요 한번 has the trigram of the key 어요한, but neither the word start 어요 nor the bigram 요한.
 */
export function getSpacingGramSets(key: string): number[][] {
  const wordStartGram = getWordStartGram(key);
  const [, ...laterBigrams] = hashGrams(key, 2);
  return laterBigrams.map((bigram) => [wordStartGram, bigram]);
}
