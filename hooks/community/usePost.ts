import { useQueryClient, type UseQueryResult } from "@tanstack/react-query";

import { getPost, type Post, type PostSummary } from "@/contract/posts";
import { findCachedItem } from "@/services/api/cachedItems";
import { POST_LIST_QUERIES } from "@/services/api/queryGroups";

import { useApiQuery } from "@/hooks/api/useApiQuery";

const EMPTY_DETAIL: Omit<Post, keyof PostSummary> = {
  author_role: null,
  body: "",
  hidden_reason: null,
  job_duties: null,
  workplace: null,
  employer_name: null,
  employer_address: null,
  employer_contact: null,
  place_id: null,
  place_name: null,
  waiting_count: 0,
  attendance: null,
  saved: false,
};

/** Fetches post `id`. Its summary from a cached list is the placeholder data, with an empty `body`. */
export function usePost(id: string): UseQueryResult<Post> {
  const queryClient = useQueryClient();

  function findCachedPost(): Post | undefined {
    const summary = findCachedItem<PostSummary>(queryClient, POST_LIST_QUERIES, id);
    return summary && { ...EMPTY_DETAIL, ...summary };
  }

  return useApiQuery(
    getPost,
    { params: { id } },
    { placeholderData: findCachedPost, staleTime: 0 },
  );
}
