import { randomInt, randomUUID } from "node:crypto";

import { DAY_MS } from "@/contract/japanTime";
import { type Attempt, MAX_WORD_ID, submitAttempts } from "@/contract/study";

import type { SampleContext } from "./load";

const DAYS_AGO = [6, 5, 4, 3, 2, 1, 0];
const ACCURACY_PERCENT = 90;

/** Creates one to four rounds of attempts, all answered at `timestamp`. */
function createDayAttempts(timestamp: number): Attempt[] {
  return Array.from({ length: randomInt(1, 5) * 10 }, () => ({
    id: randomUUID(),
    mode: "reading",
    word_id: randomInt(1, MAX_WORD_ID + 1),
    correct: randomInt(100) < ACCURACY_PERCENT,
    answered_at: new Date(timestamp).toISOString(),
  }));
}

/** Submits seven days of attempts for every sample member, which fills the ranking. */
export async function loadSampleStudy({ clock, members }: SampleContext): Promise<void> {
  const now = Date.now();
  clock.set(now);
  for (const member of Object.values(members)) {
    const attempts = DAYS_AGO.flatMap((daysAgo) => createDayAttempts(now - daysAgo * DAY_MS));
    await member.call(submitAttempts, { body: { attempts } });
  }
}
