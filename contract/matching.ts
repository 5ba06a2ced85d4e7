import { dropInvisible } from "./text";

/** NFKC would fuse standalone jamo such as ㅋㅠ into a syllable, so they are stepped over. */
const ALL_BUT_JAMO = /[^\u3131-\u318e]+/g;
const KATAKANA = /[\u30a1-\u30f6\u30fd\u30fe]/g;
const HIRAGANA = /[\u3041-\u3096\u309d\u309e]/;
const KATAKANA_OFFSET = 0x60;
const ACCENTED_LATIN = /[\u00c0-\u024f\u1e00-\u1eff]/g;
/** Groups of interchangeable characters. The first of each group is the canonical form. */
const VARIANT_GROUPS = `'’‘ʼ -‐–—− ・·• ケヶ カヵ 高髙 崎﨑嵜 島嶋嶌 吉𠮷 斎齋 斉齊 辺邊邉 沢澤 浜濱濵
  国國 広廣 桜櫻 曽曾 条條 区區 駅驛 学學 芸藝 医醫 薬藥 歯齒 竜龍 真眞 徳德 恵惠 栄榮 寿壽 万萬 円圓
  会會 館舘 焼燒 麺麵 鶏鷄 鉄鐵 靱靭 関關 黒黑 横橫 瀬瀨 富冨 峰峯 宝寶 楽樂 豊豐 蔵藏 莱萊`;
const CANONICAL_CHARACTERS = new Map(
  VARIANT_GROUPS.split(/\s+/).flatMap((group) =>
    [...group].slice(1).map((variant) => [variant, group.charAt(0)] as const),
  ),
);
const VARIANT = new RegExp(`[${[...CANONICAL_CHARACTERS.keys()].join("")}]`, "gu");
/** Punctuation that people omit inside a word: 1,300, Bora's, Wi-Fi, 7-Eleven. */
const INNER_PUNCTUATION = /(?<=\d),(?=\d)|(?<=[a-z])['-](?=[a-z\d])|(?<=\d)['-](?=[a-z])/g;
/** A query may start or end at such punctuation, which the folded text no longer has. */
const OUTER_PUNCTUATION = /^[-',・]+|[-',・]+$/g;
/** Most names and Korean sentences match it, which saves the phone several passes over each. */
const ALREADY_FOLDED = /^[가-힣ぁ-ゖァ-ヴー\d.?()]+(?:,? [가-힣\d.?()]+)*$/;
const DOT_AFTER_KANA = /([ぁ-ゖゝゞー])・/g;
/**
 * What stands before the start of a word: space, punctuation, symbols and emoji. The ranges are
 * spelled out so that JavaScript and PostgreSQL, under any locale, read them alike.
 */
export const WORD_BREAK =
  "[\n -/:-@\\[-`{-~\u00a1-\u00bf\u2010-\u2bff\u3001-\u3003\u3008-\u301f\u30fb\u{1f000}-\u{1faff}]";

function shiftCharacter(character: string, offset: number): string {
  return String.fromCharCode(character.charCodeAt(0) + offset);
}

function toHiragana(text: string): string {
  return text.replace(KATAKANA, (katakana) => shiftCharacter(katakana, -KATAKANA_OFFSET));
}

function normalizeField(text: string): string {
  return dropInvisible(text)
    .replace(ALL_BUT_JAMO, (run) => run.normalize("NFKC"))
    .toLowerCase()
    .replace(/ς/g, "σ")
    .replace(/\s+/g, " ")
    .trim();
}

/**
 * The form in which two spellings of one keyword, nickname or popular term are equal. Unique indexes
 * store it, so it must not change: extend `foldText` instead.
 */
export function matchKey(text: string): string {
  return toHiragana(normalizeField(text)).replace(/ /g, "");
}

function foldField(text: string): string {
  if (ALREADY_FOLDED.test(text)) return text;
  return normalizeField(text)
    .replace(ACCENTED_LATIN, (letter) => letter.normalize("NFD").charAt(0))
    .replace(VARIANT, (variant) => CANONICAL_CHARACTERS.get(variant) ?? variant)
    .replace(INNER_PUNCTUATION, "");
}

/**
 * The searchable form of some fields, one line a field. It keeps spaces and katakana, which mark
 * word boundaries. After changing it, raise `ANALYSIS_VERSION` on the server.
 */
export function foldText(...fields: string[]): string {
  return fields.map(foldField).join("\n");
}

/** Spells `folded` text as search keys are spelled, but keeps its spaces. */
export function toKeyText(folded: string): string {
  return toHiragana(folded).replace(DOT_AFTER_KANA, "$1");
}

/** Returns the form in which two spellings of one search term are equal. */
export function getSearchKey(text: string): string {
  return toKeyText(foldField(text)).replace(/ /g, "");
}

/** Returns the distinct words of `query`, folded. */
export function splitQuery(query: string): string[] {
  const words = foldField(query).split(" ").filter(Boolean);
  return [...new Set(words.map((word) => word.replace(OUTER_PUNCTUATION, "") || word))];
}

function buildCharacterPattern(character: string): string {
  if (HIRAGANA.test(character))
    return `[${character}${shiftCharacter(character, KATAKANA_OFFSET)}]・?`;
  return character === "ー" ? "ー・?" : character.replace(/[\\^$.*+?()[\]{}|]/, "\\$&");
}

/** Returns a regular expression for the characters of `key`, with `separator` between them. */
export function buildLiteralPattern(key: string, separator = ""): string {
  return [...key].map(buildCharacterPattern).join(separator);
}

/**
 * Returns a regular expression, valid in JavaScript and PostgreSQL, that finds a search key in
 * folded text. A match may cross spaces only if it begins where a word begins: 전자레인지 is in
 * "전자 레인지를", but 비자 is not in "준비 자료".
 */
export function buildKeyPattern(key: string): string {
  return `${buildLiteralPattern(key)}|(?:^|${WORD_BREAK})${buildLiteralPattern(key, " ?")}`;
}
