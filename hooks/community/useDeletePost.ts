import { deletePost, getPost, type PostSummary } from "@/contract/posts";
import { removeItem } from "@/services/api/cacheUpdates";
import { POST_LIST_QUERIES, POST_QUERIES } from "@/services/api/queryGroups";
import { isUpcomingMeetup } from "@/services/community/meetups";
import { getCommentLabel } from "@/services/community/postFormat";
import { confirm } from "@/stores/ui/dialogs";
import { showToast } from "@/stores/ui/toast";

import { useApiMutation } from "@/hooks/api/useApiMutation";

/** Returns a function that asks for confirmation and then deletes `post`. */
export function useDeletePost(onDeleted?: () => void): (post: PostSummary) => Promise<void> {
  const onSuccess = (): void => showToast("글을 삭제했어요");
  const removeMutation = useApiMutation(deletePost, {
    update: (_reply, { params }) => removeItem(POST_LIST_QUERIES, params.id),
    refreshes: [getPost],
    onSuccess,
  });
  // A post with comments stays on its board as a stub, which the server builds.
  const stubMutation = useApiMutation(deletePost, { refreshes: POST_QUERIES, onSuccess });
  return async (post) => {
    const { id, comment_count } = post;
    const hasAttendees = isUpcomingMeetup(post) && post.attendee_count > 0;
    const attendeesNote = hasAttendees ? " 참석자에게는 모임이 취소됐다고 알려요." : "";
    const commentsNote = comment_count > 0 ? ` 이미 달린 ${getCommentLabel(post)}은 남아요.` : "";
    const isConfirmed = await confirm({
      title: "글을 삭제할까요?",
      message: `삭제한 글은 되돌릴 수 없어요.${commentsNote}${attendeesNote}`,
      label: "삭제",
      destructive: true,
    });
    const { mutate } = comment_count > 0 ? stubMutation : removeMutation;
    if (isConfirmed) mutate({ params: { id } }, { onSuccess: onDeleted });
  };
}
