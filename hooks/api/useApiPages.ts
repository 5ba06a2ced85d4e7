import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

import type { Endpoint, EndpointReply, EndpointInput } from "@/contract/endpoint";
import type { Page } from "@/contract/paging";
import { useConnection } from "@/providers/ConnectionProvider";
import { getQueryKey } from "@/services/api/cache";

import { useDeferredFocus } from "@/hooks/navigation/useDeferredFocus";

type ItemOf<E extends Endpoint> = EndpointReply<E> extends Page<infer Item> ? Item : never;

/** `data` holds the items of all the pages loaded so far. */
export type Pages<Item> = UseInfiniteQueryResult<Item[]>;

interface Options {
  enabled?: boolean;
  staleTime?: number;
  /** Shows the last results until the next arrive, as a search that is being typed should. */
  keepPrevious?: boolean;
}

export function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** Reads a cursor list page by page, while the screen has focus. */
export function useApiPages<E extends Endpoint>(
  endpoint: E,
  request: EndpointInput<E> & { query: object },
  { enabled = true, keepPrevious, ...options }: Options = {},
): Pages<ItemOf<E>> {
  const { api } = useConnection();
  const isFocused = useDeferredFocus();
  return useInfiniteQuery({
    queryKey: [...getQueryKey(endpoint, request), "pages"],
    async queryFn({ pageParam: cursor, signal }) {
      const query = { ...request.query, cursor };
      return (await api.call(endpoint, { ...request, query }, { signal })) as Page<ItemOf<E>>;
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next_cursor,
    select: flattenPages,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    enabled: enabled && isFocused,
    ...options,
  });
}
