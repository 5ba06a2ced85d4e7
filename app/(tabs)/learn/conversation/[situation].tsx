import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { PlayAllButton } from "@/components/learn/PlayAllButton";
import { ProgressCard } from "@/components/learn/ProgressCard";
import { QuizModeButtons } from "@/components/learn/QuizModeButtons";
import { ReadingScreen } from "@/components/learn/ReadingScreen";
import { UtteranceRow } from "@/components/learn/UtteranceRow";
import { NotFoundScreen } from "@/components/navigation/NotFoundScreen";
import { GroupedList } from "@/components/ui/GroupedList";
import { listSentences, SITUATIONS } from "@/content/learning/sentences";
import type { Sentence, Situation } from "@/content/learning/types";
import type { QuizMode } from "@/contract/study";
import { useRecords } from "@/hooks/sync/useRecords";
import { countKnown } from "@/services/learn/practice";

function startPractice(situation: Situation, mode: QuizMode): void {
  router.navigate({ pathname: "/sentence-practice", params: { situation, mode } });
}

function SentenceProgress({ sentences }: { sentences: Sentence[] }): ReactNode {
  const knownCount = countKnown(sentences, useRecords("practice_results"));
  return <ProgressCard label="익힌 문장" knownCount={knownCount} totalCount={sentences.length} />;
}

export default function SituationScreen(): ReactNode {
  const params = useLocalSearchParams();
  const situation = SITUATIONS.find(({ id }) => id === params.situation);
  if (!situation) return <NotFoundScreen />;
  const sentences = listSentences(situation.id);
  return (
    <ReadingScreen
      title={situation.label}
      footer={
        <QuizModeButtons
          readingLabel="문장 연습"
          onStart={(mode) => startPractice(situation.id, mode)}
        />
      }
    >
      <GroupedList
        items={sentences}
        renderRow={(sentence) => <UtteranceRow utterance={sentence} />}
        header={
          <>
            <SentenceProgress sentences={sentences} />
            <PlayAllButton sentences={sentences} />
          </>
        }
      />
    </ReadingScreen>
  );
}
