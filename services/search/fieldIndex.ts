import type { Spelling } from "@/content/glossary/spellings";
import { toKeyText, WORD_BREAK } from "@/contract/matching";

import { compilePattern } from "./patternCache";

const POSITION_SCORES = { whole: 1, word: 0.8, wordStart: 0.64, midWord: 0.5 };
/** The share of a score that depends on how much of the field the match covers. */
const COVERAGE_SHARE = 0.05;
const MAX_ASCII_CODE = 0x7f;
const WORD_BREAKS = new RegExp(WORD_BREAK, "gu");

interface WeightedText {
  /** Folded. */
  text: string;
  weight: number;
}

interface Field extends WeightedText {
  itemIndex: number;
  /** The search key of `text`. */
  key: string;
  /** The words of `text`, each between spaces. Computed on first use. */
  words?: string;
}

/** Scores from 0 to 1, by item index. An item without a match has no entry. */
export type Scores = Map<number, number>;

export type ItemFilter = (itemIndex: number) => boolean;

export interface FieldIndex {
  /** Indexes the first `itemCount` items, if they are not indexed yet. */
  build(itemCount: number): void;
  /** Raises the entry in `scores` of each candidate item to its best match of `spellings`. */
  addScores(scores: Scores, spellings: Spelling[], isCandidate: ItemFilter): void;
}

function getWords(field: Field): string {
  return (field.words ??= ` ${toKeyText(field.text.replace(WORD_BREAKS, " "))} `);
}

function hasSpelling(field: Field, { key, pattern, literalPosition }: Spelling): boolean {
  if (!field.key.includes(key)) return false;
  if (literalPosition && field.text.includes(key))
    return literalPosition === "anywhere" || getWords(field).includes(` ${key}`);
  return compilePattern(pattern).test(field.text);
}

function getPositionScore(field: Field, key: string): number {
  if (field.key === key) return POSITION_SCORES.whole;
  const words = getWords(field);
  if (words.includes(` ${key} `)) return POSITION_SCORES.word;
  // A match that crosses a space is not in `words`, and always starts a word.
  const isMidWord = words.includes(key) && !words.includes(` ${key}`);
  return isMidWord ? POSITION_SCORES.midWord : POSITION_SCORES.wordStart;
}

function getFieldScore(field: Field, { key, similarity }: Spelling): number {
  if (field.weight === 0) return 0;
  const coverage = Math.max(key.length, 1) / field.key.length;
  const coverageScore = 1 - COVERAGE_SHARE * (1 - coverage);
  return field.weight * similarity * getPositionScore(field, key) * coverageScore;
}

/** Returns a code for each character of `key`, and for each pair of ASCII ones, which are too common alone. */
function listGramCodes(key: string): number[] {
  const codes = [];
  for (let index = 0; index < key.length; index++) {
    const code = key.charCodeAt(index);
    const nextCode = key.charCodeAt(index + 1);
    codes.push(code);
    if (code <= MAX_ASCII_CODE && nextCode <= MAX_ASCII_CODE) codes.push((code << 16) | nextCode);
  }
  return codes;
}

/** An index of the texts of `totalCount` items by n-gram, built on first use or in steps. */
export function createFieldIndex(
  totalCount: number,
  getTexts: (itemIndex: number) => WeightedText[],
): FieldIndex {
  const allFields: Field[] = [];
  const fieldsByGramCode = new Map<number, Field[]>();
  let indexedCount = 0;

  function addField(field: Field): void {
    allFields.push(field);
    for (const code of listGramCodes(field.key)) {
      const fields = fieldsByGramCode.get(code);
      if (!fields) fieldsByGramCode.set(code, [field]);
      else if (fields[fields.length - 1] !== field) fields.push(field);
    }
  }

  function build(itemCount: number): void {
    for (; indexedCount < Math.min(itemCount, totalCount); indexedCount++) {
      for (const { text, weight } of getTexts(indexedCount))
        addField({ text, weight, itemIndex: indexedCount, key: toKeyText(text).replace(/ /g, "") });
    }
  }

  /** Returns the fields that have the rarest n-gram of `key`. */
  function findCandidates(key: string): Field[] {
    build(totalCount);
    return listGramCodes(key)
      .map((code) => fieldsByGramCode.get(code) ?? [])
      .reduce((fewest, fields) => (fields.length < fewest.length ? fields : fewest), allFields);
  }

  function addScores(scores: Scores, spellings: Spelling[], isCandidate: ItemFilter): void {
    for (const spelling of spellings) {
      for (const field of findCandidates(spelling.key)) {
        if (!isCandidate(field.itemIndex) || !hasSpelling(field, spelling)) continue;
        const bestScore = scores.get(field.itemIndex) ?? 0;
        scores.set(field.itemIndex, Math.max(bestScore, getFieldScore(field, spelling)));
      }
    }
  }

  return { build, addScores };
}
