import { useQueryClient } from "@tanstack/react-query";

import { listComments } from "@/contract/comments";
import { selectAnswer } from "@/contract/posts";
import { getQueryKey } from "@/services/api/cache";
import { patchItem } from "@/services/api/cacheUpdates";
import { POST_QUERIES } from "@/services/api/queryGroups";

import { usePostMutation } from "./usePostMutation";

/**
 * Returns a function that selects an answer to `postId`, or clears the selection with null. The server
 * lists the selected answer first, and `onReordered` runs once that order has loaded.
 */
export function useSelectAnswer(
  postId: string,
  onReordered: (selectedId: string | undefined) => void,
): (answerId: string | null) => void {
  const queryClient = useQueryClient();
  const selectMutation = usePostMutation(selectAnswer, {
    optimisticUpdate: ({ body }) =>
      patchItem(POST_QUERIES, postId, { accepted_answer_id: body.comment_id }),
    async onSuccess(post) {
      await queryClient.invalidateQueries({ queryKey: getQueryKey(listComments) });
      onReordered(post.accepted_answer_id ?? undefined);
    },
  });
  return (answerId) =>
    selectMutation.mutate({ params: { id: postId }, body: { comment_id: answerId } });
}
