import { countGraphemes, splitGraphemes } from "unicode-segmenter/grapheme";

/** Zero-width marks, Hangul fillers and the blank braille cell: none of them draws anything. */
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\u2800]/gu;
/** The invisible characters that have the width of a space. */
const BLANK = /[\u3164\uffa0\u2800]/g;
/** The other invisible characters, except for a joiner that is part of an emoji sequence. */
const ZERO_WIDTH =
  /(?![\u3164\uffa0]|\u200d\p{Extended_Pictographic})\p{Default_Ignorable_Code_Point}/gu;
/** Control characters other than tab and newline, and lone surrogates, which PostgreSQL refuses. */
const UNSTORABLE = /[^\P{Cc}\t\n]|\p{Cs}/gu;

/** Text as it is stored: NFC, trimmed, with plain newlines. */
export function cleanText(text: string): string {
  return text.replace(/\r\n?/g, "\n").replace(UNSTORABLE, "").normalize("NFC").trim();
}

export function dropInvisible(text: string): string {
  return text.replace(INVISIBLE, "").replace(UNSTORABLE, "");
}

/** How many characters a person sees in the trimmed text. Text with nothing visible has none. */
export function countCharacters(text: string): number {
  if (dropInvisible(text).trim() === "") return 0;
  return countGraphemes(text.replace(ZERO_WIDTH, "").trim());
}

export function countCodePoints(text: string): number {
  return [...text].length;
}

/** Cuts `text` between two characters, to at most `maxCodePoints` including the added ellipsis. */
export function truncateText(text: string, maxCodePoints: number): string {
  if (countCodePoints(text) <= maxCodePoints) return text;
  const prefix = [...text].slice(0, maxCodePoints).join("");
  // The last character of `prefix` may be incomplete.
  return `${[...splitGraphemes(prefix)].slice(0, -1).join("")}…`;
}

/** Replaces the blank-looking characters of `text` with spaces. */
export function replaceBlanks(text: string): string {
  return text.replace(BLANK, " ");
}

/** A number, code or address as typed on any keyboard: half-width, no spaces, plain hyphens. */
export function toPlainAscii(text: string): string {
  return dropInvisible(text)
    .replace(/ㅡ/g, "-")
    .normalize("NFKC")
    .replace(/[\p{Pd}−ー]/gu, "-")
    .replace(/\s/g, "");
}
