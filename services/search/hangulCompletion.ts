import { canBeChoseong, combineCharacter, disassemble, removeLastCharacter } from "es-hangul";

import type { Spelling } from "@/content/glossary/spellings";

import { buildWordStartPattern } from "./notations";

/** The syllables that one can grow into follow it in Unicode: 4 vowels (호 to 회) with 28 finals. */
const MAX_EXTENSION_COUNT = 4 * 28;

/** A completion counts only at the start of a word, so 비자 doesn't return 티비장. */
function createCompletion(prefix: string, nextCharacters: string): Spelling {
  const pattern = `${buildWordStartPattern(prefix)} ?[${nextCharacters}]`;
  return { key: prefix, pattern, similarity: 1 };
}

function listExtensions(syllable: string): string[] {
  const typedJamo = disassemble(syllable);
  return Array.from({ length: MAX_EXTENSION_COUNT }, (_, offset) =>
    String.fromCharCode(syllable.charCodeAt(0) + 1 + offset),
  ).filter((candidate) => disassemble(candidate).startsWith(typedJamo));
}

/**
 * Returns the spellings that `key` can become as a Korean keyboard finishes composing it: the last
 * syllable may grow (냉자 to 냉장) or pass its last consonant to the next (펱 to 페트).
 */
export function listCompletions(key: string): Spelling[] {
  const [prefix, lastCharacter] = [key.slice(0, -1), key.slice(-1)];
  const lastJamo = disassemble(lastCharacter).slice(-1);
  const completions = [];
  const extensions = /[가-힣]/.test(lastCharacter) ? listExtensions(lastCharacter) : [];
  if (extensions.length > 0) completions.push(createCompletion(prefix, extensions.join("")));
  if (canBeChoseong(lastJamo)) {
    const syllables = `${combineCharacter(lastJamo, "ㅏ")}-${combineCharacter(lastJamo, "ㅣ", "ㅎ")}`;
    completions.push(createCompletion(prefix + removeLastCharacter(lastCharacter), syllables));
  }
  return completions;
}
