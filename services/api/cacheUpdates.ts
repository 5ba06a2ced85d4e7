import type { QueryKey } from "@tanstack/react-query";

import type { Endpoint, EndpointInput, EndpointReply } from "@/contract/endpoint";

import { getQueryKey } from "./cache";
import type { ItemsUpdater } from "./cachedItems";

type ReplyItem<Reply> = Reply extends { items: (infer Item)[] } ? Item : Reply;
type EndpointItem<E extends Endpoint> = ReplyItem<EndpointReply<E>>;

/** A change to the cached responses whose keys start with one of `queryKeys`. */
export interface CacheUpdate {
  queryKeys: QueryKey[];
  /** Must be idempotent, because it can run on a response that already has the change. */
  updateItems: ItemsUpdater;
}

/** Sets `fields` on the item `id` in every cached list and detail of `endpoints`. */
export function patchItem<E extends Endpoint>(
  endpoints: E[],
  id: string,
  fields: Partial<EndpointItem<E>>,
): CacheUpdate {
  return {
    queryKeys: endpoints.map((endpoint) => getQueryKey(endpoint)),
    updateItems: (items) => items.map((item) => (item.id === id ? { ...item, ...fields } : item)),
  };
}

/** Removes the item `id` from every cached list of `endpoints`. */
export function removeItem(endpoints: Endpoint[], id: string): CacheUpdate {
  return {
    queryKeys: endpoints.map((endpoint) => getQueryKey(endpoint)),
    updateItems: (items) => items.filter((item) => item.id !== id),
  };
}

/** Rewrites the loaded items of each cached list of `endpoint` whose request includes `input`. */
export function updateList<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  updateItems: ItemsUpdater<EndpointItem<E>>,
): CacheUpdate {
  return {
    queryKeys: [getQueryKey(endpoint, input)],
    updateItems: updateItems as unknown as ItemsUpdater,
  };
}
