import { useEffect, useState } from "react";

import { listPlaces, type PlaceSummary } from "@/contract/places";
import { listPosts, type PostSummary } from "@/contract/posts";
import { useApiPages } from "@/hooks/api/useApiPages";

/** How long after a keystroke the rows that rank below the server's results wait for them. */
const RESPONSE_TIMEOUT_MS = 600;

export interface RemoteResults {
  /** Both lists are empty while `isLoading`, so that they appear together. */
  places: PlaceSummary[];
  posts: PostSummary[];
  isLoading: boolean;
  /** Whether the response took longer than `RESPONSE_TIMEOUT_MS`. It stays true for this `query`. */
  hasTimedOut: boolean;
  hasError: boolean;
  refetch(): void;
}

/** Searches places and posts for `query`, once `isDebounced`. A new `query` aborts the requests. */
export function useRemoteResults(query: string, isDebounced: boolean): RemoteResults {
  const places = useApiPages(listPlaces, { query: { q: query } }, { enabled: isDebounced });
  const posts = useApiPages(listPosts, { query: { q: query } }, { enabled: isDebounced });
  const lists = [places, posts];
  const isLoading = lists.some(({ isPending }) => isPending);
  const [timedOutQuery, setTimedOutQuery] = useState<string>();

  useEffect(() => {
    if (!isLoading) return;
    const timer = setTimeout(() => setTimedOutQuery(query), RESPONSE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [query, isLoading]);

  return {
    places: isLoading ? [] : (places.data ?? []),
    posts: isLoading ? [] : (posts.data ?? []),
    isLoading,
    hasTimedOut: timedOutQuery === query,
    hasError: lists.some(({ isError }) => isError),
    refetch: () => lists.forEach(({ refetch }) => refetch()),
  };
}
