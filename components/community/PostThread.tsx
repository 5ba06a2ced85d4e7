import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Footnote } from "@/components/ui/Footnote";
import { PagedList } from "@/components/ui/PagedList";
import { Section } from "@/components/ui/Section";
import { GAP } from "@/constants/spacing";
import type { Account } from "@/contract/account";
import { type Comment, listComments } from "@/contract/comments";
import type { Post } from "@/contract/posts";
import { useAccount } from "@/hooks/account/useAccount";
import { useApiPages } from "@/hooks/api/useApiPages";
import { useKeyboardHeight } from "@/hooks/ui/useKeyboardHeight";
import { getCommentLabel, isQuestion } from "@/services/community/postFormat";
import type { MenuChoices } from "@/stores/ui/dialogs";

import { AnswerCard } from "./AnswerCard";
import { AttendanceCard } from "./AttendanceCard";
import { CommentRow } from "./CommentRow";
import { PostCard } from "./PostCard";
import { WorkNotice } from "./WorkNotice";

interface PostThreadProps {
  post: Post;
  /** `post` is still its summary from a list. */
  isPlaceholder: boolean;
  scrollToCommentId?: string;
  refetchPost(): Promise<unknown>;
  onSelectAnswer(answerId: string | null): void;
  onReply(comment: Comment): void;
  getMenuChoices(comment: Comment): MenuChoices;
}

function formatEmptyMessage(post: Post, account: Account | null): string {
  const label = getCommentLabel(post);
  if (account?.id === post.author_id) return `${label}이 달리면 알려 드릴게요.`;
  if (account?.suspended_at) return `아직 ${label}이 없어요.`;
  if (post.trade_status === "open")
    return "거래 약속은 채팅으로, 모두가 볼 질문은 댓글로 남겨 보세요.";
  return `아직 ${label}이 없어요. 첫 ${label}을 남겨 보세요.`;
}

/** A post followed by its answers or comments. */
export function PostThread({
  post,
  isPlaceholder,
  scrollToCommentId,
  refetchPost,
  onSelectAnswer,
  onReply,
  getMenuChoices,
}: PostThreadProps): ReactNode {
  const pages = useApiPages(listComments, { params: { id: post.id }, query: {} }, { staleTime: 0 });
  const keyboardHeight = useKeyboardHeight();
  // `comment_count` includes replies, which are not answers.
  const hasAnswerReplies = isQuestion(post) && pages.data?.some(({ parent_id }) => parent_id);
  const countLabel = hasAnswerReplies ? "답변과 답글" : getCommentLabel(post);
  const canComment = post.status === "visible";
  const account = useAccount();
  const isAuthor = account?.id === post.author_id;
  const hasAttendance = post.meet_at !== null && canComment && !post.closed && !isPlaceholder;
  // The list omits the selected answer if the viewer has blocked its author.
  const isSelectedAnswerOmitted =
    !!post.accepted_answer_id &&
    pages.isSuccess &&
    !pages.isRefetching &&
    !pages.data.some(({ id, deleted }) => id === post.accepted_answer_id && !deleted);

  return (
    <PagedList
      pages={pages}
      refresh={() => Promise.all([refetchPost(), pages.refetch()])}
      scrollToId={scrollToCommentId}
      separate={isQuestion(post)}
      extraBottom={keyboardHeight}
      header={
        <>
          <PostCard post={post} />
          {hasAttendance && <AttendanceCard meetup={post} isHost={isAuthor} />}
          {post.wage_text !== null && canComment && <WorkNotice />}
          {isAuthor && canComment && isSelectedAnswerOmitted && (
            <Banner
              tone="muted"
              message="채택한 답변을 볼 수 없어요"
              action={{ label: "채택 취소", onPress: () => onSelectAnswer(null) }}
            />
          )}
          <View style={styles.heading}>
            <Section title={`${countLabel} ${post.comment_count}`} />
          </View>
        </>
      }
      empty={canComment && <Footnote>{formatEmptyMessage(post, account)}</Footnote>}
      renderRow={(comment) =>
        isQuestion(post) ? (
          <AnswerCard
            question={post}
            answer={comment}
            menuChoices={getMenuChoices(comment)}
            onSelect={onSelectAnswer}
            onReply={canComment ? () => onReply(comment) : undefined}
          />
        ) : (
          <CommentRow
            post={post}
            comment={comment}
            onReply={canComment ? () => onReply(comment) : undefined}
            menuChoices={getMenuChoices(comment)}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  // Cancels the list header's bottom padding.
  heading: { marginBottom: -GAP.md },
});
