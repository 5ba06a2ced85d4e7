import { randomUUID } from "expo-crypto";

import { japanDate } from "@/contract/japanTime";
import { enqueueSummary } from "@/services/learn/studyState";
import { getRecords, saveRecord } from "@/stores/sync/records";

import { useStudyStore } from "./study";

/** Counts a sentence or kana answer for the streak. It syncs as a summary, which is never ranked. */
export function countPracticeAnswer(isCorrect: boolean): void {
  const days = { [japanDate(Date.now())]: { questions: 1, correct: isCorrect ? 1 : 0 } };
  useStudyStore.setState((state) => enqueueSummary(state, { id: randomUUID(), words: {}, days }));
}

export function recordPracticeResult(key: string, isCorrect: boolean): void {
  const previousRun = getRecords("practice_results").get(key)?.correct_run ?? 0;
  const correct_run = isCorrect ? previousRun + 1 : 0;
  saveRecord("practice_results", key, {
    correct_run,
    // A first correct answer must not overwrite another device's `is_confirmed`.
    is_confirmed: correct_run === 1 ? undefined : isCorrect,
    answered_at: new Date().toISOString(),
  });
}
