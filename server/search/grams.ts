const LONGEST_GRAM = 3;
const FNV_OFFSET = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Hashes each run of `size` characters to a positive int4. A collision only costs a recheck. */
function hashRuns(characters: string[], size: number): number[] {
  return characters.slice(size - 1).map((_, start) => {
    let hash = FNV_OFFSET;
    for (const character of characters.slice(start, start + size)) {
      hash = Math.imul(hash ^ (character.codePointAt(0) ?? 0), FNV_PRIME);
    }
    return hash >>> 1;
  });
}

/** Every run of one to three characters within a field of folded text, spaces left out. */
export function gramsOfText(folded: string): number[] {
  const fields = folded.replaceAll(" ", "").split("\n");
  const grams = fields.flatMap((field) =>
    [1, 2, LONGEST_GRAM].flatMap((size) => hashRuns([...field], size)),
  );
  return [...new Set(grams)];
}

/** Grams that every text which holds the match key has. */
export function gramsOfKey(key: string): number[] {
  const characters = [...key];
  return [...new Set(hashRuns(characters, Math.min(characters.length, LONGEST_GRAM)))];
}
