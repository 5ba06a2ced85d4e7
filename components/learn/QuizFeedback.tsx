import type { ReactNode } from "react";

import { AppText } from "@/components/ui/AppText";
import type { WordStats } from "@/contract/wordStats";
import { isInErrorNote, isJustCleared } from "@/services/learn/errorNote";
import { useStudyStore } from "@/stores/learn/study";

function formatFeedback(isCorrect: boolean, stats: WordStats | undefined): string {
  if (!isCorrect) return "오답 노트에 담았어요";
  if (isInErrorNote(stats)) return "정답! 한 번 더 맞히면 오답 노트에서 빠져요";
  return isJustCleared(stats) ? "정답! 오답 노트에서 뺐어요" : "정답이에요";
}

/** Shows how the answer just recorded for `wordId` affected the error note. */
export function QuizFeedback({
  wordId,
  isCorrect,
}: {
  wordId: number;
  isCorrect: boolean;
}): ReactNode {
  const stats = useStudyStore((state) => state.progress.words[wordId]);
  return (
    <AppText variant="label" ink="muted" centered>
      {formatFeedback(isCorrect, stats)}
    </AppText>
  );
}
