import type { Spelling } from "@/content/glossary/spellings";
import { toKeyText } from "@/contract/matching";
import { createLazy, memoize } from "@/contract/memoize";

import { groupByNumber } from "./grouping";

/** One Latin letter is in most fields, and three are as selective as a Hangul syllable. */
const LATIN_GRAM_LENGTH = 3;
const MAX_SCANNED_ITEM_COUNT = 50;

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
  /** Returns the fields that may match `spelling`, only of the item indexes in `items` if given. */
  findFields(spelling: Spelling, items?: ReadonlyMap<number, unknown>): readonly IndexedField[];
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

function filterByKey(fields: IndexedField[], key: string): IndexedField[] {
  return fields.filter((field) => field.key.includes(key));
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

  /** `findOffset` returns the offset of the next match in `allKeys` from `start`, or -1. */
  function scanFields(findOffset: (start: number) => number): IndexedField[] {
    const foundFields: IndexedField[] = [];
    let offset = findOffset(0);
    while (offset !== -1) {
      const index = findLineIndex(keyOffsets, offset);
      foundFields.push(indexedFields[index] as IndexedField);
      offset = findOffset(keyOffsets[index + 1] as number);
    }
    return foundFields;
  }

  function findFieldsWithCharacter(characterClass: string): IndexedField[] {
    const regExp = new RegExp(characterClass, "g");
    return scanFields((start) => {
      regExp.lastIndex = start;
      return regExp.test(allKeys) ? regExp.lastIndex - 1 : -1;
    });
  }

  const findFieldsWithGram = memoize((gram) => scanFields((start) => allKeys.indexOf(gram, start)));
  const getFieldsByItem = createLazy(() =>
    groupByNumber(indexedFields, ({ itemIndex }) => itemIndex),
  );

  /** Tests only the fields with the first or the last n-gram of `key`, whichever is rarer. */
  function findFieldsWithKey(key: string): IndexedField[] {
    const gramLength = /^[a-z]/.test(key) ? LATIN_GRAM_LENGTH : 1;
    const withFirst = findFieldsWithGram(key.slice(0, gramLength));
    if (key.length <= gramLength) return withFirst;
    const withLast = findFieldsWithGram(key.slice(-gramLength));
    return filterByKey(withFirst.length < withLast.length ? withFirst : withLast, key);
  }

  function findFields(
    { key, nextCharacter = "." }: Spelling,
    items?: ReadonlyMap<number, unknown>,
  ): readonly IndexedField[] {
    // One character is in thousands of fields, so it is faster to test those of a few items.
    if (items && key.length <= 1 && items.size <= MAX_SCANNED_ITEM_COUNT)
      return [...items.keys()].flatMap((index) => filterByKey(getFieldsByItem()[index] ?? [], key));
    const foundFields =
      key === "" ? findFieldsWithCharacter(nextCharacter) : findFieldsWithKey(key);
    return items ? foundFields.filter(({ itemIndex }) => items.has(itemIndex)) : foundFields;
  }

  return { findFields };
}
