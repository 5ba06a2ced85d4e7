import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Surface } from "@/components/ui/Surface";
import type { Sentence } from "@/content/learning/types";
import type { QuizMode } from "@/contract/study";
import type { PracticeRound } from "@/hooks/learn/usePracticeRound";
import { isCorrectOrder, type Piece, type SentenceQuestion } from "@/services/learn/sentenceRound";

import { AnswerFeedback } from "./AnswerFeedback";
import { PieceBoard } from "./PieceBoard";
import { PlayButton } from "./PlayButton";
import { QuestionScreen } from "./QuestionScreen";
import { UtteranceText } from "./UtteranceText";

/** Shows the meaning of `sentence` or plays it. A failed clip falls back to the meaning. */
function SentencePrompt({ sentence, mode }: { sentence: Sentence; mode: QuizMode }): ReactNode {
  const [hasClipFailed, setHasClipFailed] = useState(false);
  const isListening = mode === "listening" && !hasClipFailed;
  const handleFailure = (): void => setHasClipFailed(true);
  return (
    <Surface style={styles.card}>
      <View style={styles.texts}>
        <AppText variant="caption" ink="muted">
          일본어 문장을 만들어 보세요
        </AppText>
        <AppText variant="heading">{isListening ? "뭐라고 했을까요?" : sentence.ko}</AppText>
      </View>
      {isListening && (
        <>
          <PlayButton utterance={sentence} label="다시 듣기" autoPlay onFailure={handleFailure} />
          <PlayButton utterance={sentence} label="천천히 듣기" slow onFailure={handleFailure} />
        </>
      )}
    </Surface>
  );
}

interface SentenceQuestionScreenProps {
  round: PracticeRound<SentenceQuestion>;
  question: SentenceQuestion;
  mode: QuizMode;
}

export function SentenceQuestionScreen({
  round,
  question: { item: sentence, pieces },
  mode,
}: SentenceQuestionScreenProps): ReactNode {
  const [selection, setSelection] = useState<Piece[]>([]);
  const { isCorrect, submitAnswer } = round;
  const isAnswered = isCorrect !== undefined;
  return (
    <QuestionScreen
      round={round}
      feedback={
        isAnswered && (
          <AnswerFeedback
            isCorrect={isCorrect}
            note={isCorrect ? undefined : "맨 위의 문장이 정답이에요"}
          />
        )
      }
      submitButton={
        <Button
          label="확인"
          disabled={selection.length === 0}
          onPress={() => submitAnswer(isCorrectOrder(sentence, selection))}
        />
      }
    >
      {isAnswered ? (
        <Surface style={styles.card}>
          <UtteranceText utterance={sentence} />
          <PlayButton utterance={sentence} label="다시 듣기" />
        </Surface>
      ) : (
        <SentencePrompt sentence={sentence} mode={mode} />
      )}
      <PieceBoard
        pieces={pieces}
        selection={selection}
        isAnswered={isAnswered}
        onChange={setSelection}
      />
    </QuestionScreen>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  texts: { flex: 1, gap: 2 },
});
