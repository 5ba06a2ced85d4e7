import { foldText, matchKey, searchKeys } from "@/contract/matching";

import { findCompletions } from "./hangulCompletion";
import { keyMatcher } from "./keyMatcher";
import { AS_WRITTEN, INITIAL_CONSONANTS, ROMAJI, type Spelling } from "./spellings";

export type SearchFields = {
  /** Titles and kana readings. These and the aliases are found however they are spelled. */
  names: readonly string[];
  aliases?: readonly string[];
  /** Longer text, found only as written and ranked last. */
  text?: readonly string[];
};

type Field = { kind: keyof SearchFields; folded: string; unspaced: string };
/** An item's fields in one spelling. `unspaced` rules most items out with one comparison. */
type Entry = { fields: Field[]; unspaced: string };

// A rank is the sum of these and of a fraction for the field's length. The lowest comes first.
const MATCH_RANK = { whole: 0, word: 2, wordStart: 4, midWord: 6 };
const KIND_RANK = { names: 0, aliases: 1, text: 8 };
const NO_MATCH = Infinity;

const FIELD_KINDS = ["names", "aliases", "text"] as const;
const SPELLINGS = [AS_WRITTEN, ROMAJI, INITIAL_CONSONANTS];
/** A completion counts only at the start of a word, so 비자 doesn't return 티비장. */
const AT_WORD_START: Spelling = { ...AS_WRITTEN, midWordFrom: Infinity };
const PUNCTUATION = /[\p{P}\p{S}]/gu;

function createField(kind: Field["kind"], folded: string): Field {
  return { kind, folded, unspaced: folded.replace(/ /g, "") };
}

function createEntry(fields: Field[]): Entry {
  return { fields, unspaced: fields.map(({ unspaced }) => unspaced).join("\n") };
}

function foldFields(source: SearchFields): Field[] {
  return FIELD_KINDS.flatMap((kind) =>
    [...new Set(source[kind])].map((value) => createField(kind, foldText(value))),
  );
}

function convertFields(fields: Field[], spelling: Spelling): Field[] {
  return fields
    .filter(({ kind }) => kind !== "text")
    .map(({ kind, folded }) => createField(kind, spelling.convert(folded)));
}

function createRanker(typedKey: string, spelling: Spelling): (entry: Entry) => number {
  const key = spelling.convert(typedKey);
  const canMatchMidWord = key.length >= spelling.midWordFrom;
  let matchesAcrossSpaces: ((folded: string) => boolean) | undefined;

  function rankMatch({ folded, unspaced }: Field): number {
    if (!unspaced.includes(key)) return NO_MATCH;
    if (unspaced === key) return MATCH_RANK.whole;
    const words = ` ${folded.replace(PUNCTUATION, " ")} `;
    if (words.includes(` ${key} `)) return MATCH_RANK.word;
    if (words.includes(` ${key}`)) return MATCH_RANK.wordStart;
    if (folded.includes(key)) return canMatchMidWord ? MATCH_RANK.midWord : NO_MATCH;
    matchesAcrossSpaces ??= keyMatcher(key);
    return matchesAcrossSpaces(folded) ? MATCH_RANK.wordStart : NO_MATCH;
  }

  function rankField(field: Field): number {
    const { length } = field.unspaced;
    return rankMatch(field) + KIND_RANK[field.kind] + length / (length + 1);
  }

  return ({ fields, unspaced }) =>
    unspaced.includes(key) ? Math.min(...fields.map(rankField)) : NO_MATCH;
}

/**
 * A search over `items` by match key, romaji or initial consonants, best match first. An item needs
 * every word of the query. The last syllable is treated as incomplete only when nothing matches
 * otherwise, so 가스 doesn't return 가습기. Each spelling is indexed when a query first needs it.
 */
export function createSearch<Item>(
  items: readonly Item[],
  getFields: (item: Item) => SearchFields,
): (query: string) => Item[] {
  const entriesBySpelling = new Map<Spelling, Entry[]>();

  function buildEntries(spelling: Spelling): Entry[] {
    if (spelling === AS_WRITTEN)
      return items.map((item) => createEntry(foldFields(getFields(item))));
    return getEntries(AS_WRITTEN).map(({ fields }) => createEntry(convertFields(fields, spelling)));
  }

  function getEntries(spelling: Spelling): Entry[] {
    const entries = entriesBySpelling.get(spelling) ?? buildEntries(spelling);
    entriesBySpelling.set(spelling, entries);
    return entries;
  }

  function getBestRanks(rankLists: number[][]): number[] {
    return items.map((_, index) =>
      rankLists.reduce((bestRank, ranks) => Math.min(bestRank, ranks[index] ?? NO_MATCH), NO_MATCH),
    );
  }

  /** Returns each item's best rank for `key`, among the spellings that `key` may be in. */
  function rankByKey(key: string): number[] {
    const spellings = SPELLINGS.filter(({ keys }) => keys.test(key));
    return getBestRanks(
      spellings.map((spelling) => getEntries(spelling).map(createRanker(key, spelling))),
    );
  }

  /** Returns each item's best rank for any completion of `composingKey`. */
  function rankByCompletions(composingKey: string): number[] {
    const entries = getEntries(AS_WRITTEN);
    const keys = findCompletions(composingKey, entries.map(({ unspaced }) => unspaced).join("\n"));
    return getBestRanks(keys.map((key) => entries.map(createRanker(key, AT_WORD_START))));
  }

  function findItemsByKeys(keys: string[], isComposing: boolean): Item[] {
    const ranksByKey = keys.map((key, index) =>
      isComposing && index === keys.length - 1 ? rankByCompletions(key) : rankByKey(key),
    );
    return items
      .map((item, index) => ({
        item,
        rank: ranksByKey.reduce((sum, ranks) => sum + (ranks[index] ?? NO_MATCH), 0),
      }))
      .filter(({ rank }) => rank < NO_MATCH)
      .sort((a, b) => a.rank - b.rank)
      .map(({ item }) => item);
  }

  function findItemsByQuery(query: string, { isComposing }: { isComposing: boolean }): Item[] {
    const keys = searchKeys(query);
    if (keys.length === 0) return [];
    // 전자 레인지 is first of all 전자레인지, and only then two words in any order.
    const keyLists = keys.length > 1 ? [[matchKey(query)], keys] : [keys];
    return [...new Set(keyLists.flatMap((keyList) => findItemsByKeys(keyList, isComposing)))];
  }

  return (query) => {
    const results = findItemsByQuery(query, { isComposing: false });
    return results.length > 0 ? results : findItemsByQuery(query, { isComposing: true });
  };
}
