import { useQueryClient } from "@tanstack/react-query";

import type { EndpointInput } from "@/contract/endpoint";
import { type createPlace, getPlace, type Place, type updatePlace } from "@/contract/places";
import { getQueryKey } from "@/services/api/cache";
import { PLACE_LIST_QUERIES } from "@/services/api/queryGroups";

import { useApiMutation } from "@/hooks/api/useApiMutation";

/** Returns a function that sends a request to `endpoint` and caches the saved place. It throws on failure. */
export function useSavePlace<E extends typeof createPlace | typeof updatePlace>(
  endpoint: E,
): (request: EndpointInput<E>) => Promise<Place> {
  const queryClient = useQueryClient();
  return useApiMutation(endpoint, {
    quiet: true,
    refreshes: PLACE_LIST_QUERIES,
    onSuccess: (place: Place) =>
      queryClient.setQueryData(getQueryKey(getPlace, { params: { id: place.id } }), place),
  }).mutateAsync;
}
