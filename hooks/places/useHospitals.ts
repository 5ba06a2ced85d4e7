import { OSAKA_PREFECTURE, type Point } from "@/contract/geography";
import type { PlaceFilters } from "@/contract/places";
import { useCurrentMinute } from "@/hooks/ui/useCurrentMinute";
import { findPublicEntries } from "@/services/places/bundledPlaces";
import {
  createListingEntry,
  type PlaceEntry,
  sortEntriesByDistance,
  sortOpenFirst,
} from "@/services/places/placeEntry";

import { usePlacesInViewport } from "./usePlacesInViewport";

/** The public clinics and the listings that speak Korean: open ones first, then nearest to `origin`. */
export function useHospitals(
  filters: PlaceFilters,
  origin: Point,
): { entries: PlaceEntry[]; hasListingsFailed: boolean } {
  const now = useCurrentMinute();
  const hospitalFilters = { ...filters, category: "hospital" } as const;
  const query = usePlacesInViewport(OSAKA_PREFECTURE, {
    ...hospitalFilters,
    korean_spoken: "true",
  });
  // Placeholder data belongs to the previous filters, and would list another department.
  const listings = query.isPlaceholderData ? [] : (query.data?.items ?? []);
  const entries = sortEntriesByDistance(
    [...listings.map(createListingEntry), ...findPublicEntries(hospitalFilters, now)],
    origin,
  );
  return {
    entries: filters.open_on ? entries : sortOpenFirst(entries, now),
    hasListingsFailed: query.isLoadingError,
  };
}
