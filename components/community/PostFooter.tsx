import { useRouter } from "expo-router";
import type { ReactNode, Ref } from "react";

import { PostChatButton } from "@/components/chat/PostChatButton";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import type { Post } from "@/contract/posts";
import { useAccount } from "@/hooks/account/useAccount";
import { SUSPENDED_MESSAGE } from "@/services/api/failure";
import { getCommentLabel } from "@/services/community/postFormat";

import { CommentBox, type CommentBoxHandle } from "./CommentBox";

interface PostFooterProps {
  post: Post;
  commentBoxRef: Ref<CommentBoxHandle>;
  onCommented(commentId: string): void;
}

export function PostFooter({ post, commentBoxRef, onCommented }: PostFooterProps): ReactNode {
  const router = useRouter();
  const account = useAccount();
  const hasChat = post.board !== "qa" && !post.announcement && post.author_id !== null;
  const chatButton = hasChat && <PostChatButton post={post} />;

  if (!account) {
    return (
      <ButtonRow>
        <Button
          kind={hasChat ? "neutral" : "soft"}
          label={hasChat ? "댓글 쓰기" : `로그인하고 ${getCommentLabel(post)} 쓰기`}
          onPress={() => router.navigate("/sign-in")}
        />
        {chatButton}
      </ButtonRow>
    );
  }
  if (account.suspended_at) return <Banner tone="warning" message={SUSPENDED_MESSAGE} />;
  return (
    <CommentBox
      key={post.id}
      ref={commentBoxRef}
      post={post}
      writerNickname={account.nickname}
      chatButton={chatButton}
      onSubmitted={onCommented}
    />
  );
}
