import type { Query, QueryClient } from "@tanstack/react-query";

import { type CachedResponse, updateResponse } from "./cachedItems";
import type { CacheUpdate } from "./cacheUpdates";

// A query shows its confirmed response with its pending updates applied on top. A rollback replays
// the remaining updates instead of restoring a snapshot, so overlapping mutations stay independent.
const pendingUpdatesByQuery = new WeakMap<Query, CacheUpdate[]>();
const confirmedByShownResponse = new WeakMap<CachedResponse, CachedResponse>();

export interface OptimisticUpdate {
  commit(): void;
  rollBack(): void;
}

function findQueries(queryClient: QueryClient, { queryKeys }: CacheUpdate): Query[] {
  return queryKeys.flatMap((queryKey) => queryClient.getQueryCache().findAll({ queryKey }));
}

function getPendingUpdates(query: Query): CacheUpdate[] {
  return pendingUpdatesByQuery.get(query) ?? [];
}

function replayUpdates(response: CachedResponse, updates: CacheUpdate[]): CachedResponse {
  return updates.reduce((result, { updateItems }) => updateResponse(result, updateItems), response);
}

function writeQuery(query: Query, confirmedUpdates: CacheUpdate[]): void {
  function writeResponse(): void {
    const current = query.state.data as CachedResponse | undefined;
    if (!current) return;
    const confirmed = replayUpdates(
      confirmedByShownResponse.get(current) ?? current,
      confirmedUpdates,
    );
    const shown = replayUpdates(confirmed, getPendingUpdates(query));
    confirmedByShownResponse.set(shown, confirmed);
    // Unlike `setQueryData`, this leaves a stale or invalidated query due for its refetch.
    query.setState({ data: shown });
  }

  writeResponse();
  // The response of a fetch in progress may predate the update.
  if (query.state.fetchStatus === "fetching")
    void query.promise?.then(writeResponse, writeResponse);
}

/** Applies a change that the server has confirmed. */
export function applyUpdate(queryClient: QueryClient, update: CacheUpdate): void {
  for (const query of findQueries(queryClient, update)) writeQuery(query, [update]);
}

/** Shows `update` at once. The caller must commit it or roll it back. */
export function applyOptimisticUpdate(
  queryClient: QueryClient,
  update: CacheUpdate,
): OptimisticUpdate {
  const queries = findQueries(queryClient, update);
  for (const query of queries) {
    pendingUpdatesByQuery.set(query, [...getPendingUpdates(query), update]);
    writeQuery(query, []);
  }

  function removePendingUpdate(): void {
    for (const query of queries) {
      const otherUpdates = getPendingUpdates(query).filter((pending) => pending !== update);
      pendingUpdatesByQuery.set(query, otherUpdates);
      writeQuery(query, []);
    }
  }

  return {
    commit() {
      applyUpdate(queryClient, update);
      removePendingUpdate();
    },
    rollBack: removePendingUpdate,
  };
}
