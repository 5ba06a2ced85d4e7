import { useQueryClient, type UseQueryResult } from "@tanstack/react-query";

import { getPost, type Post, type PostSummary } from "@/contract/posts";
import { findCachedItem } from "@/services/api/cachedItems";
import { POST_LIST_QUERIES } from "@/services/api/queryGroups";

import { useApiQuery } from "@/hooks/api/useApiQuery";

/** Fetches post `id`. Its summary from a cached list is the placeholder data, with an empty `body`. */
export function usePost(id: string): UseQueryResult<Post> {
  const queryClient = useQueryClient();

  function findCachedPost(): Post | undefined {
    const summary = findCachedItem<PostSummary>(queryClient, POST_LIST_QUERIES, id);
    return summary && { ...summary, body: "", hidden_reason: null };
  }

  return useApiQuery(
    getPost,
    { params: { id } },
    { placeholderData: findCachedPost, staleTime: 0 },
  );
}
