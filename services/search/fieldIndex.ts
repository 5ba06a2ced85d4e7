import { toKeyText } from "@/contract/matching";
import { memoize } from "@/contract/memoize";

/** A Latin letter is in more fields than this, and then scanning all is faster than testing each. */
const MAX_FILTERED_FIELD_COUNT = 400;

export interface Field {
  itemIndex: number;
  /** Folded, so it is one line. */
  text: string;
  weight: number;
}

export interface IndexedField extends Field {
  /** The search key of `text`. */
  key: string;
  /** The words of `text`, each between spaces. They are computed when the field is first scored. */
  words: string | undefined;
}

export interface FieldIndex {
  /** Returns the fields whose search key contains `key`. */
  findFields(key: string): readonly IndexedField[];
}

/** Returns the offset at which each of `lines` starts once joined, and the offset after the last. */
function listLineOffsets(lines: string[]): number[] {
  const offsets = [0];
  lines.forEach((line, index) => offsets.push((offsets[index] as number) + line.length + 1));
  return offsets;
}

/** Returns the index of the line that contains `offset`, by binary search. */
function findLineIndex(lineOffsets: number[], offset: number): number {
  let low = 0;
  let high = lineOffsets.length - 1;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if ((lineOffsets[middle] as number) <= offset) low = middle;
    else high = middle;
  }
  return low;
}

/**
 * Indexes `fields` as one string with a line for each, so that converting and scanning them are a few
 * calls of native code. `convertText` must keep line breaks.
 */
export function createFieldIndex(
  fields: readonly Field[],
  convertText = (text: string): string => text,
): FieldIndex {
  const allText = convertText(fields.map(({ text }) => text).join("\n"));
  const allKeys = toKeyText(allText).replaceAll(" ", "");
  const texts = allText.split("\n");
  const keys = allKeys.split("\n");
  const keyOffsets = listLineOffsets(keys);
  const indexedFields = fields.map(({ itemIndex, weight }, index): IndexedField => ({
    itemIndex,
    weight,
    text: texts[index] as string,
    key: keys[index] as string,
    words: undefined,
  }));

  function scanFields(key: string): IndexedField[] {
    const foundFields: IndexedField[] = [];
    let offset = allKeys.indexOf(key);
    while (offset !== -1) {
      const index = findLineIndex(keyOffsets, offset);
      foundFields.push(indexedFields[index] as IndexedField);
      offset = allKeys.indexOf(key, keyOffsets[index + 1]);
    }
    return foundFields;
  }

  const findFieldsWithCharacter = memoize(scanFields);

  function findFields(key: string): readonly IndexedField[] {
    if (key === "") return indexedFields;
    const candidates = findFieldsWithCharacter(key.charAt(0));
    if (key.length === 1) return candidates;
    if (candidates.length > MAX_FILTERED_FIELD_COUNT) return scanFields(key);
    return candidates.filter((field) => field.key.includes(key));
  }

  return { findFields };
}
