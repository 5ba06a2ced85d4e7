import type { ReactNode } from "react";

import { Section } from "@/components/ui/Section";
import type { Word } from "@/content/learning/types";
import { useToday } from "@/hooks/ui/useToday";
import { getDailyReview } from "@/services/learn/review";
import type { RoundSource } from "@/services/learn/round";
import type { QuizConfig } from "@/stores/learn/quiz";
import { useStudyStore } from "@/stores/learn/study";

import { ResultScreen } from "./ResultScreen";
import { WordRows } from "./WordRow";

const NEXT_ROUND_LABELS: Record<RoundSource["kind"], string> = {
  random: "새 문제 풀기",
  errorNote: "새 문제 풀기",
  topic: "새 문제 풀기",
  review: "이어서 복습",
  words: "한 번 더",
};

interface QuizSummaryProps {
  config: QuizConfig;
  correctWords: Word[];
  missedWords: Word[];
  onStartRound(config: QuizConfig): void;
}

function formatMessage(missedCount: number, remainingReviewCount: number | undefined): string {
  if (remainingReviewCount === 0) return "오늘의 복습을 마쳤어요!";
  if (remainingReviewCount) return `오늘 볼 단어가 ${remainingReviewCount}개 남았어요`;
  return missedCount === 0 ? "전부 맞혔어요!" : "틀린 단어는 오답 노트에 담았어요";
}

export function QuizSummary({
  config: { mode, source },
  correctWords,
  missedWords,
  onStartRound,
}: QuizSummaryProps): ReactNode {
  const today = useToday();
  const remainingReviewCount = useStudyStore(({ progress }) =>
    source.kind === "review" ? getDailyReview(progress.words, today).remainingCount : undefined,
  );

  function startNextRound(): void {
    onStartRound({ mode, source: source.kind === "errorNote" ? { kind: "random" } : source });
  }

  function retryMissedWords(): void {
    onStartRound({ mode, source, retryWordIds: missedWords.map(({ id }) => id) });
  }

  const nextAction = { label: NEXT_ROUND_LABELS[source.kind], onPress: startNextRound };
  return (
    <ResultScreen
      questionCount={correctWords.length + missedWords.length}
      correctCount={correctWords.length}
      message={formatMessage(missedWords.length, remainingReviewCount)}
      nextAction={remainingReviewCount === 0 ? undefined : nextAction}
    >
      {missedWords.length > 0 && (
        <Section title="틀린 단어" action={{ label: "오답 다시 풀기", onPress: retryMissedWords }}>
          <WordRows words={missedWords} />
        </Section>
      )}
      {correctWords.length > 0 && (
        <Section title="맞힌 단어">
          <WordRows words={correctWords} />
        </Section>
      )}
    </ResultScreen>
  );
}
