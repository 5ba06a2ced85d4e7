import { type ReactNode, useState } from "react";

import { Badge } from "@/components/ui/Badge";
import { Inline } from "@/components/ui/Inline";
import { RowGroup } from "@/components/ui/RowGroup";
import type { Sentence } from "@/content/learning/types";
import type { QuizMode } from "@/contract/study";
import { usePracticeRound } from "@/hooks/learn/usePracticeRound";
import { createSentenceRound } from "@/services/learn/sentenceRound";
import { getRecords } from "@/stores/sync/records";

import { ResultScreen } from "./ResultScreen";
import { SentenceQuestionScreen } from "./SentenceQuestionScreen";
import { UtteranceRow } from "./UtteranceRow";

const MISSED_BADGE = (
  <Inline>
    <Badge tone="danger" label="틀렸어요" />
  </Inline>
);

interface SentenceRoundProps {
  sentences: readonly Sentence[];
  mode: QuizMode;
  onRestart(): void;
}

export function SentenceRound({ sentences, mode, onRestart }: SentenceRoundProps): ReactNode {
  const [questions] = useState(() =>
    createSentenceRound(sentences, getRecords("practice_results")),
  );
  const round = usePracticeRound(questions);
  const { question, questionIndex, score, missedItems } = round;
  if (question)
    return (
      <SentenceQuestionScreen key={questionIndex} round={round} question={question} mode={mode} />
    );
  return (
    <ResultScreen
      {...score}
      message={missedItems.length > 0 ? "틀린 문장은 다음 연습에 먼저 나와요" : "전부 맞혔어요!"}
      nextAction={{ label: "이어서 연습", onPress: onRestart }}
    >
      <RowGroup>
        {questions.map(({ item }) => (
          <UtteranceRow
            key={item.id}
            utterance={item}
            header={missedItems.includes(item) && MISSED_BADGE}
          />
        ))}
      </RowGroup>
    </ResultScreen>
  );
}
