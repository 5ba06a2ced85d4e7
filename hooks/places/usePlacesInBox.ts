import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { Box } from "@/contract/geography";
import { listPlaces, type PlaceFilters, type PlaceSummary } from "@/contract/places";
import { useConnection } from "@/providers/ConnectionProvider";
import { getQueryKey } from "@/services/api/cache";
import { loadPlacesInBox } from "@/services/places/placesInBox";

import { useDeferredFocus } from "@/hooks/navigation/useDeferredFocus";

export function usePlacesInBox(
  area: Box,
  filters: PlaceFilters,
): UseQueryResult<{ items: PlaceSummary[] }> {
  const { api } = useConnection();
  return useQuery({
    queryKey: [...getQueryKey(listPlaces), "box", area, filters],
    queryFn: async ({ signal }) => ({ items: await loadPlacesInBox(api, area, filters, signal) }),
    placeholderData: keepPreviousData,
    enabled: useDeferredFocus(),
  });
}
