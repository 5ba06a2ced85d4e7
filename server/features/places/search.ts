import {
  getPlaceDocument,
  PLACE_DOCUMENT_VERSION,
  PLACE_TAGS,
  type SearchablePlace,
} from "@/content/places/placeDocument";
import { PLACE_CATEGORIES } from "@/contract/places";
import type { Context } from "@/server/context";
import { isAnyOf } from "@/server/infrastructure/database/conditions";
import type { Database } from "@/server/infrastructure/database/connection";
import { scheduleReindexing } from "@/server/services/search/reindexing";
import type { SearchEntry } from "@/server/services/search/searchEntries";
import { createTextSearch } from "@/server/services/search/textSearch";

import { type PlaceRecord, places, placeSearchEntries } from "./tables";
import { IS_LISTED } from "./visibility";

export const placeSearch = createTextSearch({
  entries: placeSearchEntries,
  seq: places.seq,
  partitions: PLACE_CATEGORIES,
  tags: PLACE_TAGS,
  documentVersion: PLACE_DOCUMENT_VERSION,
});

export function buildPlaceSearchEntry(place: SearchablePlace & { seq: number }): SearchEntry {
  return placeSearch.buildEntry(place.seq, place.category, getPlaceDocument(place));
}

export function indexPlace(tx: Database, place: PlaceRecord): Promise<void> {
  return placeSearch.upsertEntry(tx, buildPlaceSearchEntry(place));
}

export function schedulePlaceReindexing(context: Context): void {
  scheduleReindexing(context, "reindex_places", async (tx) => {
    const seqs = await placeSearch.lockOutdatedEntries(tx);
    const rows = await tx.select().from(places).where(isAnyOf(places.seq, seqs));
    for (const place of rows) await indexPlace(tx, place);
    return rows.length;
  });
}

/** Whether a search for `q` finds a verified place. */
export async function hasListedMatch(db: Database, q: string): Promise<boolean> {
  const search = placeSearch.parseSearch({ q });
  const matches = await db
    .select({ seq: places.seq })
    .from(places)
    .where(search.buildCondition(IS_LISTED, { limit: 1 }))
    .prepare(`place_match_${search.variant}`)
    .execute(search.values);
  return matches.length > 0;
}
