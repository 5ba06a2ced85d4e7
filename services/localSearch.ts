import { foldText, keyMatcher, matchKey, searchKeys } from "@/contract/matching";

import { AS_WRITTEN, HALF_TYPED, INITIAL_CONSONANTS, ROMAJI, type Spelling } from "./spellings";

export type SearchFields = {
  /** Titles and kana readings. These and the aliases are found however they are spelled. */
  names: readonly string[];
  aliases?: readonly string[];
  /** Longer text, found only as written and ranked last. */
  text?: readonly string[];
};

type Field = { kind: keyof SearchFields; folded: string; unspaced: string; words: string };
/** An item's fields in one spelling. `unspaced` rules most items out with one comparison. */
type Entry = { fields: Field[]; unspaced: string };

// A rank is the sum of these and of a fraction for the field's length. The lowest comes first.
const FIT_RANK = { whole: 0, word: 2, wordStart: 4, midWord: 6 };
const KIND_RANK = { names: 0, aliases: 1, text: 8 };
const NO_MATCH = Infinity;

const FULLY_TYPED = [AS_WRITTEN, ROMAJI, INITIAL_CONSONANTS];
const PUNCTUATION = /[\p{P}\p{S}]/gu;

function toEntry(source: SearchFields, spelling: Spelling): Entry {
  const kinds: Field["kind"][] =
    spelling === AS_WRITTEN ? ["names", "aliases", "text"] : ["names", "aliases"];
  const fields = kinds.flatMap((kind) =>
    [...new Set(source[kind])].map((value) => {
      const folded = spelling.convert(foldText(value));
      const words = ` ${folded.replace(PUNCTUATION, " ")} `;
      return { kind, folded, unspaced: folded.replace(/ /g, ""), words };
    }),
  );
  return { fields, unspaced: fields.map(({ unspaced }) => unspaced).join("\n") };
}

function rankerFor(typed: string, spelling: Spelling): (entry: Entry) => number {
  const key = spelling.convert(typed);
  const mayBeMidWord = key.length >= spelling.midWordFrom;
  let acrossSpaces: ((folded: string) => boolean) | undefined;

  function fit({ folded, unspaced, words }: Field): number {
    if (!unspaced.includes(key)) return NO_MATCH;
    if (unspaced === key) return FIT_RANK.whole;
    if (words.includes(` ${key} `)) return FIT_RANK.word;
    if (words.includes(` ${key}`)) return FIT_RANK.wordStart;
    if (folded.includes(key)) return mayBeMidWord ? FIT_RANK.midWord : NO_MATCH;
    acrossSpaces ??= keyMatcher(key);
    return acrossSpaces(folded) ? FIT_RANK.wordStart : NO_MATCH;
  }

  function rank(field: Field): number {
    return fit(field) + KIND_RANK[field.kind] + field.unspaced.length / (field.unspaced.length + 1);
  }

  return ({ fields, unspaced }) =>
    unspaced.includes(key) ? Math.min(...fields.map(rank)) : NO_MATCH;
}

/**
 * A search over bundled items, by match key, romaji or initial consonants, best match first. An item
 * needs every word of the query. Only when nothing has them is the last syllable read as half
 * typed, so 가스 doesn't bring up 가습기. Each spelling is indexed when a query first needs it.
 */
export function createSearch<Item>(
  items: readonly Item[],
  fieldsOf: (item: Item) => SearchFields,
): (query: string) => Item[] {
  const indexes = new Map<Spelling, Entry[]>();

  function indexOf(spelling: Spelling): Entry[] {
    const index = indexes.get(spelling) ?? items.map((item) => toEntry(fieldsOf(item), spelling));
    indexes.set(spelling, index);
    return index;
  }

  /** Each item's best rank for the key among the spellings that the key may be in. */
  function ranksOf(key: string, spellings: Spelling[]): number[] {
    const best = items.map(() => NO_MATCH);
    for (const spelling of spellings.filter(({ keys }) => keys.test(key))) {
      const rank = rankerFor(key, spelling);
      indexOf(spelling).forEach((entry, at) => {
        best[at] = Math.min(best[at] ?? NO_MATCH, rank(entry));
      });
    }
    return best;
  }

  function having(keys: string[], lastSpellings: Spelling[]): Item[] {
    const ranksByKey = keys.map((key, at) =>
      ranksOf(key, at === keys.length - 1 ? lastSpellings : FULLY_TYPED),
    );
    return items
      .map((item, at) => ({
        item,
        rank: ranksByKey.reduce((sum, ranks) => sum + (ranks[at] ?? NO_MATCH), 0),
      }))
      .filter(({ rank }) => rank < NO_MATCH)
      .sort((a, b) => a.rank - b.rank)
      .map(({ item }) => item);
  }

  function find(query: string, lastSpellings: Spelling[]): Item[] {
    const keys = searchKeys(query);
    if (keys.length === 0) return [];
    // 전자 레인지 is first of all 전자레인지, and only then two words in any order.
    const readings = keys.length > 1 ? [[matchKey(query)], keys] : [keys];
    return [...new Set(readings.flatMap((reading) => having(reading, lastSpellings)))];
  }

  return (query) => {
    const found = find(query, FULLY_TYPED);
    return found.length > 0 ? found : find(query, [HALF_TYPED]);
  };
}
