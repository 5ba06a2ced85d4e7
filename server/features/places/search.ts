import { CATEGORY_NAMES, PLACE_CATEGORIES } from "@/contract/places";
import type { Database } from "@/server/infrastructure/database/connection";
import { createTextSearch, type SearchEntry } from "@/server/services/search/textSearch";

import { type PlaceRecord, places, placeSearchEntries as entries } from "./tables";
import { IS_LISTED } from "./visibility";

export const placeSearch = createTextSearch(entries, places.seq, PLACE_CATEGORIES);

type IndexedFields = Pick<PlaceRecord, "seq" | "category" | "name" | "address" | "description">;

export function buildPlaceSearchEntry(place: IndexedFields): SearchEntry {
  const fields = [place.name, place.address, place.description, CATEGORY_NAMES[place.category]];
  return placeSearch.buildEntry(place.seq, place.category, fields);
}

export function indexPlace(tx: Database, place: PlaceRecord): Promise<void> {
  return placeSearch.upsertEntry(tx, buildPlaceSearchEntry(place));
}

/** Whether a search for `q` finds a verified place. */
export async function hasListedMatch(db: Database, q: string): Promise<boolean> {
  const search = placeSearch.parseSearch({ q });
  const matches = await db
    .select({ seq: places.seq })
    .from(places)
    .where(search.buildCondition(IS_LISTED, 1))
    .prepare(`place_match_${search.variant}`)
    .execute(search.values);
  return matches.length > 0;
}
