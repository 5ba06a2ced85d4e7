import type { ReactNode } from "react";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Inline } from "@/components/ui/Inline";
import { Surface } from "@/components/ui/Surface";
import { GAP } from "@/constants/spacing";
import { type Comment, listComments } from "@/contract/comments";
import { type Post, selectAnswer } from "@/contract/posts";
import { useAccount } from "@/hooks/account/useAccount";
import { usePalette } from "@/hooks/ui/usePalette";
import { usePostMutation } from "@/hooks/community/usePostMutation";
import { patchItem } from "@/services/api/cacheUpdates";
import { POST_QUERIES } from "@/services/api/queryGroups";
import type { MenuChoices } from "@/stores/ui/dialogs";

import { CommentBody } from "./CommentBody";

const OUTLINE = { borderWidth: 2, padding: GAP.lg - 2 };

interface AnswerCardProps {
  question: Post;
  answer: Comment;
  menuChoices: MenuChoices;
}

export function AnswerCard({ question, answer, menuChoices }: AnswerCardProps): ReactNode {
  const borderColor = usePalette().success;
  const selectMutation = usePostMutation(selectAnswer, {
    optimisticUpdate: ({ params, body }) =>
      patchItem(POST_QUERIES, params.id, { accepted_answer_id: body.comment_id }),
    // The server lists the selected answer first.
    refreshes: [listComments],
  });
  const canSelect = useAccount()?.id === question.author_id && question.status === "visible";
  const isSelected = question.accepted_answer_id === answer.id;
  const body = { comment_id: isSelected ? null : answer.id };
  const action = canSelect && (
    <Button
      kind="plain"
      small
      label={isSelected ? "채택 취소" : "답변으로 채택"}
      onPress={() => selectMutation.mutate({ params: { id: question.id }, body })}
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
