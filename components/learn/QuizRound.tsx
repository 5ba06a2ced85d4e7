import { type ReactNode, useDeferredValue, useRef, useState } from "react";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { useStore } from "zustand";

import { Button } from "@/components/ui/Button";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { createQuizStore, type QuizConfig } from "@/stores/learn/quiz";

import { EmptyErrorNote } from "./EmptyErrorNote";
import { QuizFeedback } from "./QuizFeedback";
import { QuizOptions } from "./QuizOptions";
import { QuizPrompt } from "./QuizPrompt";
import { QuizSummary } from "./QuizSummary";

interface QuizRoundProps extends QuizConfig {
  onRestart(next: Pick<QuizConfig, "isRetry">): void;
}

export function QuizRound({ mode, isRetry, onRestart }: QuizRoundProps): ReactNode {
  const [quizStore] = useState(() => createQuizStore({ mode, isRetry }));
  const { questions, questionIndex, selections, selectOption, advanceQuestion } =
    useStore(quizStore);
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const question = questions[questionIndex];
  const selection = selections[questionIndex];
  // The options show their marks first; the reading and the footer mount after that paint.
  const deferredSelection = useDeferredValue(selection);
  const isRevealed = selection !== undefined && selection === deferredSelection;

  if (questions.length === 0) {
    return (
      <Screen title="오답 다시 풀기">
        <EmptyErrorNote onStartQuiz={() => onRestart({ isRetry: false })} />
      </Screen>
    );
  }
  if (!question) {
    const results = questions.map(({ word }, index) => ({
      word,
      isCorrect: selections[index]?.id === word.id,
    }));
    return <QuizSummary results={results} onRestart={onRestart} />;
  }

  // On a short screen, the footer takes the space of the last option.
  function scrollToOptions(): void {
    if (isRevealed) scrollView.current?.scrollToEnd();
  }

  const { word } = question;
  const isLastQuestion = questionIndex === questions.length - 1;
  return (
    <Screen
      title={`${questionIndex + 1} / ${questions.length}`}
      footer={
        isRevealed && (
          <>
            <QuizFeedback wordId={word.id} isCorrect={selection.id === word.id} />
            <Button label={isLastQuestion ? "결과 보기" : "다음"} onPress={advanceQuestion} />
          </>
        )
      }
    >
      <ScrollBody key={word.id} ref={scrollView} onLayout={scrollToOptions}>
        <ProgressBar label="퀴즈 진행" done={questionIndex + 1} total={questions.length} />
        <QuizPrompt word={word} mode={mode} isAnswered={isRevealed} />
        <QuizOptions question={question} selection={selection} onSelect={selectOption} />
      </ScrollBody>
    </Screen>
  );
}
