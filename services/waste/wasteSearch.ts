import { plainNames, WASTE_ITEMS, type WasteItem } from "@/content/waste/items";
import { NON_BURNABLE_NOTICE, WASTE_STREAMS, type WasteStreamId } from "@/content/waste/streams";
import { matchKey } from "@/contract/matching";

import { createSearch, type SearchFields } from "@/services/search/localSearch";

type WasteResults = { items: WasteItem[]; notice: string | null };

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
  };
}

const searchItems = createSearch(WASTE_ITEMS, getWasteSearchFields);

/** The items that a query names, best first, and after them those of a stream that it names. */
export function searchWaste(query: string): WasteResults {
  const key = matchKey(query);
  const streamId = BURNABLE.test(key) ? "regular" : STREAM_BY_NAME.get(key);
  const ofStream = WASTE_ITEMS.filter(({ stream }) => stream.id === streamId);
  return {
    items: [...new Set([...searchItems(query), ...ofStream])],
    notice: NON_BURNABLE.test(key) ? NON_BURNABLE_NOTICE : null,
  };
}
