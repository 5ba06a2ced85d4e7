import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { Box } from "@/contract/geography";
import type { Page } from "@/contract/paging";
import { listPlacePins, type PlaceFilters, type PlacePin } from "@/contract/places";
import { useDeferredFocus } from "@/hooks/navigation/useDeferredFocus";
import { useConnection } from "@/providers/ConnectionProvider";
import { getQueryKey } from "@/services/api/cache";
import { getPinArea, loadPins } from "@/services/places/placesInBox";

/** Loads the pins in and just around `viewport`, or none when it is null. `next_cursor` means that it has more. */
export function usePlacePins(
  viewport: Box | null,
  filters: PlaceFilters,
): UseQueryResult<Page<PlacePin>> {
  const { api } = useConnection();
  const area = viewport && getPinArea(viewport);
  return useQuery({
    queryKey: [...getQueryKey(listPlacePins), area, filters],
    queryFn: ({ signal }) => loadPins(api, area, filters, signal),
    placeholderData: keepPreviousData,
    enabled: useDeferredFocus(),
  });
}
