import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ReadingScreen } from "@/components/learn/ReadingScreen";
import { UtteranceRow } from "@/components/learn/UtteranceRow";
import { NotFoundScreen } from "@/components/navigation/NotFoundScreen";
import { GroupedList } from "@/components/ui/GroupedList";
import { SENTENCES, SITUATIONS } from "@/content/learning/sentences";

export default function SituationScreen(): ReactNode {
  const params = useLocalSearchParams();
  const situation = SITUATIONS.find(({ id }) => id === params.situation);
  if (!situation) return <NotFoundScreen />;
  return (
    <ReadingScreen title={situation.label}>
      <GroupedList
        items={SENTENCES.filter((sentence) => sentence.situation === situation.id)}
        renderRow={(sentence) => <UtteranceRow utterance={sentence} />}
      />
    </ReadingScreen>
  );
}
