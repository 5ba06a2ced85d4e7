import { romanize } from "es-hangul";
import { toRomaji } from "wanakana";

import { listNounStems } from "./koreanGrammar";
import { toKeyText } from "./matching";
import { memoize } from "./memoize";

const MORA = /[ぁ-ゖ][ゃゅょぁぃぅぇぉ]?|ー/g;
const SYLLABLE = new RegExp(`[가-힣]|${MORA.source}`, "g");
const WORD = /[가-힣]+|[ぁ-ゖ][ぁ-ゖー]*|[ァ-ヶ][ァ-ヶー]*/g;
const WORD_OR_LINE_BREAK = new RegExp(`${WORD.source}|\n`, "g");
/** Loanword sounds, which wanakana would spell kana by kana: ソファ as "sofua". */
// prettier-ignore
const LOAN_SOUNDS: Record<string, string> = {
  ふぁ: "fa", ふぃ: "fi", ふぇ: "fe", ふぉ: "fo", てぃ: "ti", でぃ: "di", うぃ: "wi", うぇ: "we", うぉ: "wo",
};

/** Applied in order to one romanized syllable. Each merges sounds that people spell either way. */
const SOUND_MERGERS: [RegExp, string][] = [
  [/eong$/, "eoŋ"], // Japanese has no ㅓ, so 정기 stays apart from 전기.
  [/(?<!eo)(ng|m)$/, "n"], // 야칭, 야친; 남바, 난바
  [/t$/, ""], // 닛폰, 니폰
  [/^sseu/, "ju"], // 쓰루하시, 츠루하시
  [/^(jj|ch|ts|z|j)y?/, "j"], // 짜장, 자장; 쵸, 초
  [/^(ss|sh|s)[yw]?/, "s"], // 쇼파, 소파; 쉐어, 셰어
  [/k+/g, "g"], // 카페, 까페
  [/^t+/, "d"], // 텐노지, 덴노지
  [/eu/, "u"], // 스시, 수시
  [/^(pp|f|hw(?=[aeio]$)|h(?=un?$))/, "p"], // 화일, 파일; 후라이, 프라이
  [/l/g, "r"],
  [/(ae|ye)(?!o)/, "e"], // 라맨, 라멘
  [/eo$/, "a"], // 센터, 센타
];

const romanizeMora = memoize((mora) =>
  mora === "ー" ? "" : (LOAN_SOUNDS[mora] ?? toRomaji(mora)),
);

/** Romanizes the hiragana of `text`, without っ and ー. */
export function romanizeKana(text: string): string {
  return text.replace(MORA, romanizeMora);
}

const getSyllableSound = memoize((syllable) => {
  let sound = /[가-힣]/.test(syllable) ? romanize(syllable) : romanizeMora(syllable);
  for (const [pattern, replacement] of SOUND_MERGERS) sound = sound.replace(pattern, replacement);
  return sound;
});

/**
 * Returns the key that the Hangul and kana spellings of the folded `word` share: 야칭, 야친 and やちん
 * all give "yajin". After changing it, raise `ANALYSIS_VERSION` on the server.
 */
export function getSoundKey(word: string): string {
  return toKeyText(word.replace(/は(?= |$)/g, "わ"))
    .replace(SYLLABLE, getSyllableSound)
    .replace(/ou+|ei+|(.)\1+/g, (longSound) => longSound.charAt(0));
}

/** Spells the Hangul and kana words of `folded` as sound keys. It keeps line breaks. */
export function toSoundText(folded: string): string {
  const words = folded.match(WORD_OR_LINE_BREAK) ?? [];
  return getSoundKey(words.join(" "));
}

/** Returns the sound keys of the Hangul and kana words of `folded`, then those of their stems. */
export function listSoundKeys(folded: string): string[] {
  const words = folded.match(WORD) ?? [];
  return [...words, ...words.flatMap(listNounStems)].map(getSoundKey);
}
