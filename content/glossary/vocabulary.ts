import { WORDS } from "@/content/learning/words";
import { STATIONS } from "@/content/places/stations";
import { listKoreanWardNames, WARDS } from "@/content/wards";
import { plainNames, WASTE_ITEMS } from "@/content/waste/items";
import { DEPARTMENT_NAMES } from "@/contract/departments";
import { getSearchKey, toKeyText } from "@/contract/matching";
import { getSoundKey } from "@/contract/soundKey";

import { listEquivalentKeys, listGlossaryEntries } from "./equivalents";
import { INTENT_WORDS, OTHER_VENUES } from "./intentWords";
import { isSafeKey } from "./leftOut";
import { SYNONYMS } from "./synonyms";

const PHONETIC_KEY = /^[가-힣ぁ-ゖー]{2,}$/;
/** One Japanese character or two kana occur in too many other words. */
const SHORT_JAPANESE_KEY = /^([^가-힣]|[ぁ-ゖー]{2})$/;

let relatedKeysByKey: Map<string, string[]> | undefined;
let keysBySound: Map<string, string[]> | undefined;

function listGroups(): string[][] {
  return [
    ...listGlossaryEntries(),
    ...SYNONYMS.map((group) => group.split(" ")),
    ...Object.values(INTENT_WORDS).flatMap(({ topics }) => topics.map((topic) => [topic])),
    ...OTHER_VENUES.map((venue) => [venue]),
    ...WORDS.map(({ ko, ja, reading }) => [ko, ja, reading]),
    ...WASTE_ITEMS.flatMap(({ name_ko }) => plainNames(name_ko).map((name) => [name])),
    ...WARDS.map((ward) => listKoreanWardNames(ward).filter(isSafeKey)),
    ...STATIONS.map(({ name_ko, name_ja, aliases }) => [name_ko, name_ja, ...aliases]),
    ...Object.values(DEPARTMENT_NAMES).map(({ ko, ja }) => [ko, ja]),
  ];
}

function getVocabulary(): Map<string, string[]> {
  if (relatedKeysByKey) return relatedKeysByKey;
  relatedKeysByKey = new Map();
  for (const group of listGroups()) {
    const keys = group.map(getSearchKey);
    for (const key of keys) relatedKeysByKey.set(key, keys.concat(relatedKeysByKey.get(key) ?? []));
  }
  return relatedKeysByKey;
}

function buildSoundIndex(): Map<string, string[]> {
  const index = new Map<string, string[]>();
  for (const key of getVocabulary().keys()) {
    if (!PHONETIC_KEY.test(key)) continue;
    const soundKey = getSoundKey(key);
    index.set(soundKey, [...(index.get(soundKey) ?? []), key]);
  }
  return index;
}

/** Whether the folded `word` is a glossary term, a synonym, or a name in the bundled content. */
export function isKnownWord(word: string): boolean {
  return getVocabulary().has(toKeyText(word));
}

/** Returns the keys of the synonyms, translations and short forms of `key` and of its equivalents. */
export function listRelatedKeys(key: string): string[] {
  return [key, ...listEquivalentKeys(key)]
    .flatMap((equalKey) => getVocabulary().get(equalKey) ?? [])
    .filter((relatedKey) => !SHORT_JAPANESE_KEY.test(relatedKey));
}

/** Returns the keys of the known words that have `soundKey`. */
export function findKeysBySound(soundKey: string): string[] {
  keysBySound ??= buildSoundIndex();
  return keysBySound.get(soundKey) ?? [];
}
