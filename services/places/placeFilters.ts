import { spellingsOf } from "@/content/glossary/spellings";
import { foldText, searchKeys } from "@/contract/matching";
import { CATEGORY_NAMES, type Place, type PlaceFilters } from "@/contract/places";

/** Whether a search with `filters` would find `place` if it were verified. */
export function matchesPlaceFilters(place: Place, filters: PlaceFilters): boolean {
  if (filters.category && filters.category !== place.category) return false;
  if (filters.korean_spoken && !place.korean_spoken) return false;
  const text = foldText(
    place.name,
    place.address,
    place.description,
    CATEGORY_NAMES[place.category],
  );
  return searchKeys(filters.q ?? "").every((key) =>
    spellingsOf(key).some(({ pattern }) => new RegExp(pattern, "u").test(text)),
  );
}
