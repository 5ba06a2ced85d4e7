import { isFillerWord, isModifier } from "@/content/glossary/minorWords";
import { isKnownForm } from "@/content/glossary/wordForms";
import { isStopWord } from "@/contract/koreanGrammar";
import { splitQuery } from "@/contract/matching";
import { createLazy } from "@/contract/memoize";

import { groupByNumber } from "./grouping";
import { toJamo } from "./notations";
import type { SearchFields } from "./termScorer";

const MAX_CORRECTION_COUNT = 3;
/** In jamo or letters. A shorter word is one edit away from too many others. */
const MIN_KEYSTROKE_COUNT = 4;
const WORD = /[가-힣]{2,}|[a-z]{4,}/g;
/** 110볼트, 경계레벨4. */
const NUMBER_BOUNDARY = /(?<=\d)(?=[가-힣]{2})(?![십백천만]|개월|학년|시)|(?<=[가-힣]{2})(?=\d)/g;
const KEYBOARD_ROWS = ["ㅂㅈㄷㄱㅅㅛㅕㅑㅐㅔ", "ㅁㄴㅇㄹㅎㅗㅓㅏㅣ", "ㅋㅌㅊㅍㅠㅜㅡ"];
const CONFUSED_JAMO = ["ㄱㄲㅋ", "ㄷㄸㅌㅅ", "ㅂㅃㅍ", "ㅅㅆㅈㅉㅊ", "ㄴㄹㅁㅇ", "ㅐㅔㅒㅖ"];

interface WordEntry {
  word: string;
  keystrokes: string;
  count: number;
}

interface SpellingIndex {
  /** Returns `query` with one unknown word replaced by each near one, the most frequent first. */
  listCorrections(query: string): string[];
  warmUpSteps: (() => void)[];
}

function findKeyPosition(jamo: string): { row: number; column: number } | undefined {
  const row = KEYBOARD_ROWS.findIndex((keys) => keys.includes(jamo));
  return row === -1 ? undefined : { row, column: (KEYBOARD_ROWS[row] as string).indexOf(jamo) };
}

/** Whether two jamo sound alike or are adjacent keys. 비행기 is a word of its own, not a typo of 보행기. */
function isLikelySubstitution(a: string, b: string): boolean {
  if (/[a-z]/.test(a) || CONFUSED_JAMO.some((group) => group.includes(a) && group.includes(b)))
    return true;
  const [keyA, keyB] = [findKeyPosition(a), findKeyPosition(b)];
  if (!keyA || !keyB) return false;
  return Math.abs(keyA.row - keyB.row) <= 1 && Math.abs(keyA.column - keyB.column) <= 1;
}

/** Whether one insertion, deletion, likely substitution or transposition turns `a` into `b`. */
function isOneEditApart(a: string, b: string): boolean {
  let start = 0;
  while (start < a.length && a.charCodeAt(start) === b.charCodeAt(start)) start++;
  let [endA, endB] = [a.length, b.length];
  while (endA > start && endB > start && a.charCodeAt(endA - 1) === b.charCodeAt(endB - 1)) {
    endA--;
    endB--;
  }
  const differenceLength = Math.max(endA, endB) - start;
  if (differenceLength === 1 && endA === endB)
    return isLikelySubstitution(a.charAt(start), b.charAt(start));
  const isTransposed = endA === endB && a[start] === b[start + 1] && a[start + 1] === b[start];
  return differenceLength === 1 || (differenceLength === 2 && isTransposed);
}

function countWords(fieldsByItem: SearchFields[]): Map<string, WordEntry> {
  const texts = fieldsByItem.flatMap(({ names, aliases = [] }) => names.concat(aliases));
  const entries = new Map<string, WordEntry>();
  for (const word of texts.join(" ").toLowerCase().match(WORD) ?? []) {
    const entry = entries.get(word);
    if (entry) entry.count++;
    else entries.set(word, { word, keystrokes: toJamo(word), count: 1 });
  }
  return entries;
}

/** Indexes the words of the names and aliases of `items`, on first use. */
export function createSpellingIndex<Item>(
  items: readonly Item[],
  getFields: (item: Item) => SearchFields,
): SpellingIndex {
  const getEntries = createLazy(() => countWords(items.map(getFields)));
  const getEntriesByLength = createLazy(() =>
    groupByNumber(getEntries().values(), ({ keystrokes }) => keystrokes.length),
  );

  /** Returns `word` with a space wherever that gives two recognized words. */
  function listSplits(word: string): string[] {
    return [...word]
      .map((_, index) => [word.slice(0, index), word.slice(index)])
      .filter((parts) =>
        parts.every(
          (part) =>
            getEntries().has(part) || (part.length > 1 && (isModifier(part) || isFillerWord(part))),
        ),
      )
      .map((parts) => parts.join(" "));
  }

  function listNearWords(word: string): string[] {
    const entries = getEntries();
    const keystrokes = toJamo(word);
    if (keystrokes.length < MIN_KEYSTROKE_COUNT) return [];
    if (entries.has(word) || isKnownForm(word) || isStopWord(word)) return [];
    const spacedWord = word.replace(NUMBER_BOUNDARY, " ");
    if (spacedWord !== word) return [spacedWord];
    const nearWords = getEntriesByLength()
      .slice(keystrokes.length - 1, keystrokes.length + 2)
      .flatMap((group) => group.filter((entry) => isOneEditApart(keystrokes, entry.keystrokes)))
      .sort((a, b) => b.count - a.count)
      .map((entry) => entry.word);
    // A suffix has one syllable, or more after a long word: 환전소, 자격외활동허가증.
    const stems = [1, 2, 3].map((suffixLength) => word.slice(0, -suffixLength));
    const stem = stems.find((each) => entries.has(each) && each.length > word.length / 2);
    return [...new Set([...nearWords, ...listSplits(word), ...(stem ? [stem] : [])])];
  }

  return {
    listCorrections(query) {
      const words = splitQuery(query);
      const corrections = words.flatMap((misspelledWord) =>
        listNearWords(misspelledWord).map((nearWord) =>
          words.map((word) => (word === misspelledWord ? nearWord : word)).join(" "),
        ),
      );
      return corrections.slice(0, MAX_CORRECTION_COUNT);
    },
    warmUpSteps: [getEntriesByLength],
  };
}
