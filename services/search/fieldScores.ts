import type { Spelling } from "@/content/glossary/spellings";
import { toKeyText, WORD_BREAK } from "@/contract/matching";

import type { FieldIndex, IndexedField } from "./fieldIndex";

const POSITION_SCORES = { whole: 1, word: 0.8, wordStart: 0.64, midWord: 0.5 };
/** The share of a score that depends on how much of the field the match covers. */
const COVERAGE_SHARE = 0.05;
const WORD_BREAKS = new RegExp(WORD_BREAK, "gu");

/** Scores from 0 to 1, by item index. An item without a match has no entry. */
export type Scores = Map<number, number>;

function getWords(field: IndexedField): string {
  return (field.words ??= ` ${toKeyText(field.text.replace(WORD_BREAKS, " "))} `);
}

/** Returns 1 for a match of `matchLength` characters that is the whole field. */
function getCoverageScore(field: IndexedField, matchLength: number): number {
  return 1 - COVERAGE_SHARE * (1 - matchLength / field.key.length);
}

/**
 * Raises each item's entry in `scores` to its best match of `spelling` in `index`. It skips items
 * outside `candidates`.
 */
export function addSpellingScores(
  scores: Scores,
  index: FieldIndex,
  { key, pattern, similarity, literalPosition, isWholeWord }: Spelling,
  candidates?: Scores,
): void {
  const fields = index.findFields(key);
  if (fields.length === 0) return;
  const [wordStart, wholeWord] = [` ${key}`, ` ${key} `];
  let regExp: RegExp | undefined;

  function hasSpelling(field: IndexedField): boolean {
    if (literalPosition && field.text.includes(key))
      return literalPosition === "anywhere" || getWords(field).includes(wordStart);
    // A whole syllable's pattern has no astral characters, and runs faster without Unicode mode.
    regExp ??= new RegExp(pattern, isWholeWord ? "" : "u");
    return regExp.test(field.text);
  }

  function getPositionScore(field: IndexedField): number {
    // The completion of a word's first syllable has no key.
    if (key === "") return POSITION_SCORES.wordStart;
    if (key === field.key) return POSITION_SCORES.whole;
    const words = getWords(field);
    if (words.includes(wholeWord)) return POSITION_SCORES.word;
    // A match that crosses a space is not in `words`, and always starts a word.
    const isMidWord = !words.includes(wordStart) && words.includes(key);
    return isMidWord ? POSITION_SCORES.midWord : POSITION_SCORES.wordStart;
  }

  for (const field of fields) {
    const { itemIndex, weight } = field;
    if (candidates && !candidates.has(itemIndex)) continue;
    const bestScore = scores.get(itemIndex) ?? 0;
    if (weight * similarity < bestScore || !hasSpelling(field)) continue;
    const matchScore = getPositionScore(field) * getCoverageScore(field, Math.max(key.length, 1));
    const score = weight * matchScore * similarity;
    if (score >= bestScore) scores.set(itemIndex, score);
  }
}
