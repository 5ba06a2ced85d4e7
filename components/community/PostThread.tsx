import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Footnote } from "@/components/ui/Footnote";
import { PagedList } from "@/components/ui/PagedList";
import { Section } from "@/components/ui/Section";
import { GAP } from "@/constants/spacing";
import { type Comment, listComments } from "@/contract/comments";
import type { Post } from "@/contract/posts";
import { useApiPages } from "@/hooks/useApiPages";
import { useKeyboardHeight } from "@/hooks/useKeyboardHeight";
import { getCommentLabel } from "@/services/postFormat";

import { AnswerCard } from "./AnswerCard";
import { CommentRow } from "./CommentRow";
import { PostCard } from "./PostCard";
import { WorkNotice } from "./WorkNotice";

interface PostThreadProps {
  post: Post;
  refetchPost(): Promise<unknown>;
  onReply(comment: Comment): void;
  onMenu(comment: Comment): void;
}

/** A post followed by its answers or comments. */
export function PostThread({ post, refetchPost, onReply, onMenu }: PostThreadProps): ReactNode {
  const pages = useApiPages(listComments, { params: { id: post.id }, query: {} }, { staleTime: 0 });
  const keyboardHeight = useKeyboardHeight();
  const commentLabel = getCommentLabel(post.board);
  const isQuestion = post.board === "qa";
  const canComment = post.status === "visible";
  const emptyMessage = `아직 ${commentLabel}이 없어요. 첫 ${commentLabel}을 남겨 보세요.`;

  return (
    <PagedList
      pages={pages}
      refresh={() => Promise.all([refetchPost(), pages.refetch()])}
      separate={isQuestion}
      extraBottom={keyboardHeight}
      header={
        <>
          <PostCard post={post} />
          {post.board === "job" && canComment && <WorkNotice />}
          <View style={styles.heading}>
            <Section title={`${commentLabel} ${post.comment_count}`} />
          </View>
        </>
      }
      empty={canComment && <Footnote>{emptyMessage}</Footnote>}
      renderRow={(comment) =>
        isQuestion ? (
          <AnswerCard question={post} answer={comment} onMenu={() => onMenu(comment)} />
        ) : (
          <CommentRow
            post={post}
            comment={comment}
            onReply={canComment ? () => onReply(comment) : undefined}
            onMenu={() => onMenu(comment)}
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
