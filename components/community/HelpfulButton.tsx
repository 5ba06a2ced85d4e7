import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { TOUCH_TARGET } from "@/constants/spacing";
import { type Comment, listComments, markHelpful, unmarkHelpful } from "@/contract/comments";
import { useAccount } from "@/hooks/account/useAccount";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { usePublisherGate } from "@/hooks/moderation/usePublisherGate";
import { patchItem } from "@/services/api/cacheUpdates";

export function HelpfulButton({ answer }: { answer: Comment }): ReactNode {
  const { id, helpful, helpful_count } = answer;
  const isOwn = useAccount()?.id === answer.author_id;
  const runAsPublisher = usePublisherGate();
  const markMutation = useApiMutation(markHelpful, {
    optimisticUpdate: () =>
      patchItem([listComments], id, { helpful: true, helpful_count: helpful_count + 1 }),
  });
  const unmarkMutation = useApiMutation(unmarkHelpful, {
    optimisticUpdate: () =>
      patchItem([listComments], id, { helpful: false, helpful_count: helpful_count - 1 }),
  });
  if (isOwn && helpful_count === 0) return null;

  function toggleVote(): void {
    if (helpful) unmarkMutation.mutate({ params: { id } });
    else runAsPublisher(() => markMutation.mutate({ params: { id } }));
  }

  const ink = helpful ? "tint" : "muted";
  return (
    <Touchable
      role="checkbox"
      aria-checked={helpful}
      disabled={isOwn}
      onPress={toggleVote}
      style={styles.button}
    >
      <Icon name="thumbsUp" size={18} ink={ink} />
      <AppText variant="label" ink={ink} bold>
        {helpful_count > 0 ? `도움돼요 ${helpful_count}` : "도움돼요"}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: "row", alignItems: "center", gap: 6, minHeight: TOUCH_TARGET },
});
