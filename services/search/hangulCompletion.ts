import { canBeChoseong, combineCharacter, removeLastCharacter } from "es-hangul";

import type { Spelling } from "@/content/glossary/spellings";

import { createWordStartSpelling, toJamo } from "./notations";

/** The syllables that one can grow into follow it in Unicode: 4 vowels (호 to 회) with 28 finals. */
const MAX_EXTENSION_COUNT = 4 * 28;

/** A completion counts only at the start of a word, so 비자 doesn't return 티비장. */
function createCompletion(prefix: string, nextCharacters: string): Spelling {
  const nextCharacter = `[${nextCharacters}]`;
  // With the rare characters first, few offsets are tested for a word start.
  const pattern = `${nextCharacter}(?<=${createWordStartSpelling(prefix).pattern} ?.)`;
  return { key: prefix, pattern, similarity: 1, nextCharacter };
}

/** The last syllable may grow: 냉자 to 냉장. */
function listExtensions(prefix: string, lastCharacter: string): Spelling[] {
  if (!/[가-힣]/.test(lastCharacter)) return [];
  const typedJamo = toJamo(lastCharacter);
  const syllables = [];
  for (let offset = 1; offset <= MAX_EXTENSION_COUNT; offset++) {
    const syllable = String.fromCharCode(lastCharacter.charCodeAt(0) + offset);
    if (!toJamo(syllable).startsWith(typedJamo)) break;
    syllables.push(syllable);
  }
  return syllables.length > 0 ? [createCompletion(prefix, syllables.join(""))] : [];
}

/** The last consonant may start the next syllable: 펱 to 페트. */
function listCarryOvers(prefix: string, lastCharacter: string): Spelling[] {
  const lastJamo = toJamo(lastCharacter).slice(-1);
  if (!canBeChoseong(lastJamo)) return [];
  const syllables = `${combineCharacter(lastJamo, "ㅏ")}-${combineCharacter(lastJamo, "ㅣ", "ㅎ")}`;
  return [createCompletion(prefix + removeLastCharacter(lastCharacter), syllables)];
}

/** Returns the spellings that `key` can become as a Korean keyboard finishes composing it. */
export function listCompletions(key: string): Spelling[] {
  const [prefix, lastCharacter] = [key.slice(0, -1), key.slice(-1)];
  return [...listExtensions(prefix, lastCharacter), ...listCarryOvers(prefix, lastCharacter)];
}
