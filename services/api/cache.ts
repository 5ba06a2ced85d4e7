import { QueryClient, type QueryFilters, type QueryKey } from "@tanstack/react-query";

import type { Endpoint, EndpointInput } from "@/contract/endpoint";

export function createQueryClient(): QueryClient {
  // "always" makes a call fail at once when offline, with a message, instead of waiting unseen.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", refetchOnReconnect: true, retry: false, staleTime: 30_000 },
      mutations: { networkMode: "always" },
    },
  });
}

/** The cache key of one call or, without `input`, the prefix of all calls to the endpoint. */
export function getQueryKey<E extends Endpoint>(endpoint: E, input?: EndpointInput<E>): QueryKey {
  return input ? [endpoint.url, input] : [endpoint.url];
}

/** Matches the queries whose keys come from `getQueryKey`, and not feeds or device state. */
export const ENDPOINT_QUERY_FILTER: QueryFilters = {
  predicate: ({ queryKey: [url] }) => String(url).startsWith("/"),
};

/** Marks every cached response of `endpoints` as stale and refetches the active ones. */
export function invalidateEndpoints(queryClient: QueryClient, endpoints: Endpoint[]): void {
  for (const endpoint of endpoints) {
    void queryClient.invalidateQueries({ queryKey: getQueryKey(endpoint) });
  }
}
