import { randomUUID } from "expo-crypto";
import { createStore, type StoreApi } from "zustand";

import type { Word } from "@/content/learning/types";
import { WORDS } from "@/content/learning/words";
import type { QuizMode } from "@/contract/study";
import { createRound, type QuizQuestion, type RoundSource } from "@/services/learn/round";

import { recordAttempt, useStudyStore } from "./study";

export interface QuizConfig {
  mode: QuizMode;
  source: RoundSource;
  /** The previous round's misses, which this round asks in place of the words of `source`. */
  retryWordIds?: number[];
}

interface QuizState {
  /** The unseen words to teach before the first question. `closeIntro` empties it. */
  introWords: Word[];
  questions: QuizQuestion[];
  /** Equals `questions.length` once the round is complete. */
  questionIndex: number;
  /** The selected option of each answered question. */
  selections: Word[];
  closeIntro(): void;
  /** Records an attempt. Ignored when the current question is already answered. */
  selectOption(option: Word): void;
  /** Ignored while the current question is unanswered. */
  advanceQuestion(): void;
}

/** Creates the state of one round. Each answer is persisted at once, so abandoned rounds count. */
export function createQuizStore({ mode, source, retryWordIds }: QuizConfig): StoreApi<QuizState> {
  const statsByWordId = useStudyStore.getState().progress.words;
  const questions = createRound({
    words: WORDS,
    statsByWordId,
    source: retryWordIds ? { kind: "words", wordIds: retryWordIds } : source,
  });
  // In content order, so that the intro does not reveal the order of the questions.
  const unseenWords = WORDS.filter(
    (word) => !statsByWordId[word.id] && questions.some((question) => question.word === word),
  );
  return createStore((set, get) => ({
    introWords: source.kind === "review" || source.kind === "words" ? unseenWords : [],
    questions,
    questionIndex: 0,
    selections: [],

    closeIntro() {
      set({ introWords: [] });
    },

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
