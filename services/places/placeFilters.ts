import { getExactTerms } from "@/content/glossary/exactTerms";
import { foldDocument, hasAllTerms } from "@/content/glossary/searchDocument";
import { getPlaceDocument, PLACE_TAGS } from "@/content/places/placeDocument";
import type { Instant } from "@/contract/japanTime";
import { isOpenAt, isOpenOnDate } from "@/contract/openingHours";
import type { Place, PlaceFilters } from "@/contract/places";

import { listEntryHours, type PlaceEntry } from "./placeEntry";

/** Unknown hours match neither `open_now` nor `open_on`. */
export function matchesOpeningFilters(
  entry: PlaceEntry,
  { open_now, open_on }: PlaceFilters,
  now: Instant,
): boolean {
  if (open_on && !isOpenOnDate(entry.hours, open_on)) return false;
  return !open_now || listEntryHours(entry).some((hours) => isOpenAt(hours, now));
}

/** Whether a search with `filters` would find `place` if it were verified and open. */
export function matchesPlaceFilters(place: Place, filters: PlaceFilters): boolean {
  if (filters.category && filters.category !== place.category) return false;
  if (filters.korean_spoken && !place.korean_spoken) return false;
  const terms = getExactTerms(filters.q ?? "", PLACE_TAGS);
  return hasAllTerms(foldDocument(getPlaceDocument(place)), terms);
}
