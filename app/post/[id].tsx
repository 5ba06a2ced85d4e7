import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useRef, useState } from "react";

import type { CommentBoxHandle } from "@/components/community/CommentBox";
import { CommentEditSheet } from "@/components/community/CommentEditSheet";
import { PostActions } from "@/components/community/PostActions";
import { PostFooter } from "@/components/community/PostFooter";
import { PostThread } from "@/components/community/PostThread";
import { ReportSheet } from "@/components/reports/ReportSheet";
import { MenuButton } from "@/components/ui/MenuButton";
import { Screen } from "@/components/ui/Screen";
import { PendingState } from "@/components/ui/States";
import { BOARD_LABELS } from "@/constants/boards";
import type { Comment } from "@/contract/comments";
import { useAccount } from "@/hooks/account/useAccount";
import { useSelectAnswer } from "@/hooks/community/useSelectAnswer";
import { usePublisherGate } from "@/hooks/moderation/usePublisherGate";
import { useGoBack } from "@/hooks/navigation/useGoBack";
import { usePost } from "@/hooks/community/usePost";
import { usePostMenus } from "@/hooks/community/usePostMenus";
import { useMarkViewedNoticesRead } from "@/hooks/notices/useMarkViewedNoticesRead";
import { useReportAndBlock } from "@/hooks/reports/useReportAndBlock";
import { getFailureCode } from "@/services/api/failure";
import { getCommentLabel } from "@/services/community/postFormat";

export default function PostScreen(): ReactNode {
  const goBack = useGoBack();
  const account = useAccount();
  const runAsPublisher = usePublisherGate();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePost(id);
  const post = getFailureCode(query.error) === "not_found" ? undefined : query.data;
  useMarkViewedNoticesRead({ post_id: id }, query);
  const commentBox = useRef<CommentBoxHandle>(null);
  const [editedComment, setEditedComment] = useState<Comment>();
  const [scrollTargetId, setScrollTargetId] = useState<string>();
  const selectAnswer = useSelectAnswer(id, setScrollTargetId);
  const reportAndBlock = useReportAndBlock((blockedId) => {
    if (blockedId === post?.author_id) goBack();
  });
  const menus = usePostMenus(id, reportAndBlock, (comment) =>
    runAsPublisher(() => setEditedComment(comment)),
  );
  const commentLabel = post && getCommentLabel(post);

  return (
    <Screen
      title={post ? BOARD_LABELS[post.board] : "커뮤니티"}
      actions={
        post &&
        post.status !== "deleted" && (
          <>
            {post.status === "visible" && <PostActions post={post} />}
            <MenuButton label="글 메뉴" choices={menus.getPostChoices(post)} />
          </>
        )
      }
      footer={
        post?.status === "visible" && (
          <PostFooter post={post} commentBoxRef={commentBox} onCommented={setScrollTargetId} />
        )
      }
      footerGround="card"
    >
      {post ? (
        <PostThread
          post={post}
          isPlaceholder={query.isPlaceholderData}
          scrollToCommentId={scrollTargetId}
          refetchPost={query.refetch}
          onSelectAnswer={selectAnswer}
          onReply={(comment) => runAsPublisher(() => commentBox.current?.startReply(comment))}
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
