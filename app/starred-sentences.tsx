import { router } from "expo-router";
import type { ReactNode } from "react";

import { PlayAllButton } from "@/components/learn/PlayAllButton";
import { ReadingScreen } from "@/components/learn/ReadingScreen";
import { UtteranceRow } from "@/components/learn/UtteranceRow";
import { SyncedEmptyState } from "@/components/sync/SyncedEmptyState";
import { GroupedList } from "@/components/ui/GroupedList";
import { useStarredSentences } from "@/hooks/learn/useStarredSentences";

export default function StarredSentencesScreen(): ReactNode {
  const sentences = useStarredSentences();
  return (
    <ReadingScreen title="별표 문장">
      <GroupedList
        items={sentences}
        renderRow={(sentence) => <UtteranceRow utterance={sentence} />}
        header={sentences.length > 1 && <PlayAllButton sentences={sentences} />}
        empty={
          <SyncedEmptyState
            icon="starOutline"
            title="별표를 단 문장이 없어요"
            message="문장 아래의 별을 누르면 여기에 모여요"
            action={{
              label: "문장 고르기",
              onPress: () => router.dismissTo("/learn/conversation", { withAnchor: true }),
            }}
          />
        }
      />
    </ReadingScreen>
  );
}
