import { useState } from "react";

import { getPracticeKey, type PracticeItem } from "@/services/learn/practice";
import { countPracticeAnswer, recordPracticeResult } from "@/stores/learn/practice";

export interface PracticeRound<Question extends { item: PracticeItem }> {
  /** Undefined once the round is complete. */
  question: Question | undefined;
  questionIndex: number;
  /** Includes the repeats of the questions missed so far. */
  questionCount: number;
  /** Undefined while `question` is unanswered. */
  isCorrect: boolean | undefined;
  /** Excludes repeats. */
  score: { questionCount: number; correctCount: number };
  missedItems: Question["item"][];
  submitAnswer(isCorrect: boolean): void;
  advanceQuestion(): void;
}

/** Runs a sentence or kana round, which repeats each missed question once at its end. */
export function usePracticeRound<Question extends { item: PracticeItem }>(
  questions: Question[],
): PracticeRound<Question> {
  const [answers, setAnswers] = useState<boolean[]>([]);
  const [questionIndex, setQuestionIndex] = useState(0);
  const missedQuestions = questions.filter((_, index) => answers[index] === false);
  const queue = [...questions, ...missedQuestions];
  const question = queue[questionIndex];

  return {
    question,
    questionIndex,
    questionCount: queue.length,
    isCorrect: answers[questionIndex],
    score: {
      questionCount: questions.length,
      correctCount: questions.length - missedQuestions.length,
    },
    missedItems: [...new Set(missedQuestions.map(({ item }) => item))],

    submitAnswer(isCorrect) {
      if (!question || questionIndex < answers.length) return;
      countPracticeAnswer(isCorrect);
      // A repeat follows the revealed answer, so it does not show that the item is known.
      const isRepeat = questionIndex >= questions.length;
      if (!isRepeat) recordPracticeResult(getPracticeKey(question.item), isCorrect);
      setAnswers([...answers, isCorrect]);
    },

    advanceQuestion() {
      setQuestionIndex(answers.length);
    },
  };
}
