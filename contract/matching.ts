import { dropInvisible } from "./text";

/** NFKC would fuse standalone jamo such as ㅋㅠ into a syllable, so they are stepped over. */
const ALL_BUT_JAMO = /[^\u3131-\u318e]+/g;
const KATAKANA = /[\u30a1-\u30f6\u30fd\u30fe]/g;
const KATAKANA_OFFSET = 0x60;
/**
 * What stands before the start of a word: space, punctuation, symbols and emoji. The ranges are
 * spelled out so that JavaScript and PostgreSQL, under any locale, read them alike.
 */
export const WORD_BREAK =
  "[\n -/:-@\\[-`{-~\u00a1-\u00bf\u2010-\u2bff\u3001-\u3003\u3008-\u301f\u30fb\u{1f000}-\u{1faff}]";

function toHiragana(katakana: string): string {
  return String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_OFFSET);
}

function foldField(text: string): string {
  return dropInvisible(text)
    .replace(ALL_BUT_JAMO, (run) => run.normalize("NFKC"))
    .toLowerCase()
    .replace(/ς/g, "σ")
    .replace(KATAKANA, toHiragana)
    .replace(/\s+/g, " ")
    .trim();
}

/** The searchable form of some fields: one line a field, with the spaces between words kept. */
export function foldText(...fields: string[]): string {
  return fields.map(foldField).join("\n");
}

/** The form in which two spellings of one keyword, nickname or search term are equal. */
export function matchKey(text: string): string {
  return foldField(text).replace(/ /g, "");
}

/** The match keys of a search's words. A result needs all of them, in any order. */
export function searchKeys(query: string): string[] {
  return [...new Set(foldField(query).split(" "))].filter(Boolean);
}

/**
 * A regular expression, valid in JavaScript and PostgreSQL, that finds a match key in folded text.
 * A match may cross spaces only if it begins where a word begins: 전자레인지 is in "전자 레인지를",
 * but 비자 is not in "준비 자료".
 */
export function keyPattern(key: string): string {
  const literals = [...key].map((character) => character.replace(/[\\^$.*+?()[\]{}|]/, "\\$&"));
  return `${literals.join("")}|(?:^|${WORD_BREAK})${literals.join(" ?")}`;
}
