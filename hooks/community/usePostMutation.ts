import { type UseMutationResult, useQueryClient } from "@tanstack/react-query";

import type { Endpoint, EndpointReply, EndpointInput } from "@/contract/endpoint";
import { getPost, type Post } from "@/contract/posts";
import { getQueryKey } from "@/services/api/cache";
import { COMMUNITY_QUERIES } from "@/services/api/queryGroups";

import { useApiMutation } from "@/hooks/api/useApiMutation";

/** A mutation whose response is a post, which is written to the `getPost` cache. */
export function usePostMutation<E extends Endpoint & Pick<typeof getPost, "reply">>(
  endpoint: E,
  { quiet = false } = {},
): UseMutationResult<EndpointReply<E>, Error, EndpointInput<E>> {
  const queryClient = useQueryClient();
  return useApiMutation(endpoint, {
    quiet,
    refreshes: COMMUNITY_QUERIES,
    onSuccess(response) {
      const post = response as Post;
      queryClient.setQueryData(getQueryKey(getPost, { params: { id: post.id } }), post);
    },
  });
}
