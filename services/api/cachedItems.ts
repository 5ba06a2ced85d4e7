import type { InfiniteData, QueryClient } from "@tanstack/react-query";

import type { Endpoint } from "@/contract/endpoint";

import { getQueryKey } from "./cache";

type CachedList<Item> = { items: Item[] } | InfiniteData<{ items: Item[] }>;

function getItems<Item>(list: CachedList<Item> | undefined): Item[] {
  if (!list) return [];
  return "pages" in list ? list.pages.flatMap((page) => page.items) : list.items;
}

/** Returns the item `id` from any cached response of the list `endpoints`. */
export function findCachedItem<Item extends { id: string }>(
  queryClient: QueryClient,
  endpoints: Endpoint[],
  id: string,
): Item | undefined {
  return endpoints
    .flatMap((endpoint) =>
      queryClient.getQueriesData<CachedList<Item>>({ queryKey: getQueryKey(endpoint) }),
    )
    .flatMap(([, list]) => getItems(list))
    .find((item) => item.id === id);
}
