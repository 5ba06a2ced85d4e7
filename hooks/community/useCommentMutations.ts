import { useQueryClient } from "@tanstack/react-query";

import { createComment, deleteComment, listComments, updateComment } from "@/contract/comments";
import { getPost, type Post } from "@/contract/posts";
import { type ApiMutation, useApiMutation } from "@/hooks/api/useApiMutation";
import { useConnection } from "@/providers/ConnectionProvider";
import { invalidateEndpoints } from "@/services/api/cache";
import { findCachedItem } from "@/services/api/cachedItems";
import { patchItem, updateList } from "@/services/api/cacheUpdates";
import { applyUpdate } from "@/services/api/cacheWriter";
import { POST_QUERIES } from "@/services/api/queryGroups";
import { insertComment, removeComment } from "@/services/community/commentList";

/** Returns a function that refetches the post alone, after its comments changed by `countDelta`. */
function usePostRefresh(id: string): (countDelta: number) => Promise<void> {
  const { api } = useConnection();
  const queryClient = useQueryClient();
  return async (countDelta) => {
    const previousCount = findCachedItem<Post>(queryClient, [getPost], id)?.comment_count ?? 0;
    try {
      const post = await api.call(getPost, { params: { id } });
      applyUpdate(queryClient, patchItem(POST_QUERIES, id, post));
      const hasOtherChanges = post.comment_count !== previousCount + countDelta;
      if (hasOtherChanges) invalidateEndpoints(queryClient, [listComments]);
    } catch {
      invalidateEndpoints(queryClient, POST_QUERIES);
    }
  };
}

export function useCreateComment(postId: string): ApiMutation<typeof createComment> {
  const refreshPost = usePostRefresh(postId);
  return useApiMutation(createComment, {
    quiet: true,
    update: (comment) =>
      updateList(listComments, { params: { id: postId }, query: {} }, (comments, hasNextPage) =>
        insertComment(comments, comment, hasNextPage),
      ),
    onSuccess: () => void refreshPost(1),
  });
}

export function useUpdateComment(): ApiMutation<typeof updateComment> {
  return useApiMutation(updateComment, {
    quiet: true,
    update: (comment) => patchItem([listComments], comment.id, comment),
  });
}

export function useDeleteComment(
  postId: string,
  { quiet = false } = {},
): ApiMutation<typeof deleteComment> {
  const refreshPost = usePostRefresh(postId);
  return useApiMutation(deleteComment, {
    quiet,
    update: (_reply, { params }) =>
      updateList(listComments, { params: { id: postId }, query: {} }, (comments, hasNextPage) =>
        removeComment(comments, params.id, hasNextPage),
      ),
    onSuccess: () => void refreshPost(-1),
  });
}
