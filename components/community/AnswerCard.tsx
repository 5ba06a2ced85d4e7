import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Inline } from "@/components/ui/Inline";
import { Surface } from "@/components/ui/Surface";
import { GAP } from "@/constants/spacing";
import type { Comment } from "@/contract/comments";
import type { Post } from "@/contract/posts";
import { useAccount } from "@/hooks/account/useAccount";
import { usePalette } from "@/hooks/ui/usePalette";
import type { MenuChoices } from "@/stores/ui/dialogs";

import { CommentBody } from "./CommentBody";
import { CommentRow } from "./CommentRow";
import { HelpfulButton } from "./HelpfulButton";

interface AnswerCardProps {
  question: Post;
  answer: Comment;
  menuChoices: MenuChoices;
  /** Receives null to clear the selection. */
  onSelect(answerId: string | null): void;
  /** Undefined when the question accepts no comments. */
  onReply?(): void;
}

/** An answer, or a reply to one. */
export function AnswerCard({
  question,
  answer,
  menuChoices,
  onSelect,
  onReply,
}: AnswerCardProps): ReactNode {
  const borderColor = usePalette().success;
  const canSelect = useAccount()?.id === question.author_id && question.status === "visible";
  const isSelected = question.accepted_answer_id === answer.id;
  if (answer.parent_id || answer.deleted) {
    return (
      <Surface style={[styles.plain, !!answer.parent_id && styles.reply]}>
        <CommentRow post={question} comment={answer} onReply={onReply} menuChoices={menuChoices} />
      </Surface>
    );
  }

  const selectButton = canSelect && (
    <Button
      kind="plain"
      small
      style={styles.selectButton}
      label={isSelected ? "채택 취소" : "답변으로 채택"}
      onPress={() => onSelect(isSelected ? null : answer.id)}
    />
  );

  return (
    <Surface role="article" style={isSelected && [styles.selected, { borderColor }]}>
      {isSelected && (
        <Inline gap={GAP.xs}>
          <Icon name="checkCircle" size={18} ink="success" />
          <AppText variant="caption" ink="success" bold>
            채택된 답변
          </AppText>
        </Inline>
      )}
      <CommentBody post={question} comment={answer} menuChoices={menuChoices} />
      {!answer.hidden && (
        <Inline gap={GAP.md} wrap style={styles.actions}>
          <HelpfulButton answer={answer} />
          {onReply && <Button kind="plain" small label="답글" onPress={onReply} />}
          {selectButton}
        </Inline>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  selected: { borderWidth: 2, padding: GAP.lg - 2 },
  plain: { padding: 0 },
  reply: { marginLeft: GAP.lg },
  actions: { marginTop: -GAP.xs, marginBottom: -GAP.md },
  selectButton: { marginLeft: "auto" },
});
