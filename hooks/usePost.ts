import { type InfiniteData, useQueryClient, type UseQueryResult } from "@tanstack/react-query";

import type { Page } from "@/contract/paging";
import { getPost, type Post, type PostSummary } from "@/contract/posts";
import { keyOf } from "@/services/api/cache";
import { POST_LIST_QUERIES } from "@/services/api/communityQueries";

import { useApiQuery } from "./useApiQuery";

/** Fetches post `id`. Its summary from a cached list is the placeholder data, with an empty `body`. */
export function usePost(id: string): UseQueryResult<Post> {
  const queryClient = useQueryClient();

  function findCachedPost(): Post | undefined {
    const summary = POST_LIST_QUERIES.flatMap((list) =>
      queryClient.getQueriesData<InfiniteData<Page<PostSummary>> | Page<PostSummary>>({
        queryKey: keyOf(list),
      }),
    )
      .flatMap(([, data]) => (data && "pages" in data ? data.pages : (data ?? [])))
      .flatMap((page) => page.items)
      .find((post) => post.id === id);
    return summary && { ...summary, body: "", hidden_reason: null };
  }

  return useApiQuery(
    getPost,
    { params: { id } },
    { placeholderData: findCachedPost, staleTime: 0 },
  );
}
