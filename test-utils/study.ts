import { randomUUID } from "node:crypto";

import { DAY_MS } from "@/contract/japanTime";
import { type Attempt, submitAttempts } from "@/contract/study";
import type { Caller } from "@/dev/server/callers";
import { enqueueAttempts, INITIAL_STUDY_STATE, type StudyState } from "@/services/learn/studyState";

export const THREE_YEARS_IN_DAYS = 1096;

export function createAttempt(overrides: Partial<Attempt> = {}): Attempt {
  const answered_at = new Date().toISOString();
  return {
    id: randomUUID(),
    mode: "reading",
    word_id: 1,
    correct: true,
    answered_at,
    ...overrides,
  };
}

export function createAttempts(count: number, overrides?: Partial<Attempt>): Attempt[] {
  return Array.from({ length: count }, () => createAttempt(overrides));
}

export function submitCorrectAttempts(member: Caller, count: number, overrides?: Partial<Attempt>) {
  return member.call(submitAttempts, { body: { attempts: createAttempts(count, overrides) } });
}

/** The state after 100 answers a day for the last three years, none of them synced. */
export function createThreeYearState({ as_guest }: { as_guest: boolean }): StudyState {
  const now = Date.now();
  let state = INITIAL_STUDY_STATE;
  for (let daysAgo = THREE_YEARS_IN_DAYS; daysAgo > 0; daysAgo--) {
    const answered_at = new Date(now - daysAgo * DAY_MS).toISOString();
    const attempts = Array.from({ length: 100 }, (_, index) =>
      createAttempt({
        word_id: 1 + ((daysAgo + index) % 200),
        correct: index % 7 > 0,
        answered_at,
        as_guest,
      }),
    );
    state = enqueueAttempts(state, attempts);
  }
  return state;
}
