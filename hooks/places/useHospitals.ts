import { OSAKA_PREFECTURE, type Point } from "@/contract/geography";
import type { PlaceFilters } from "@/contract/places";
import { useCurrentMinute } from "@/hooks/ui/useCurrentMinute";
import {
  createListingEntry,
  type PlaceEntry,
  sortEntriesByDistance,
  sortOpenFirst,
} from "@/services/places/placeEntry";
import { matchesOpeningFilters } from "@/services/places/placeFilters";

import { usePlacesInBox } from "./usePlacesInBox";
import { usePublicEntries } from "./usePublicEntries";

/** The public clinics and the listings that speak Korean: open ones first, then nearest to `origin`. */
export function useHospitals(
  filters: PlaceFilters,
  origin: Point,
): { entries: PlaceEntry[]; hasListingsFailed: boolean } {
  const now = useCurrentMinute();
  const hospitalFilters = { category: "hospital", department: filters.department } as const;
  const publicEntries = usePublicEntries(hospitalFilters);
  const query = usePlacesInBox(OSAKA_PREFECTURE, {
    ...hospitalFilters,
    korean_spoken: "true",
  });
  // Placeholder data belongs to the previous filters, and would list another department.
  const listings = query.isPlaceholderData ? [] : (query.data?.items ?? []);
  // Hours are filtered on the phone, so that `open_now` stays current and works offline.
  const matches = [...listings.map(createListingEntry), ...publicEntries].filter((entry) =>
    matchesOpeningFilters(entry, filters, now),
  );
  const entries = sortEntriesByDistance(matches, origin);
  return {
    entries: filters.open_on ? entries : sortOpenFirst(entries, now),
    hasListingsFailed: query.isLoadingError,
  };
}
