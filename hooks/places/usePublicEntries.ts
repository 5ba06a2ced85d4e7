import { useMemo } from "react";

import type { Point } from "@/contract/geography";
import type { PlaceFilters } from "@/contract/places";
import { useCurrentMinute } from "@/hooks/ui/useCurrentMinute";
import { NAMBA_STATION } from "@/services/map/geometry";
import { findPublicEntries } from "@/services/places/bundledPlaces";
import { type PlaceEntry, sortEntriesByDistance } from "@/services/places/placeEntry";

import { usePublicPlaces } from "./usePublicPlaces";

/** The public places that match `filters`, nearest to `position` first. */
export function usePublicEntries(
  filters: PlaceFilters,
  position: Point = NAMBA_STATION,
): PlaceEntry[] {
  const places = usePublicPlaces();
  const now = useCurrentMinute();
  return useMemo(
    () => sortEntriesByDistance(findPublicEntries(places, filters, now), position),
    [places, filters, now, position],
  );
}
