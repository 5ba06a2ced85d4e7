import { useRouter } from "expo-router";

import type { Comment } from "@/contract/comments";
import type { Post } from "@/contract/posts";
import { getCommentLabel } from "@/services/community/postFormat";
import { confirm, createOwnerChoices, type MenuChoices } from "@/stores/ui/dialogs";

import { useAccount } from "@/hooks/account/useAccount";
import { useDeleteComment } from "./useCommentMutations";
import { useDeletePost } from "./useDeletePost";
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
      return post.author_id === memberId ? authorChoices : getMenuChoices(post);
    },
    getCommentChoices({ board }, comment) {
      const commentLabel = getCommentLabel(board);
      const authorChoices = createOwnerChoices(
        () => onEditComment(comment),
        () => confirmDeleteComment(comment.id, commentLabel),
      );
      return comment.author_id === memberId ? authorChoices : getMenuChoices(comment);
    },
  };
}
