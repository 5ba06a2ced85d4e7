import type { Attempt } from "@/contract/study";
import {
  enqueueAttempts,
  INITIAL_STUDY_STATE,
  studyStateSchema,
} from "@/services/learn/studyState";

import { useAccountStore } from "@/stores/account/account";
import { createPersistedStore } from "@/stores/storage/persisted";

export const useStudyStore = createPersistedStore({
  name: "study",
  scope: "account",
  version: 1,
  schema: studyStateSchema,
  initial: INITIAL_STUDY_STATE,
  largeFields: ["confirmed", "summaries"],
  resetOnItemLoss: { hasAnswerTimes: false },
  derivedField: "progress",
});

export function recordAttempt(answer: Omit<Attempt, "answered_at" | "as_guest">): void {
  const attempt = {
    ...answer,
    answered_at: new Date().toISOString(),
    as_guest: useAccountStore.getState().account === null,
  };
  useStudyStore.setState((state) => enqueueAttempts(state, [attempt]));
}
