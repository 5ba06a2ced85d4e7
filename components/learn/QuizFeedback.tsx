import type { ReactNode } from "react";

import type { Word } from "@/content/learning/types";
import type { WordStats } from "@/contract/wordStats";
import { isInErrorNote, isJustCleared } from "@/services/learn/errorNote";
import { useStudyStore } from "@/stores/learn/study";

import { AnswerFeedback } from "./AnswerFeedback";

function formatNote(isCorrect: boolean, stats: WordStats | undefined): string | undefined {
  if (!isCorrect) return "오답 노트에 담았어요";
  if (isInErrorNote(stats)) return "한 번 더 맞히면 오답 노트에서 빠져요";
  return isJustCleared(stats) ? "오답 노트에서 뺐어요" : undefined;
}

/** Shows the result of the answer just recorded for `word`, and its effect on the error note. */
export function QuizFeedback({ word, isCorrect }: { word: Word; isCorrect: boolean }): ReactNode {
  const stats = useStudyStore((state) => state.progress.words[word.id]);
  return (
    <AnswerFeedback isCorrect={isCorrect} answer={word.ko} note={formatNote(isCorrect, stats)} />
  );
}
