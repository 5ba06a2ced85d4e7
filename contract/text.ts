import { countGraphemes } from "unicode-segmenter/grapheme";

/** Zero-width marks, Hangul fillers and the blank braille cell: none of them draws anything. */
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\u2800]/gu;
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
  return dropInvisible(text).trim() === "" ? 0 : countGraphemes(text.trim());
}

/** A number, code or address as typed on any keyboard: half-width, no spaces, plain hyphens. */
export function toPlainAscii(text: string): string {
  return dropInvisible(text)
    .replace(/ㅡ/g, "-")
    .normalize("NFKC")
    .replace(/[\p{Pd}−ー]/gu, "-")
    .replace(/\s/g, "");
}
