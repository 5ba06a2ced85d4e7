import type { Spelling } from "@/content/glossary/spellings";
import { toKeyText, WORD_BREAK } from "@/contract/matching";

import type { FieldIndex, IndexedField } from "./fieldIndex";

const POSITION_SCORES = { whole: 1, word: 0.8, wordStart: 0.64, midWord: 0.5 };
/** The share of a score that depends on how much of the field the match covers. */
const COVERAGE_SHARE = 0.05;
/** Japanese has no spaces, so a key this long is taken to start a word: "onegaisimasu". */
const MIN_UNSPACED_WORD_LENGTH = 10;
const WORD_BREAKS = new RegExp(WORD_BREAK, "gu");

/** Scores from 0 to 1, by item index. An item without a match has no entry. */
export type Scores = Map<number, number>;

interface Matcher {
  spelling: Spelling;
  /** The key after a space. */
  wordStart: string;
  /** The key between spaces. */
  wholeWord: string;
  /** Compiled when a field first needs it. */
  regExp: RegExp | undefined;
}

function getWords(field: IndexedField): string {
  return (field.words ??= ` ${toKeyText(field.text.replace(WORD_BREAKS, " "))} `);
}

/** Returns 1 for a match of `matchLength` characters that is the whole field. */
function getCoverageScore(field: IndexedField, matchLength: number): number {
  return 1 - COVERAGE_SHARE * (1 - matchLength / field.key.length);
}

function getPositionScore(
  field: IndexedField,
  { spelling: { key }, wordStart, wholeWord }: Matcher,
): number {
  // The completion of a word's first syllable has no key.
  if (key === "") return POSITION_SCORES.wordStart;
  if (key.length === field.key.length) return POSITION_SCORES.whole;
  const words = getWords(field);
  if (words.includes(wordStart))
    return words.includes(wholeWord) ? POSITION_SCORES.word : POSITION_SCORES.wordStart;
  // A match that crosses a space is not in `words`, and always starts a word.
  const isMidWord = words.includes(key) && key.length < MIN_UNSPACED_WORD_LENGTH;
  return isMidWord ? POSITION_SCORES.midWord : POSITION_SCORES.wordStart;
}

/** The key of `field` must contain that of the spelling. */
function hasSpelling(field: IndexedField, matcher: Matcher): boolean {
  const { key, pattern, literalPosition, isWholeWord } = matcher.spelling;
  if (literalPosition === "anywhere" && key.length === 1) return true;
  if (literalPosition && field.text.includes(key))
    return literalPosition === "anywhere" || getWords(field).includes(matcher.wordStart);
  // A whole syllable's pattern has no astral characters, and runs faster without Unicode mode.
  matcher.regExp ??= new RegExp(pattern, isWholeWord ? "" : "u");
  return matcher.regExp.test(field.text);
}

/** Raises each item's entry in `scores` to its best match of `spelling`. It skips items outside `candidates`. */
export function addSpellingScores(
  scores: Scores,
  index: FieldIndex,
  spelling: Spelling,
  candidates?: Scores,
): void {
  const { key, similarity } = spelling;
  const matcher: Matcher = {
    spelling,
    wordStart: ` ${key}`,
    wholeWord: ` ${key} `,
    regExp: undefined,
  };
  const matchLength = Math.max(key.length, 1);
  for (const field of index.findFields(spelling, candidates)) {
    const { itemIndex, weight } = field;
    const bestScore = scores.get(itemIndex) ?? 0;
    if (weight * similarity < bestScore || !hasSpelling(field, matcher)) continue;
    const matchScore = getPositionScore(field, matcher) * getCoverageScore(field, matchLength);
    const score = weight * matchScore * similarity;
    if (score >= bestScore) scores.set(itemIndex, score);
  }
}
