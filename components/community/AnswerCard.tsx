import type { ReactNode } from "react";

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

const OUTLINE = { borderWidth: 2, padding: GAP.lg - 2 };

interface AnswerCardProps {
  question: Post;
  answer: Comment;
  menuChoices: MenuChoices;
  /** Receives null to clear the selection. */
  onSelect(answerId: string | null): void;
}

export function AnswerCard({
  question,
  answer,
  menuChoices,
  onSelect,
}: AnswerCardProps): ReactNode {
  const borderColor = usePalette().success;
  const canSelect = useAccount()?.id === question.author_id && question.status === "visible";
  const isSelected = question.accepted_answer_id === answer.id;
  const action = canSelect && (
    <Button
      kind="plain"
      small
      label={isSelected ? "채택 취소" : "답변으로 채택"}
      onPress={() => onSelect(isSelected ? null : answer.id)}
    />
  );

  return (
    <Surface role="article" style={isSelected && [OUTLINE, { borderColor }]}>
      {isSelected && (
        <Inline gap={GAP.xs}>
          <Icon name="checkCircle" size={18} ink="success" />
          <AppText variant="caption" ink="success" bold>
            채택된 답변
          </AppText>
        </Inline>
      )}
      <CommentBody post={question} comment={answer} action={action} menuChoices={menuChoices} />
    </Surface>
  );
}
