import { type ReactNode, type Ref, useEffect, useImperativeHandle, useRef, useState } from "react";
import { AccessibilityInfo, Keyboard, StyleSheet, type TextInput } from "react-native";

import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Composer } from "@/components/ui/Composer";
import { Footnote } from "@/components/ui/Footnote";
import { IconButton } from "@/components/ui/IconButton";
import { Inline } from "@/components/ui/Inline";
import { GAP } from "@/constants/spacing";
import { type Comment, NO_READER_ERROR } from "@/contract/comments";
import type { Post } from "@/contract/posts";
import { useCommentForm } from "@/hooks/community/useCommentForm";
import { useKeyboardHeight } from "@/hooks/ui/useKeyboardHeight";
import { getAuthorName, getCommentLabel } from "@/services/community/postFormat";
import { listSecretReaders } from "@/services/community/secretReaders";
import { showToast } from "@/stores/ui/toast";

export interface CommentBoxHandle {
  startReply(comment: Comment): void;
}

interface CommentBoxProps {
  post: Post;
  writerNickname: string;
  /** With it, the box starts as a button, so that its input is not mistaken for the private chat's. */
  chatButton: ReactNode;
  ref: Ref<CommentBoxHandle>;
  onSubmitted(commentId: string): void;
}

function formatReaders(nicknames: string[]): string {
  if (nicknames.length === 0) return NO_READER_ERROR;
  return `나와 ${nicknames.map((nickname) => `${nickname}님`).join(", ")}만 볼 수 있어요`;
}

export function CommentBox({
  post,
  writerNickname,
  chatButton,
  ref,
  onSubmitted,
}: CommentBoxProps): ReactNode {
  const input = useRef<TextInput>(null);
  const commentLabel = getCommentLabel(post);
  const [submitCount, setSubmitCount] = useState(0);
  const [isOpen, setIsOpen] = useState(false);
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const form = useCommentForm(post.id, (commentId) => {
    setIsOpen(false);
    setSubmitCount((count) => count + 1);
    // A toast would cover the new comment.
    AccessibilityInfo.announceForAccessibility(`${commentLabel}을 남겼어요`);
    onSubmitted(commentId);
  });
  const { body, secret, replyTo } = form.values;
  const readers = listSecretReaders(writerNickname, post.author_nickname, replyTo);

  useImperativeHandle(ref, () => ({
    startReply({ id, author_nickname, addressee_nickname, secret: isSecretThread }) {
      const target = { id, author_nickname, addressee_nickname, secret: isSecretThread };
      void form.setValues({ body, secret: secret || isSecretThread, replyTo: target });
      setIsOpen(true);
      input.current?.focus();
    },
  }));

  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidHide", () => setIsOpen(false));
    return () => subscription.remove();
  }, []);

  function toggleSecret(): void {
    if (replyTo?.secret) showToast("비밀 댓글에 다는 답글은 항상 비밀이에요");
    else void form.setFieldValue("secret", !secret);
  }

  function submitComment(): void {
    input.current?.blur();
    void form.submitForm();
  }

  if (chatButton && !isOpen && !body && !secret && !replyTo) {
    return (
      <ButtonRow>
        <Button kind="neutral" label="댓글 쓰기" onPress={() => setIsOpen(true)} />
        {chatButton}
      </ButtonRow>
    );
  }

  const secretButton = post.board !== "qa" && (
    <IconButton
      icon={secret ? "lock" : "lockOpen"}
      label={secret ? "비밀 댓글 끄기" : "비밀 댓글로 쓰기"}
      ink={secret ? "tint" : "muted"}
      ground={secret ? "tintSoft" : "fill"}
      disabled={form.isSubmitting}
      onPress={toggleSecret}
    />
  );

  return (
    <>
      {!isKeyboardOpen && chatButton}
      {replyTo && (
        <Inline style={styles.replyingTo}>
          <Footnote bold numberOfLines={1} style={styles.fill}>
            {getAuthorName(replyTo)}님에게 답글 쓰는 중
          </Footnote>
          <IconButton
            icon="closeCircle"
            label="답글 취소"
            ink="muted"
            size={20}
            onPress={() => void form.setFieldValue("replyTo", null)}
          />
        </Inline>
      )}
      {secret && <Footnote>{formatReaders(readers)}</Footnote>}
      <Composer
        ref={input}
        inputKey={submitCount}
        autoFocus={isOpen}
        aria-label={`${commentLabel} 쓰기`}
        placeholder={`${secret ? "비밀 " : ""}${replyTo ? "답글" : commentLabel} 쓰기`}
        value={body}
        error={body.trim() === "" ? undefined : (form.errors.body ?? form.status)}
        leading={secretButton}
        isSending={form.isSubmitting}
        isSendDisabled={secret && readers.length === 0}
        onChangeText={(text) => void form.setFieldValue("body", text)}
        onFocus={() => setIsOpen(true)}
        onSend={submitComment}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  replyingTo: { marginVertical: -GAP.md },
});
