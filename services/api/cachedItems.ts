import type { InfiniteData, QueryClient } from "@tanstack/react-query";

import type { Endpoint } from "@/contract/endpoint";
import type { Page } from "@/contract/paging";

import { getQueryKey } from "./cache";

export interface CachedItem {
  id: string;
}

/** A cached response: the loaded pages of a list, a whole list, or one item's detail. */
export type CachedResponse<Item = CachedItem> = InfiniteData<Page<Item>> | { items: Item[] } | Item;

/** Returns the new items. `hasNextPage` is true when `items` is only the start of its list. */
export type ItemsUpdater<Item = CachedItem> = (items: Item[], hasNextPage: boolean) => Item[];

function getItems(response: CachedResponse): CachedItem[] {
  if ("pages" in response) return response.pages.flatMap((page) => page.items);
  return "items" in response ? response.items : [response];
}

/** Returns a copy of `response` with updated items. A detail can be changed but not removed. */
export function updateResponse(
  response: CachedResponse,
  updateItems: ItemsUpdater,
): CachedResponse {
  const hasNextPage = "pages" in response && Boolean(response.pages.at(-1)?.next_cursor);
  const items = updateItems(getItems(response), hasNextPage);
  if ("pages" in response) {
    // Screens read the pages flattened, so the later pages only have to keep their cursors.
    const pages = response.pages.map((page, index) => ({
      ...page,
      items: index === 0 ? items : [],
    }));
    return { ...response, pages };
  }
  return "items" in response ? { ...response, items } : (items[0] ?? response);
}

/** Returns the item `id` from the first cached response of `endpoints` that holds it. */
export function findCachedItem<Item extends CachedItem>(
  queryClient: QueryClient,
  endpoints: Endpoint[],
  id: string,
): Item | undefined {
  return endpoints
    .flatMap((endpoint) =>
      queryClient.getQueriesData<CachedResponse>({ queryKey: getQueryKey(endpoint) }),
    )
    .flatMap(([, response]) => (response ? (getItems(response) as Item[]) : []))
    .find((item) => item.id === id);
}
