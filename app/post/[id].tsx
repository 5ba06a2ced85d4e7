import { useLocalSearchParams, useRouter } from "expo-router";
import { type ReactNode, useRef, useState } from "react";

import { CommentBox, type CommentBoxHandle } from "@/components/community/CommentBox";
import { CommentEditSheet } from "@/components/community/CommentEditSheet";
import { PostThread } from "@/components/community/PostThread";
import { ReportSheet } from "@/components/reports/ReportSheet";
import { Button } from "@/components/ui/Button";
import { MenuButton } from "@/components/ui/MenuButton";
import { Screen } from "@/components/ui/Screen";
import { PendingState } from "@/components/ui/States";
import { BOARD_LABELS } from "@/constants/boards";
import type { Comment } from "@/contract/comments";
import { useAccount } from "@/hooks/account/useAccount";
import { useGoBack } from "@/hooks/navigation/useGoBack";
import { useMemberGate } from "@/hooks/account/useMemberGate";
import { usePost } from "@/hooks/community/usePost";
import { usePostMenus } from "@/hooks/community/usePostMenus";
import { useReportAndBlock } from "@/hooks/reports/useReportAndBlock";
import { getFailureCode } from "@/services/api/failure";
import { getCommentLabel } from "@/services/community/postFormat";

export default function PostScreen(): ReactNode {
  const router = useRouter();
  const goBack = useGoBack();
  const account = useAccount();
  const runAsMember = useMemberGate();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePost(id);
  const post = getFailureCode(query.error) === "not_found" ? undefined : query.data;
  const commentBox = useRef<CommentBoxHandle>(null);
  const [editedComment, setEditedComment] = useState<Comment>();
  const [newCommentId, setNewCommentId] = useState<string>();
  const reportAndBlock = useReportAndBlock((blockedId) => {
    if (blockedId === post?.author_id) goBack();
  });
  const menus = usePostMenus(id, reportAndBlock, setEditedComment);
  const commentLabel = post && getCommentLabel(post.board);

  const footer =
    post?.status === "visible" &&
    (account ? (
      <CommentBox key={post.id} ref={commentBox} post={post} onSubmitted={setNewCommentId} />
    ) : (
      <Button
        kind="soft"
        small
        label={`로그인하고 ${commentLabel} 쓰기`}
        onPress={() => router.navigate("/sign-in")}
      />
    ));

  return (
    <Screen
      title={post ? BOARD_LABELS[post.board] : "커뮤니티"}
      actions={
        post &&
        post.status !== "deleted" && (
          <MenuButton label="글 메뉴" choices={menus.getPostChoices(post)} />
        )
      }
      footer={footer}
      footerGround="card"
    >
      {post ? (
        <PostThread
          post={post}
          scrollToCommentId={newCommentId}
          refetchPost={query.refetch}
          onReply={(comment) => runAsMember(() => commentBox.current?.startReply(comment))}
          getMenuChoices={(comment) => menus.getCommentChoices(post, comment)}
        />
      ) : (
        <PendingState query={query} />
      )}
      {account && reportAndBlock.reportSheetProps && (
        <ReportSheet {...reportAndBlock.reportSheetProps} />
      )}
      {editedComment && editedComment.author_id === account?.id && (
        <CommentEditSheet
          comment={editedComment}
          title={`${commentLabel} 수정`}
          onClose={() => setEditedComment(undefined)}
        />
      )}
    </Screen>
  );
}
