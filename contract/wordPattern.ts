import { PARTICLE } from "./koreanGrammar";
import { buildKeyPattern, buildLiteralPattern } from "./matching";

const HANGUL = "가-힣";
const KANJI = "一-鿿";
const KATAKANA = "ァ-ヺー";
/** No word or particle begins with one of these, so なんば does not end inside ナンバー. */
export const NON_INITIAL_KANA = "ーんゃゅょぁぃぅぇぉンッャュョァィゥェォ";
/** The first syllables of what follows a noun without a space: particles, 입니다, 역, 점, 팝니다. */
const KOREAN_SUFFIX = "[은는이가을를에도로으와과의만랑인입예역점팝삽]";
const KANJI_SUFFIX = "[駅店区市町屋]";
const KANJI_PAIRS = `(?:[${KANJI}][${KANJI}])*`;

function buildStartBoundary(characters: string): string {
  return `(?:^|[^${characters}])`;
}

function buildEndBoundary(characters: string): string {
  return `(?:$|[^${characters}])`;
}

export function isSingleSyllable(word: string): boolean {
  return /^[가-힣]$/.test(word);
}

/** Returns a regular expression that finds `key` at the start of a Korean word. */
export function buildPrefixPattern(key: string): string {
  return buildStartBoundary(HANGUL) + buildLiteralPattern(key, key.length > 2 ? " ?" : "");
}

/**
 * Like `buildKeyPattern`, but does not match inside another word. `guard` is a zero-width assertion
 * that must hold at the end of `key`.
 */
export function buildWordPattern(key: string, guard = ""): string {
  const literal = buildLiteralPattern(key) + guard;
  // One syllable is a whole word: 열이, but not 열쇠.
  if (isSingleSyllable(key))
    return `${buildStartBoundary(HANGUL)}${literal}(?:${PARTICLE})?${buildEndBoundary(HANGUL)}`;
  // Two syllables start or end a noun: 가죽소파, but not 채소파티 or the adverb 시급히.
  if (/^[가-힣]{2}$/.test(key)) {
    const atStart = buildStartBoundary(HANGUL) + literal + buildEndBoundary("히");
    return `${atStart}|${literal}(?:${KOREAN_SUFFIX}|${buildEndBoundary(HANGUL)})`;
  }
  // Kana start or end a run of katakana: シングルベッド, but not キンパ in チキンパスタ.
  if (/^[ぁ-ゖー]+$/.test(key)) {
    const atStart = buildStartBoundary(KATAKANA) + literal + buildEndBoundary(NON_INITIAL_KANA);
    return `${atStart}|${literal}${buildEndBoundary(KATAKANA + NON_INITIAL_KANA)}`;
  }
  // Compounds consist of kanji pairs, so 着物 straddles two words of 新着物件.
  if (/^[一-鿿]{2}$/.test(key)) {
    const afterPairs = buildStartBoundary(KANJI) + KANJI_PAIRS + literal;
    return `${afterPairs}|${literal}(?:${KANJI_SUFFIX}|${KANJI_PAIRS}${buildEndBoundary(KANJI)})`;
  }
  const mayContainSpaces = /[가-힣a-z]/.test(key);
  return mayContainSpaces ? `(?:${buildKeyPattern(key)})${guard}` : literal;
}
