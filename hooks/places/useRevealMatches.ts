import { useEffect, useEffectEvent } from "react";

import type { Box } from "@/contract/geography";
import { listPlaces, type PlaceFilters } from "@/contract/places";
import { useApiPages } from "@/hooks/api/useApiPages";
import { findStationByName } from "@/services/places/bundledPlaces";
import { getMatchFocus } from "@/services/places/matchFocus";
import type { PlaceEntry } from "@/services/places/placeEntry";

interface RevealOptions {
  filters: PlaceFilters;
  isPublicOnly: boolean;
  publicEntries: PlaceEntry[];
  viewport: Box;
  moveMap(focus: Box): void;
}

/** Moves the map once for each `filters.q` whose matches are all outside `viewport`. */
export function useRevealMatches(options: RevealOptions): void {
  const { filters, isPublicOnly, publicEntries, viewport, moveMap } = options;
  const { q } = filters;
  const needsListings = !!q && !isPublicOnly;
  const listings = useApiPages(listPlaces, { query: filters }, { enabled: needsListings });
  const isLoading = needsListings && listings.isPending;

  const revealMatches = useEffectEvent((query: string) => {
    const positions = [
      ...(needsListings ? (listings.data ?? []) : []),
      ...publicEntries.flatMap(({ position }) => position ?? []),
    ];
    const station = findStationByName(query);
    const focus = getMatchFocus(station ? [station] : positions, viewport);
    if (focus) moveMap(focus);
  });

  useEffect(() => {
    if (q && !isLoading) revealMatches(q);
  }, [q, isLoading]);
}
