import { disassemble, removeLastCharacter } from "es-hangul";

const HANGUL_ENDING = /[가-힣ㄱ-ㅎ]$/;

/** Returns the distinct substrings of `text` that consist of `prefix` and the next character. */
function findExtensions(prefix: string, text: string): string[] {
  const extensions = new Set<string>();
  let index = text.indexOf(prefix);
  while (index !== -1 && index < text.length) {
    extensions.add(text.slice(index, index + prefix.length + 1));
    index = text.indexOf(prefix, index + 1);
  }
  return [...extensions];
}

/**
 * Returns the substrings of `text` that `key` can become as a Korean keyboard finishes composing
 * it: the last syllable may grow (냉자 to 냉장) or pass its last consonant to the next (펱 to 페트).
 */
export function findCompletions(key: string, text: string): string[] {
  if (!HANGUL_ENDING.test(key)) return [];
  const typedJamo = disassemble(key);
  const prefixes = new Set([key.slice(0, -1), removeLastCharacter(key)]);
  return [...prefixes]
    .flatMap((prefix) => findExtensions(prefix, text))
    .filter((candidate) => disassemble(candidate).startsWith(typedJamo));
}
