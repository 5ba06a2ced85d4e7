import type { Word } from "./types";
import { getWords, WORDS } from "./words";

/** What the first week in Osaka needs, five words a day. */
// prettier-ignore
const FIRST_WEEK_WORD_IDS = [
  119, 127, 121, 125, 122,
  111, 92, 93, 100, 199,
  33, 38, 49, 50, 36,
  34, 51, 35, 39, 46,
  8, 24, 15, 25, 30,
  56, 57, 47, 53, 55,
  61, 70, 72, 79, 75,
];

/** The order in which the daily review introduces words. */
export const NEW_WORD_ORDER: readonly Word[] = [
  ...new Set([...getWords(FIRST_WEEK_WORD_IDS), ...WORDS]),
];
