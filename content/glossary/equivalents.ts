import { WORDS } from "@/content/learning/words";
import { WARDS } from "@/content/wards";
import { LISTED_WASTE_ITEMS, plainNames, type WasteItem } from "@/content/waste/items";
import { getSearchKey } from "@/contract/matching";

import { isSafeKey } from "./leftOut";
import { NEIGHBOURHOODS, THINGS, TRADES_AND_ERRANDS } from "./terms";

/** Equal terms as they are shown, by search key. */
type Group = ReadonlyMap<string, string>;

let groupByKey: Map<string, Group> | undefined;

/**
 * 냉장고·냉동고 and 冷蔵庫・冷凍庫 give two pairs. A description such as 豆腐の容器 gives none, nor
 * does a name that needs its brackets to equal the Korean: 自転車（電動式） for 전동 자전거.
 */
function wastePairs({ name_ko, name_ja }: WasteItem): string[][] {
  const [korean, japanese] = [plainNames(name_ko), plainNames(name_ja)];
  const needsBrackets = name_ja.includes("（") && !name_ko.includes("(");
  if (korean.length !== japanese.length || japanese.join().includes("の") || needsBrackets)
    return [];
  return korean.map((name, at) => [name, ...japanese.slice(at, at + 1)]);
}

/** Returns every group of equal terms, including the terms that are unsafe as equivalents. */
export function listGlossaryEntries(): string[][] {
  return [
    ...WORDS.map(({ ko, ja }) => [ko, ja]),
    ...LISTED_WASTE_ITEMS.flatMap(wastePairs),
    ...WARDS.map(({ name_ko, name_ja }) => [name_ko, name_ja]),
    ...[...THINGS, ...TRADES_AND_ERRANDS, ...NEIGHBOURHOODS].map((entry) => entry.split("=")),
  ];
}

function buildGroups(): Map<string, Group> {
  const groups = new Map<string, Group>();
  for (const entry of listGlossaryEntries()) {
    const terms = entry
      .map((term) => [getSearchKey(term), term] as const)
      .filter(([key]) => isSafeKey(key));
    const joined = new Map([...terms.flatMap(([key]) => [...(groups.get(key) ?? [])]), ...terms]);
    for (const key of joined.keys()) groups.set(key, joined);
  }
  return groups;
}

function listOtherTerms(key: string): [key: string, shown: string][] {
  groupByKey ??= buildGroups();
  return [...(groupByKey.get(key) ?? [])].filter(([otherKey]) => otherKey !== key);
}

/** The other spellings of a whole term, in Korean and Japanese: 치과 gives 歯医者 and 歯科. */
export function equivalentsOf(term: string): string[] {
  return listOtherTerms(getSearchKey(term)).map(([, shown]) => shown);
}

/** Like `equivalentsOf`, from a search key to search keys. */
export function listEquivalentKeys(key: string): string[] {
  return listOtherTerms(key).map(([otherKey]) => otherKey);
}

/** Returns the search keys of every group that has a term in `keyText`, which has no spaces. */
export function findEquivalentKeys(keyText: string): string[] {
  groupByKey ??= buildGroups();
  return [...groupByKey]
    .filter(([key]) => keyText.includes(key))
    .flatMap(([, group]) => [...group.keys()]);
}
