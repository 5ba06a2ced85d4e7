import { disassemble, getChoseong } from "es-hangul";

import type { Spelling } from "@/content/glossary/spellings";
import { buildKeyPattern, buildLiteralPattern, toKeyText, WORD_BREAK } from "@/contract/matching";
import { memoize } from "@/contract/memoize";
import { getSoundKey, romanizeKana } from "@/contract/soundKey";

/** A shorter key must start a word, or it would be found all over. */
const MIN_MID_WORD_LENGTH = { romaji: 4, initials: 3, sound: 8 };
/** A shorter sound key must be a whole word, with or without a particle. */
const MIN_SOUND_PREFIX_LENGTH = 7;
/** 서 is what remains of 에서 after the same vowel: 까페에서. */
const PARTICLES = ["에서", "서", "에", "으로", "까지", "부터", "는", "을", "를", "의"];
const SOUND_WORD_END = `(?:${PARTICLES.map(getSoundKey).join("|")})?(?: |$)`;
const SOUND_SIMILARITY = 0.8;
// prettier-ignore
const TO_HEPBURN: Record<string, string> = {
  si: "shi", ti: "chi", tu: "tsu", hu: "fu", zi: "ji", sy: "sh", ty: "ch", zy: "j", jy: "j",
};

/** One form for the ways people romanize: reizouko, reizōko and reizoko; namba and nanba. */
export function toLooseRomaji(folded: string): string {
  return romanizeKana(toKeyText(folded))
    .replace(/[sc]hu|[stz]i|[th]u|[stzj]y/g, (sound) => TO_HEPBURN[sound] ?? sound)
    .replace(/m(?=[bp])/g, "n")
    .replace(/tch/g, "ch")
    .replace(/ou/g, "o")
    .replace(/([a-z])\1+/g, "$1");
}

const getInitial = memoize(getChoseong);
const getJamo = memoize(disassemble);

export function toInitials(folded: string): string {
  return folded.replace(/[가-힣]/g, getInitial);
}

/** Spells the syllables of `text` as their keystrokes: 값 as ㄱㅏㅂㅅ. */
export function toJamo(text: string): string {
  return text.replace(/[ㄱ-ㅣ가-힣]/g, getJamo);
}

export function createWordStartSpelling(key: string): Spelling {
  const pattern = `(?:^|${WORD_BREAK})${buildLiteralPattern(key, " ?")}`;
  return { key, pattern, similarity: 1, literalPosition: "wordStart" };
}

function createSpelling(key: string, minMidWordLength: number): Spelling {
  if (key.length < minMidWordLength) return createWordStartSpelling(key);
  return { key, pattern: buildKeyPattern(key), similarity: 1, literalPosition: "anywhere" };
}

/** Returns the spelling of `word` in text converted by `toLooseRomaji`, if `word` may be romaji. */
export function listRomajiSpellings(word: string): Spelling[] {
  // A repeated letter is not a long sound: AA and AAA are batteries.
  if (!/^[a-z]+$/.test(word) || /^(.)\1+$/.test(word)) return [];
  return [createSpelling(toLooseRomaji(word), MIN_MID_WORD_LENGTH.romaji)];
}

/** Returns the spelling of `word` in text converted by `toInitials`, if `word` has only consonants. */
export function listInitialsSpellings(word: string): Spelling[] {
  if (!/^[ㄱ-ㅎ]+$/.test(word)) return [];
  // A keyboard fuses ㅂ and ㅅ typed in a row into ㅄ.
  return [createSpelling(toJamo(word), MIN_MID_WORD_LENGTH.initials)];
}

/** Returns the spelling of `soundKey` in text converted by `toSoundText`. */
export function createSoundSpelling(soundKey: string): Spelling {
  const { pattern } = createSpelling(soundKey, MIN_MID_WORD_LENGTH.sound);
  const wordEnd = soundKey.length < MIN_SOUND_PREFIX_LENGTH ? SOUND_WORD_END : "";
  return { key: soundKey, pattern: pattern + wordEnd, similarity: SOUND_SIMILARITY };
}
