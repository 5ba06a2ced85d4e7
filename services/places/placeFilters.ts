import { getExactTerms } from "@/content/glossary/exactTerms";
import { foldDocument, hasAllTerms } from "@/content/glossary/searchDocument";
import { getPlaceDocument, PLACE_TAGS } from "@/content/places/placeDocument";
import type { Place, PlaceFilters } from "@/contract/places";

/** Whether a search with `filters` would find `place` if it were verified. */
export function matchesPlaceFilters(place: Place, filters: PlaceFilters): boolean {
  if (filters.category && filters.category !== place.category) return false;
  if (filters.korean_spoken && !place.korean_spoken) return false;
  const terms = getExactTerms(filters.q ?? "", PLACE_TAGS);
  return hasAllTerms(foldDocument(getPlaceDocument(place)), terms);
}
