import { useQuery, type UseQueryOptions, type UseQueryResult } from "@tanstack/react-query";

import type { Endpoint, EndpointReply, EndpointInput } from "@/contract/endpoint";
import { useConnection } from "@/providers/ConnectionProvider";
import { getQueryKey } from "@/services/api/cache";

import { useDeferredFocus } from "@/hooks/navigation/useDeferredFocus";

type Options<Data> = Omit<UseQueryOptions<Data>, "queryKey" | "queryFn" | "enabled"> & {
  enabled?: boolean;
};

/** Reads an endpoint while the screen has focus, since native tabs mount all five at start. */
export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  request: EndpointInput<E>,
  { enabled = true, ...options }: Options<EndpointReply<E>> = {},
): UseQueryResult<EndpointReply<E>> {
  const { api } = useConnection();
  const isFocused = useDeferredFocus();
  return useQuery({
    queryKey: getQueryKey(endpoint, request),
    queryFn: ({ signal }) => api.call(endpoint, request, { signal }),
    enabled: enabled && isFocused,
    ...options,
  });
}
