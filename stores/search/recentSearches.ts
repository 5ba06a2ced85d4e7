import { z } from "zod";

import { matchKey } from "@/contract/matching";

import { createPersistedStore } from "@/stores/storage/persisted";

const MAX_RECENT_SEARCHES = 10;

export const useRecentSearchStore = createPersistedStore({
  name: "recentSearches",
  scope: "account",
  version: 1,
  schema: z.object({ queries: z.array(z.string()) }),
  initial: { queries: [] },
});

function excludeQuery(queries: string[], query: string): string[] {
  return queries.filter((other) => matchKey(other) !== matchKey(query));
}

export function addRecentSearch(query: string): void {
  if (query === "") return;
  useRecentSearchStore.setState(({ queries }) => ({
    queries: [query, ...excludeQuery(queries, query)].slice(0, MAX_RECENT_SEARCHES),
  }));
}

export function removeRecentSearch(query: string): void {
  useRecentSearchStore.setState(({ queries }) => ({ queries: excludeQuery(queries, query) }));
}

export function clearRecentSearches(): void {
  useRecentSearchStore.setState({ queries: [] });
}
