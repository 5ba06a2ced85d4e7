import type { Spelling } from "@/content/glossary/spellings";
import { toKeyText, WORD_BREAK } from "@/contract/matching";
import { createLazy, memoize } from "@/contract/memoize";

import { groupByNumber } from "./grouping";

const POSITION_SCORES = { whole: 1, word: 0.8, wordStart: 0.64, midWord: 0.5 };
/** The share of a score that depends on how much of the field the match covers. */
const COVERAGE_SHARE = 0.05;
/** A keystroke changes one word of a query, so the scores of its other spellings are reused. */
const MAX_CACHED_SPELLING_COUNT = 200;
/** With more candidates, indexing their fields costs as much as scanning all. */
const MAX_CANDIDATE_COUNT = 50;
const WORD_BREAKS = new RegExp(WORD_BREAK, "gu");

export interface Field {
  itemIndex: number;
  /** Folded, so it is one line. */
  text: string;
  weight: number;
}

/** Scores from 0 to 1, by item index. An item without a match has no entry. */
export type Scores = Map<number, number>;

export interface FieldIndex {
  /** Raises each item's entry in `scores` to its best match of `spelling`. It skips items outside `candidates`. */
  addScores(scores: Scores, spelling: Spelling, candidates?: Scores): void;
}

function raiseScore(scores: Scores, itemIndex: number, score: number): void {
  scores.set(itemIndex, Math.max(scores.get(itemIndex) ?? 0, score));
}

/** `words` are those of the field, each between spaces. */
function getPositionScore(words: string, key: string): number {
  if (words.includes(` ${key} `)) return POSITION_SCORES.word;
  // A match that crosses a space is not in `words`, and always starts a word.
  const isMidWord = words.includes(key) && !words.includes(` ${key}`);
  return isMidWord ? POSITION_SCORES.midWord : POSITION_SCORES.wordStart;
}

/** Returns the offset at which each line of `text` starts, and the offset after the last line. */
function listLineOffsets(text: string): number[] {
  const offsets = [0];
  for (let end = text.indexOf("\n"); end !== -1; end = text.indexOf("\n", end + 1))
    offsets.push(end + 1);
  offsets.push(text.length + 1);
  return offsets;
}

/** Returns the index of the line that contains `offset`, by binary search. */
function findLineIndex(lineOffsets: number[], offset: number): number {
  let low = 0;
  let high = lineOffsets.length - 1;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if ((lineOffsets[middle] as number) <= offset) low = middle;
    else high = middle;
  }
  return low;
}

/**
 * Indexes `fields` as one string with a line for each, so that converting and scanning them are a few
 * calls of native code. `convertText` must keep line breaks.
 */
