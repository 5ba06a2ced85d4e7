import type { Endpoint } from "@/contract/endpoint";
import type { getPost, Post } from "@/contract/posts";
import {
  type ApiMutation,
  type ApiMutationOptions,
  useApiMutation,
} from "@/hooks/api/useApiMutation";
import { patchItem } from "@/services/api/cacheUpdates";
import { POST_QUERIES } from "@/services/api/queryGroups";

/** A mutation that responds with the changed post, which replaces every cached copy. */
export function usePostMutation<E extends Endpoint & Pick<typeof getPost, "reply">>(
  endpoint: E,
  options: Omit<ApiMutationOptions<E>, "update">,
): ApiMutation<E> {
  return useApiMutation(endpoint, {
    ...options,
    update(reply) {
      const post = reply as Post;
      return patchItem(POST_QUERIES, post.id, post);
    },
  });
}
