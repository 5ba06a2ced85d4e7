import { randomUUID } from "expo-crypto";
import { createStore, type StoreApi } from "zustand";

import type { Word } from "@/content/learning/types";
import { WORDS } from "@/content/learning/words";
import type { QuizMode } from "@/contract/study";
import { createRound, type QuizQuestion } from "@/services/learn/round";

import { recordAttempt, useStudyStore } from "./study";

export interface QuizConfig {
  mode: QuizMode;
  isRetry: boolean;
}

interface QuizState {
  questions: QuizQuestion[];
  /** Equals `questions.length` once the round is complete. */
  questionIndex: number;
  /** The selected option of each answered question. */
  selections: Word[];
  /** Records an attempt. Ignored when the current question is already answered. */
  selectOption(option: Word): void;
  /** Ignored while the current question is unanswered. */
  advanceQuestion(): void;
}

/** Creates the state of one round. Each answer is persisted at once, so abandoned rounds count. */
export function createQuizStore({ mode, isRetry }: QuizConfig): StoreApi<QuizState> {
  const statsByWordId = useStudyStore.getState().progress.words;
  return createStore((set, get) => ({
    questions: createRound({ words: WORDS, statsByWordId, isRetry }),
    questionIndex: 0,
    selections: [],

    selectOption(option) {
      const { questions, questionIndex, selections } = get();
      const word = questions[questionIndex]?.word;
      if (!word || selections[questionIndex]) return;
      recordAttempt({ id: randomUUID(), mode, word_id: word.id, correct: option.id === word.id });
      set({ selections: [...selections, option] });
    },

    advanceQuestion() {
      set({ questionIndex: get().selections.length });
    },
  }));
}
