/** The notation that this file reads is described in docs/learning-content.md. */

export interface Mora {
  /** One katakana with its small kana, or ー, ッ or ン. */
  kana: string;
  devoiced: boolean;
  high: boolean;
}

/** A run of morae that rises and falls at most once. */
export interface AccentPhrase {
  morae: Mora[];
  /** The mora, counted from 1, after which the pitch falls; 0 when it never does. */
  nucleus: number;
}

/** What is said in one breath. */
export interface Clause {
  phrases: AccentPhrase[];
  question: boolean;
}

const CLAUSE = /([^、。？]+)(？)?/g;
const MORA = /(\^)?(_)?([ァ-ヴ][ァィゥェォャュョ]?|ー)(')?/g;

function parsePhrase(text: string): AccentPhrase {
  const marked = [...text.matchAll(MORA)].map(([whole, rise, devoiced, kana = "", fall]) => ({
    whole,
    rise,
    devoiced,
    kana,
    fall,
  }));
  if (!text || marked.map(({ whole }) => whole).join("") !== text) {
    throw new Error(`"${text}" is not in the spoken notation.`);
  }
  const nucleus = marked.findIndex(({ fall }) => fall) + 1;
  const markedRise = marked.findIndex(({ rise }) => rise);
  const standardRise = nucleus === 1 ? 0 : 1;
  const firstHigh = markedRise < 0 ? standardRise : markedRise;
  const morae = marked.map(({ kana, devoiced }, index) => ({
    kana,
    devoiced: Boolean(devoiced),
    high: index >= firstHigh && (nucleus === 0 || index < nucleus),
  }));
  return { morae, nucleus };
}

export function parseSpoken(spoken: string): Clause[] {
  return [...spoken.matchAll(CLAUSE)].map(([, text = "", question]) => ({
    phrases: text.split(" ").map(parsePhrase),
    question: Boolean(question),
  }));
}

/** Returns the morae of a reading or a spoken form, without marks and punctuation. */
export function splitMorae(text: string): string[] {
  return text.match(/[ぁ-ゖァ-ヴー][ゃゅょァィゥェォャュョ]?/g) ?? [];
}
