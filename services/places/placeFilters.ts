import { getExactTerms } from "@/content/glossary/exactTerms";
import { foldDocument, hasAllTerms } from "@/content/glossary/searchDocument";
import { getPlaceDocument, PLACE_TAGS } from "@/content/places/placeDocument";
import type { Instant } from "@/contract/japanTime";
import { isOpenAt, isOpenOnDate, type OpeningHours } from "@/contract/openingHours";
import type { Place, PlaceFilters } from "@/contract/places";

/** Unknown hours match neither `open_now` nor `open_on`. */
export function matchesOpeningFilters(
  hours: OpeningHours | null,
  { open_now, open_on }: PlaceFilters,
  now: Instant,
): boolean {
  return (!open_now || isOpenAt(hours, now)) && (!open_on || isOpenOnDate(hours, open_on));
}

/** Whether a search with `filters` would find `place` if it were verified and open. */
export function matchesPlaceFilters(place: Place, filters: PlaceFilters): boolean {
  if (filters.category && filters.category !== place.category) return false;
  if (filters.korean_spoken && !place.korean_spoken) return false;
  const terms = getExactTerms(filters.q ?? "", PLACE_TAGS);
  return hasAllTerms(foldDocument(getPlaceDocument(place)), terms);
}
