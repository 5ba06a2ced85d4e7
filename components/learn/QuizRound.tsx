import { type ReactNode, useState } from "react";
import { useStore } from "zustand";

import { Screen } from "@/components/ui/Screen";
import { EmptyState } from "@/components/ui/States";
import { createQuizStore, type QuizConfig } from "@/stores/learn/quiz";

import { EmptyErrorNote } from "./EmptyErrorNote";
import { IntroScreen } from "./IntroScreen";
import { QuestionScreen } from "./QuestionScreen";
import { QuizFeedback } from "./QuizFeedback";
import { QuizOptions } from "./QuizOptions";
import { QuizPrompt } from "./QuizPrompt";
import { QuizSummary } from "./QuizSummary";
import { WordRows } from "./WordRow";

interface QuizRoundProps {
  config: QuizConfig;
  onStartRound(config: QuizConfig): void;
}

function EmptyRound({ config: { mode, source }, onStartRound }: QuizRoundProps): ReactNode {
  const startRandomRound = (): void => onStartRound({ mode, source: { kind: "random" } });
  if (source.kind === "errorNote") {
    return (
      <Screen title="오답 다시 풀기">
        <EmptyErrorNote onStartQuiz={startRandomRound} />
      </Screen>
    );
  }
  return (
    <Screen title="오늘의 복습">
      <EmptyState
        icon="checkCircle"
        title="오늘의 복습을 마쳤어요"
        message="더 풀고 싶다면 퀴즈로 이어 가세요"
        action={{ label: "퀴즈 풀기", onPress: startRandomRound }}
      />
    </Screen>
  );
}

export function QuizRound({ config, onStartRound }: QuizRoundProps): ReactNode {
  const [quizStore] = useState(() => createQuizStore(config));
  const {
    introWords,
    questions,
    questionIndex,
    selections,
    closeIntro,
    selectOption,
    advanceQuestion,
  } = useStore(quizStore);
  const question = questions[questionIndex];
  const selection = selections[questionIndex];
  const isAnswered = selection !== undefined;

  if (questions.length === 0) return <EmptyRound config={config} onStartRound={onStartRound} />;
  if (introWords.length > 0) {
    return (
      <IntroScreen title="새 단어" onStart={closeIntro}>
        <WordRows words={introWords} />
      </IntroScreen>
    );
  }
  if (!question) {
    const words = questions.map(({ word }) => word);
    return (
      <QuizSummary
        config={config}
        correctWords={words.filter((word, index) => selections[index] === word)}
        missedWords={words.filter((word, index) => selections[index] !== word)}
        onStartRound={onStartRound}
      />
    );
  }

  const { word, options } = question;
  return (
    <QuestionScreen
      round={{ questionIndex, questionCount: questions.length, advanceQuestion }}
      feedback={isAnswered && <QuizFeedback word={word} isCorrect={selection === word} />}
    >
      <QuizPrompt word={word} mode={config.mode} isAnswered={isAnswered} />
      <QuizOptions
        options={options}
        answer={word}
        selection={selection}
        getLabel={({ ko }) => ko}
        onSelect={selectOption}
      />
    </QuestionScreen>
  );
}
