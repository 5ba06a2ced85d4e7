import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { Box } from "@/contract/geography";
import { listPlaces, type PlaceFilters, type PlaceSummary } from "@/contract/places";
import { useConnection } from "@/providers/ConnectionProvider";
import { getQueryKey } from "@/services/api/cache";
import { formatCoarseBbox, loadPlacesInBox } from "@/services/places/placesInBox";

import { useDeferredFocus } from "@/hooks/navigation/useDeferredFocus";

/** Loads all the places in and just around `viewport`. */
export function usePlacesInViewport(
  viewport: Box,
  filters: PlaceFilters,
): UseQueryResult<{ items: PlaceSummary[] }> {
  const { api } = useConnection();
  const bbox = formatCoarseBbox(viewport);
  return useQuery({
    queryKey: [...getQueryKey(listPlaces), "viewport", bbox, filters],
    queryFn: async ({ signal }) => ({ items: await loadPlacesInBox(api, bbox, filters, signal) }),
    placeholderData: keepPreviousData,
    enabled: useDeferredFocus(),
  });
}
