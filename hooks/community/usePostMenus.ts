import { useRouter } from "expo-router";

import { updateAnnouncement } from "@/contract/announcements";
import type { Comment } from "@/contract/comments";
import { listMyMeetups } from "@/contract/meetups";
import { type Post, updatePost } from "@/contract/posts";
import { POST_LIST_QUERIES } from "@/services/api/queryGroups";
import { isUpcomingMeetup } from "@/services/community/meetups";
import type { MenuChoice } from "@/services/ui/controls";
import { showToast } from "@/stores/ui/toast";
import { getCommentLabel } from "@/services/community/postFormat";
import { confirm, createOwnerChoices, type MenuChoices } from "@/stores/ui/dialogs";

import { useAccount } from "@/hooks/account/useAccount";
import { useDeleteComment } from "./useCommentMutations";
import { useDeletePost } from "./useDeletePost";
import { usePostMutation } from "./usePostMutation";
import { useIsModerator } from "@/hooks/moderation/useIsModerator";
import { useGoBack } from "@/hooks/navigation/useGoBack";
import type { ReportAndBlock } from "@/hooks/reports/useReportAndBlock";

interface PostMenus {
  getPostChoices(post: Post): MenuChoices;
  getCommentChoices(post: Post, comment: Comment): MenuChoices;
}

/** The post screen's menus: edit and delete for the author, report and block for other viewers. */
export function usePostMenus(
  postId: string,
  { getMenuChoices }: ReportAndBlock,
  onEditComment: (comment: Comment) => void,
): PostMenus {
  const router = useRouter();
  const memberId = useAccount()?.id;
  const confirmDeletePost = useDeletePost(useGoBack());
  const deleteMutation = useDeleteComment(postId);
  const isModerator = useIsModerator();
  const cancelMutation = usePostMutation(updatePost, { refreshes: [listMyMeetups] });
  const pinMutation = usePostMutation(updateAnnouncement, {
    refreshes: POST_LIST_QUERIES,
    onSuccess: ({ announcement }) =>
      showToast(announcement === "pinned" ? "게시판 맨 위에 고정했어요" : "고정을 풀었어요"),
  });

  async function confirmCancelMeetup(): Promise<void> {
    const isConfirmed = await confirm({
      title: "모임을 취소할까요?",
      message: "참석자에게 바로 알려요. 취소한 모임은 다시 열 수 없어요.",
      label: "모임 취소하기",
      cancelLabel: "그대로 두기",
      destructive: true,
    });
    if (isConfirmed) cancelMutation.mutate({ params: { id: postId }, body: { closed: true } });
  }

  function createPinChoice(isPinned: boolean): MenuChoice {
    const announcement = isPinned ? "unpinned" : "pinned";
    return {
      label: isPinned ? "고정 풀기" : "맨 위에 고정",
      icon: isPinned ? "down" : "up",
      onPress: () => pinMutation.mutate({ params: { id: postId }, body: { announcement } }),
    };
  }

  async function confirmDeleteComment(id: string, commentLabel: string): Promise<void> {
    const isConfirmed = await confirm({
      title: `${commentLabel}을 삭제할까요?`,
      message: `삭제한 ${commentLabel}은 되돌릴 수 없어요.`,
      label: "삭제",
      destructive: true,
    });
    if (isConfirmed) deleteMutation.mutate({ params: { id } });
  }

  return {
    getPostChoices(post) {
      const authorChoices = createOwnerChoices(
        () => router.navigate({ pathname: "/compose", params: { id: post.id } }),
        () => confirmDeletePost(post),
      );
      const pinChoice =
        isModerator &&
        post.announcement !== null &&
        createPinChoice(post.announcement === "pinned");
      if (post.author_id !== memberId) return [pinChoice, ...getMenuChoices(post)];
      return [
        pinChoice,
        ...authorChoices,
        isUpcomingMeetup(post) && {
          label: "모임 취소",
          icon: "closeCircle",
          destructive: true,
          onPress: confirmCancelMeetup,
        },
      ];
    },
    getCommentChoices(post, comment) {
      const commentLabel = getCommentLabel(post);
      const authorChoices = createOwnerChoices(
        () => onEditComment(comment),
        () => confirmDeleteComment(comment.id, commentLabel),
      );
      return comment.author_id === memberId ? authorChoices : getMenuChoices(comment);
    },
  };
}
