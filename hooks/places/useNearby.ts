import { keepPreviousData, skipToken, useInfiniteQuery } from "@tanstack/react-query";

import { listNearestPlaces, type NearbyFilters } from "@/contract/places";
import { flattenPages, type Pages } from "@/hooks/api/useApiPages";
import { useLocationFix } from "@/hooks/map/useLocationFix";
import { useDeferredFocus } from "@/hooks/navigation/useDeferredFocus";
import { useConnection } from "@/providers/ConnectionProvider";
import { getQueryKey } from "@/services/api/cache";
import { loadNearbyPage, type NearbyPage, type NearbyPlace } from "@/services/places/nearby";

export function useNearby(filters: NearbyFilters): Pages<NearbyPlace> {
  const { api } = useConnection();
  const fix = useLocationFix().data;
  return useInfiniteQuery({
    queryKey: [...getQueryKey(listNearestPlaces), fix, filters],
    queryFn: fix
      ? ({ pageParam, signal }) =>
          loadNearbyPage(api, fix, filters, { previousPage: pageParam, signal })
      : skipToken,
    initialPageParam: undefined as NearbyPage | undefined,
    getNextPageParam: (page) => (page.next_cursor ? page : undefined),
    select: flattenPages,
    placeholderData: keepPreviousData,
    enabled: useDeferredFocus(),
  });
}
