import { convertHangulToQwerty, convertQwertyToAlphabet, convertQwertyToHangul } from "es-hangul";

import { hasVerbEnding, isStopWord, listNounStems, listVerbStems } from "@/contract/koreanGrammar";
import { NON_INITIAL_KANA } from "@/contract/wordPattern";

import { memoizeRecent } from "./recentCache";
import { isKnownWord } from "./vocabulary";

/** Follows a verb stem, as in `SYNONYMS`. */
export const VERB_MARK = "-";
const MAX_COMPOUND_LENGTH = 16;
/** A modifier and the bound noun after it, typed without a space: 버리는날, 쓰는법, 방학때. */
const BOUND_NOUN_PHRASE = /^(.+[는을할]|..+(?=[때곳]$))(방법|[법곳때날것거일말])$/;
/** A noun and a stop word, typed without a space: 무슨요일, 물좀. */
const UNSPACED_STOP_WORD = /^(무슨|어느|어떤)(.+)$|^(.+)(좀)$/;
const LATIN_AND_HANGUL = /^([a-z]{2,})([가-힣]{2,})$/;
/** Jamo that form whole syllables: an initial, a vowel, and up to two finals. */
const SYLLABLE_JAMO = /^(?:[ㄱ-ㅎ](?:ㅗ[ㅏㅐㅣ]|ㅜ[ㅓㅔㅣ]|ㅡㅣ|[ㅏ-ㅣ])[ㄱ-ㅎ]{0,2})+$/;

/** Returns the nouns and verbs that `word` may be a form of: only the known ones, if there are any. */
export const listBaseForms = memoizeRecent((word): readonly string[] => {
  if (isKnownWord(word)) return [];
  const nouns = listNounStems(word);
  const verbStems = listVerbStems(word);
  const knownForms = [...nouns, ...verbStems.map((stem) => stem + VERB_MARK)].filter(isKnownWord);
  if (knownForms.length > 0) return knownForms;
  const likelyStems = hasVerbEnding(word) ? verbStems.filter(({ length }) => length > 1) : [];
  return [...nouns, ...likelyStems.map((stem) => stem + VERB_MARK)];
});

/** Whether `word` is a known word, with or without particles and endings. */
export function isKnownForm(word: string): boolean {
  return isKnownWord(word) || listBaseForms(word).some(isKnownWord);
}

/** Returns how many characters of `parts` belong to recognized words, or 0 for an unlikely split. */
function scoreSplit(parts: string[]): number {
  if (parts.some((part) => NON_INITIAL_KANA.includes(part.charAt(0)))) return 0;
  // One syllable after a particle is rarely a stop word: 포장이사 is not 포장이 and 사.
  const [firstPart = "", lastPart = ""] = parts;
  const hasParticle = /.[이가과와도]$/.test(firstPart) && !isKnownWord(firstPart);
  if (hasParticle && lastPart.length === 1 && isStopWord(lastPart)) return 0;
  const recognizedParts = parts.filter((part) => isKnownForm(part) || isStopWord(part));
  const singleCharacterCount = parts.filter(({ length }) => length === 1).length;
  const maxSingleCharacterCount = recognizedParts.length === parts.length ? 1 : 0;
  return singleCharacterCount > maxSingleCharacterCount ? 0 : recognizedParts.join("").length;
}

/** Splits `word` around the known words in it: 난바치과 gives 난바 and 치과. */
export function splitCompound(word: string): string[] {
  if (word.length > MAX_COMPOUND_LENGTH || /^[ -~]+$/.test(word)) return [word];
  const unspacedParts = UNSPACED_STOP_WORD.exec(word)?.slice(1).filter(Boolean);
  if (unspacedParts?.some(isKnownForm) && !isKnownForm(word)) return unspacedParts;
  if (isKnownForm(word) || isStopWord(word)) return [word];
  const [, modifier, boundNoun] = BOUND_NOUN_PHRASE.exec(word) ?? [];
  if (modifier && boundNoun) return [...splitCompound(modifier), boundNoun];
  const characters = [...word];
  let best = { parts: [word], score: 0 };
  for (let index = 1; index < characters.length; index++) {
    const parts = [characters.slice(0, index).join(""), characters.slice(index).join("")];
    const score = scoreSplit(parts);
    if (score > 0 && score >= best.score) best = { parts, score };
  }
  if (best.score > 0) return best.parts.flatMap(splitCompound);
  const [, latin, hangul] = LATIN_AND_HANGUL.exec(word) ?? [];
  if (latin && hangul && listBaseForms(word).length === 0) return [latin, hangul];
  // Most nouns of four syllables consist of two words of two.
  const isLongNoun = /^[가-힣]{4}$/.test(word) && listBaseForms(word).length === 0;
  return isLongNoun ? [word.slice(0, 2), word.slice(2)] : [word];
}

/**
 * Returns what the keystrokes of `typedWord` spell in the other keyboard layout, if that is likely
 * what was meant: 치과 for clrhk, usj for ㅕ너. Letter case matters, since Shift types ㄲ and ㅆ.
 */
export function switchKeyboardLayout(typedWord: string): string | undefined {
  if (isKnownWord(typedWord.toLowerCase())) return undefined;
  if (/^[a-z]+$/i.test(typedWord) && SYLLABLE_JAMO.test(convertQwertyToAlphabet(typedWord))) {
    const hangul = convertQwertyToHangul(typedWord);
    return /^[가-힣]{2,}$/.test(hangul) || isKnownWord(hangul) || isStopWord(hangul)
      ? hangul
      : undefined;
  }
  if (!/^[가-힣ㄱ-ㅣ]+$/.test(typedWord)) return undefined;
  const latin = convertHangulToQwerty(typedWord).toLowerCase();
  const hasStrayVowel = /[ㅏ-ㅣ]/.test(typedWord);
  return isKnownWord(latin) || (hasStrayVowel && latin.length > 2) ? latin : undefined;
}

/** Whether `word` is a known word, or else longer than one character and without a verb ending. */
export function isLikelyNoun(word: string): boolean {
  return isKnownWord(word) || (word.length > 1 && !hasVerbEnding(word));
}
