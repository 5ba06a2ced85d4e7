import { plainNames, WASTE_ITEMS, type WasteItem } from "@/content/waste/items";
import { NON_BURNABLE_NOTICE, WASTE_STREAMS, type WasteStreamId } from "@/content/waste/streams";
import { matchKey } from "@/contract/matching";

import { createSearchIndex, type SearchFields } from "@/services/search/localSearch";
import { createSpellingIndex } from "@/services/search/nearSpellings";

export type WasteResult = WasteItem & { missingWord?: string };
type WasteResults = { items: WasteResult[]; notice: string | null };

/** Words that ask how to dispose of any item: 냉장고 버리는 법. */
const DISPOSAL_WORDS = ["버리기 버리는 처리 분리배출 수거 쓰레기 捨て方"];

// Both are tested against a match key, which has no spaces or katakana.
const NON_BURNABLE =
  /^불연|안타는|타지않는|못태우는|不燃|[燃も](え|やせ|やさ)ない|^ふねん|^funen|moenai|모에나이/;
const BURNABLE = /^(타는쓰레기|가연성?(쓰레기)?|可燃(ごみ)?|[燃も](える|やす|やせる)ごみ)$/;

const STREAM_BY_NAME = new Map<string, WasteStreamId>(
  WASTE_STREAMS.flatMap(({ id, name_ko, name_ja }) =>
    [name_ko, name_ja].map((name) => [matchKey(name), id] as const),
  ),
);

export function getWasteSearchFields({
  name_ko,
  name_ja,
  reading,
  synonyms,
}: WasteItem): SearchFields {
  return {
    names: [name_ko, name_ja, ...plainNames(reading)],
    aliases: [...plainNames(name_ko), ...plainNames(name_ja), ...synonyms],
    context: DISPOSAL_WORDS,
  };
}

const wasteIndex = createSearchIndex(WASTE_ITEMS, getWasteSearchFields);
const spellingIndex = createSpellingIndex(WASTE_ITEMS, getWasteSearchFields);
export const WASTE_WARM_UP_STEPS = [...wasteIndex.warmUpSteps, ...spellingIndex.warmUpSteps];

/** Returns the near spellings of `query` that find an item. */
export function listWasteSpellings(query: string): string[] {
  return spellingIndex
    .listCorrections(query)
    .filter((spelling) => wasteIndex.search(spelling).length > 0);
}

/** The items that a query names, best first, and after them those of a stream that it names. */
export function searchWaste(query: string): WasteResults {
  const key = matchKey(query);
  const streamId = BURNABLE.test(key) ? "regular" : STREAM_BY_NAME.get(key);
  const notice = NON_BURNABLE.test(key) ? NON_BURNABLE_NOTICE : null;
  const isAboutStream = streamId !== undefined || notice !== null;
  const namedItems = wasteIndex
    .search(query)
    .filter(({ type }) => type === "exact" || !isAboutStream)
    .map(({ item, missingWord }) => (missingWord ? { ...item, missingWord } : item));
  const ofStream = WASTE_ITEMS.filter(({ stream }) => stream.id === streamId);
  return { items: [...new Set([...namedItems, ...ofStream])], notice };
}
