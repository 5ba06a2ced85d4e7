import { isKnownForm } from "@/content/glossary/wordForms";
import { isStopWord } from "@/contract/koreanGrammar";
import { splitQuery } from "@/contract/matching";
import { createLazy } from "@/contract/memoize";

import { type BundledItem, getItemFields } from "./bundledItem";
import { groupByNumber } from "./grouping";
import { toJamo } from "./notations";

/** In jamo or letters. A shorter word is one edit away from too many others. */
const MIN_KEYSTROKE_COUNT = 4;
const WORD = /[가-힣]{2,}|[a-z]{4,}/g;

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

/** Whether one insertion, deletion, substitution or transposition turns `a` into `b`. */
function isOneEditApart(a: string, b: string): boolean {
  let start = 0;
  while (start < a.length && a[start] === b[start]) start++;
  let [endA, endB] = [a.length, b.length];
  while (endA > start && endB > start && a[endA - 1] === b[endB - 1]) {
    endA--;
    endB--;
  }
  const differenceLength = Math.max(endA, endB) - start;
  const isTransposed = endA === endB && a[start] === b[start + 1] && a[start + 1] === b[start];
  return differenceLength === 1 || (differenceLength === 2 && isTransposed);
}

function countWords(items: readonly BundledItem[]): Map<string, WordEntry> {
  const texts = items
    .map(getItemFields)
    .flatMap(({ names, aliases = [] }) => names.concat(aliases));
  const entries = new Map<string, WordEntry>();
  for (const word of texts.join(" ").toLowerCase().match(WORD) ?? []) {
    const entry = entries.get(word);
    if (entry) entry.count++;
    else entries.set(word, { word, keystrokes: toJamo(word), count: 1 });
  }
  return entries;
}

/** Indexes the words of the names and aliases of `items`, on first use. */
export function createSpellingIndex(items: readonly BundledItem[]): SpellingIndex {
  const getEntries = createLazy(() => countWords(items));
  const getEntriesByLength = createLazy(() =>
    groupByNumber(getEntries().values(), ({ keystrokes }) => keystrokes.length),
  );

  function listNearWords(word: string): string[] {
    const entries = getEntries();
    const keystrokes = toJamo(word);
    if (keystrokes.length < MIN_KEYSTROKE_COUNT) return [];
    if (entries.has(word) || isKnownForm(word) || isStopWord(word)) return [];
    const nearWords = getEntriesByLength()
      .slice(keystrokes.length - 1, keystrokes.length + 2)
      .flatMap((group) => group.filter((entry) => isOneEditApart(keystrokes, entry.keystrokes)))
      .sort((a, b) => b.count - a.count)
      .map((entry) => entry.word);
    // A suffix has one syllable, or more after a long word: 환전소, 자격외활동허가증.
    const stems = [1, 2, 3].map((suffixLength) => word.slice(0, -suffixLength));
    const stem = stems.find((each) => entries.has(each) && each.length > word.length / 2);
    return stem ? [...new Set([...nearWords, stem])] : nearWords;
  }

  return {
    listCorrections(query) {
      const words = splitQuery(query);
      return words.flatMap((misspelledWord) =>
        listNearWords(misspelledWord).map((nearWord) =>
          words.map((word) => (word === misspelledWord ? nearWord : word)).join(" "),
        ),
      );
    },
    warmUpSteps: [getEntriesByLength],
  };
}
