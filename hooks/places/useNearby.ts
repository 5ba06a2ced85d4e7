import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { listPlaces, type PlaceFilters } from "@/contract/places";
import { useConnection } from "@/providers/ConnectionProvider";
import { getQueryKey } from "@/services/api/cache";
import { findNearbyPlaces, type Nearby } from "@/services/places/nearby";

import { useDeferredFocus } from "@/hooks/navigation/useDeferredFocus";
import { useLocationFix } from "@/hooks/map/useLocationFix";

export function useNearby(filters: PlaceFilters): UseQueryResult<Nearby> {
  const { api } = useConnection();
  const fix = useLocationFix().data;
  return useQuery({
    queryKey: [...getQueryKey(listPlaces), "nearby", fix, filters],
    queryFn: fix ? ({ signal }) => findNearbyPlaces(api, fix, filters, signal) : skipToken,
    placeholderData: keepPreviousData,
    enabled: useDeferredFocus(),
  });
}
