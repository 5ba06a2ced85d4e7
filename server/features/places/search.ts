import { and, arrayContains, eq, sql } from "drizzle-orm";

import { keyPattern } from "@/contract/matching";
import { CATEGORY_NAMES, PLACE_CATEGORIES } from "@/contract/places";
import type { Database } from "@/server/infrastructure/database/connection";
import { getKeyGrams } from "@/server/services/search/grams";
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

/** Whether one field of a verified place contains the match key `key`. Equivalents do not count. */
export async function isTermInListedPlace(db: Database, key: string): Promise<boolean> {
  const containsKey = sql`${entries.folded} ~ ${keyPattern(key)}`;
  const found = await db
    .select({ seq: entries.seq })
    .from(entries)
    .innerJoin(places, eq(places.seq, entries.seq))
    .where(and(arrayContains(entries.grams, getKeyGrams(key)), containsKey, IS_LISTED))
    .limit(1);
  return found.length > 0;
}
