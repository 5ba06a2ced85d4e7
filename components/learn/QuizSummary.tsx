import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Icon } from "@/components/ui/Icon";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Section } from "@/components/ui/Section";
import { Surface } from "@/components/ui/Surface";
import { GAP } from "@/constants/spacing";
import type { Word } from "@/content/learning/types";
import { useGoBack } from "@/hooks/navigation/useGoBack";

import { WordRow } from "./WordRow";

interface QuestionResult {
  word: Word;
  isCorrect: boolean;
}

interface QuizSummaryProps {
  results: QuestionResult[];
  onRestart(next: { isRetry: boolean }): void;
}

function ResultRows({ results }: { results: QuestionResult[] }): ReactNode {
  return (
    <RowGroup>
      {results.map(({ word }) => (
        <WordRow key={word.id} word={word} />
      ))}
    </RowGroup>
  );
}

export function QuizSummary({ results, onRestart }: QuizSummaryProps): ReactNode {
  const goBack = useGoBack();
  const correct = results.filter(({ isCorrect }) => isCorrect);
  const missed = results.filter(({ isCorrect }) => !isCorrect);
  const isPerfect = missed.length === 0;
  return (
    <Screen
      title="퀴즈 결과"
      footer={
        <ButtonRow>
          <Button kind="soft" label="끝내기" onPress={goBack} />
          <Button label="새 문제 풀기" onPress={() => onRestart({ isRetry: false })} />
        </ButtonRow>
      }
    >
      <ScrollBody>
        <Surface style={styles.score}>
          <Icon name={isPerfect ? "trophy" : "flame"} size={48} hue="orange" />
          <AppText variant="figure" centered>
            {results.length}문제 중 {correct.length}개 정답
          </AppText>
          <AppText variant="label" ink="muted" centered>
            {isPerfect ? "전부 맞혔어요!" : "틀린 단어는 오답 노트에 담았어요"}
          </AppText>
        </Surface>
        {!isPerfect && (
          <Section
            title="틀린 단어"
            action={{ label: "오답 다시 풀기", onPress: () => onRestart({ isRetry: true }) }}
          >
            <ResultRows results={missed} />
          </Section>
        )}
        {correct.length > 0 && (
          <Section title="맞힌 단어">
            <ResultRows results={correct} />
          </Section>
        )}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  score: { alignItems: "center", paddingVertical: GAP.xl },
});