export function createFieldIndex(
  fields: readonly Field[],
  convertText = (text: string): string => text,
): FieldIndex {
  const allText = convertText(fields.map(({ text }) => text).join("\n"));
  const texts = allText.split("\n");
  const getTextOffsets = createLazy(() => listLineOffsets(allText));
  const allKeys = toKeyText(allText).replaceAll(" ", "");
  const keys = allKeys.split("\n");
  const keyOffsets = listLineOffsets(allKeys);
  const getFieldsByItem = createLazy(() => groupByNumber(fields, ({ itemIndex }) => itemIndex));
  const wordsByField = new Array<string | undefined>(fields.length);
  /** In order of last use. */
  const scoresByPattern = new Map<string, Scores>();

  function getWords(index: number): string {
    const text = texts[index] as string;
    return (wordsByField[index] ??= ` ${toKeyText(text.replace(WORD_BREAKS, " "))} `);
  }

  const findFieldsWithCharacter = memoize((character): number[] => {
    const indexes = [];
    let offset = allKeys.indexOf(character);
    while (offset !== -1) {
      const index = findLineIndex(keyOffsets, offset);
      indexes.push(index);
      offset = allKeys.indexOf(character, keyOffsets[index + 1]);
    }
    return indexes;
  });

  /** Returns the indexes of the fields whose search key contains `key`. */
  function findFields(key: string): number[] {
    const withFirst = findFieldsWithCharacter(key.charAt(0));
    const withLast = findFieldsWithCharacter(key.slice(-1));
    const candidates = withFirst.length < withLast.length ? withFirst : withLast;
    if (key.length === 1) return candidates;
    return candidates.filter((index) => (keys[index] as string).includes(key));
  }

  /** Returns 1 for a match of `matchLength` characters that is the whole field. */
  function getCoverageScore(index: number, matchLength: number): number {
    const fieldKeyLength = (keys[index] as string).length;
    return 1 - COVERAGE_SHARE * (1 - matchLength / fieldKeyLength);
  }

  function getMatchScore(index: number, key: string): number {
    const coverageScore = getCoverageScore(index, key.length);
    if (coverageScore === 1) return POSITION_SCORES.whole;
    return getPositionScore(getWords(index), key) * coverageScore;
  }

  /** The completion of a first syllable has no key to look up, so its `pattern` scans all text. */
  function scoreWordStarts(pattern: string): Scores {
    const scores: Scores = new Map();
    const textOffsets = getTextOffsets();
    const regExp = new RegExp(pattern, "gu");
    while (regExp.test(allText)) {
      const index = findLineIndex(textOffsets, regExp.lastIndex - 1);
      // A second match in the field would score the same.
      regExp.lastIndex = textOffsets[index + 1] as number;
      const { itemIndex, weight } = fields[index] as Field;
      raiseScore(
        scores,
        itemIndex,
        weight * POSITION_SCORES.wordStart * getCoverageScore(index, 1),
      );
    }
    return scores;
  }

  function scoreItems({ key, pattern, literalPosition, isWholeWord }: Spelling): Scores {
    if (key === "") return scoreWordStarts(pattern);
    const wordStart = ` ${key}`;
    let regExp: RegExp | undefined;

    function hasSpelling(index: number): boolean {
      const text = texts[index] as string;
      if (literalPosition && text.includes(key))
        return literalPosition === "anywhere" || getWords(index).includes(wordStart);
      // A whole syllable's pattern has no astral characters, and runs faster without Unicode mode.
      regExp ??= new RegExp(pattern, isWholeWord ? "" : "u");
      return regExp.test(text);
    }

    const scores: Scores = new Map();
    for (const index of findFields(key)) {
      const { itemIndex, weight } = fields[index] as Field;
      const canRaiseScore = weight >= (scores.get(itemIndex) ?? 0);
      if (canRaiseScore && hasSpelling(index))
        raiseScore(scores, itemIndex, weight * getMatchScore(index, key));
    }
    return scores;
  }

  function getCachedScores(spelling: Spelling): Scores {
    const scores = scoresByPattern.get(spelling.pattern) ?? scoreItems(spelling);
    scoresByPattern.delete(spelling.pattern);
    scoresByPattern.set(spelling.pattern, scores);
    if (scoresByPattern.size > MAX_CACHED_SPELLING_COUNT) {
      const [oldestPattern] = scoresByPattern.keys();
      scoresByPattern.delete(oldestPattern as string);
    }
    return scores;
  }

  /** One character occurs in thousands of fields, so it is faster to index the few candidates' own. */
  function addCandidateScores(scores: Scores, spelling: Spelling, candidates: Scores): void {
    const candidateFields = [...candidates.keys()].flatMap(
      (index) => getFieldsByItem()[index] ?? [],
    );
    createFieldIndex(candidateFields, convertText).addScores(scores, spelling);
  }

  function addScores(scores: Scores, spelling: Spelling, candidates?: Scores): void {
    if (candidates?.size === 0) return;
    if (candidates && candidates.size <= MAX_CANDIDATE_COUNT && spelling.key.length <= 1)
      return addCandidateScores(scores, spelling, candidates);
    getCachedScores(spelling).forEach((score, itemIndex) => {
      if (!candidates || candidates.has(itemIndex))
        raiseScore(scores, itemIndex, score * spelling.similarity);
    });
  }

  return { addScores };
}
