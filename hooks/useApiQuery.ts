import { useQuery, type UseQueryOptions, type UseQueryResult } from "@tanstack/react-query";

import type { Endpoint, Received, Sent } from "@/contract/endpoint";
import { useConnection } from "@/providers/ConnectionProvider";
import { keyOf } from "@/services/api/cache";

import { useDeferredFocus } from "./useDeferredFocus";

type Options<Data> = Omit<UseQueryOptions<Data>, "queryKey" | "queryFn" | "enabled"> & {
  enabled?: boolean;
};

/** Reads an endpoint while the screen has focus, since native tabs mount all five at start. */
export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  request: Sent<E>,
  { enabled = true, ...options }: Options<Received<E>> = {},
): UseQueryResult<Received<E>> {
  const { api } = useConnection();
  const isFocused = useDeferredFocus();
  return useQuery({
    queryKey: keyOf(endpoint, request),
    queryFn: ({ signal }) => api.call(endpoint, request, { signal }),
    enabled: enabled && isFocused,
    ...options,
  });
}
