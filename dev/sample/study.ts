import { randomInt, randomUUID } from "node:crypto";

import { listKana } from "@/content/learning/kana";
import { listSentences } from "@/content/learning/sentences";
import { WORDS } from "@/content/learning/words";
import { DAY_MS, japanDate } from "@/contract/japanTime";
import { changeRecords, type RecordChange } from "@/contract/records";
import { type Attempt, submitAttempts } from "@/contract/study";
import { aggregateAttempts, EMPTY_PROGRESS, mergeProgress } from "@/contract/studyProgress";
import { getPracticeKey } from "@/services/learn/practice";
import { createRound } from "@/services/learn/round";

import type { SampleContext } from "./load";
import { createRecordChange } from "./records";

const STUDY_DAY_COUNT = 14;
const ACCURACY_PERCENT = 85;
const STARRED_SENTENCE_IDS = [34, 45, 75];

/** Follows the daily review, and stops after one round today so that some words are still due. */
function createAttempts(now: number): Attempt[] {
  const attempts: Attempt[] = [];
  let progress = EMPTY_PROGRESS;
  for (let daysAgo = STUDY_DAY_COUNT - 1; daysAgo >= 0; daysAgo--) {
    const answered_at = new Date(now - daysAgo * DAY_MS).toISOString();
    const roundCount = daysAgo === 0 ? 1 : randomInt(1, 4);
    for (let roundIndex = 0; roundIndex < roundCount; roundIndex++) {
      const roundAttempts = createRound({
        words: WORDS,
        statsByWordId: progress.words,
        source: { kind: "review" },
        today: japanDate(answered_at),
      }).map(({ word }): Attempt => {
        const correct = randomInt(100) < ACCURACY_PERCENT;
        return { id: randomUUID(), mode: "reading", word_id: word.id, correct, answered_at };
      });
      progress = mergeProgress([progress, aggregateAttempts(roundAttempts)]);
      attempts.push(...roundAttempts);
    }
  }
  return attempts;
}

function createPracticeRecords(now: number): RecordChange[] {
  const time = new Date(now).toISOString();
  const knownItems = [
    ...listSentences("government").slice(0, 8),
    ...listKana("hiragana").slice(0, 20),
  ];
  return [
    ...STARRED_SENTENCE_IDS.map((id) =>
      createRecordChange("starred_sentences", String(id), { starred_at: time }),
    ),
    ...knownItems.map((item) =>
      createRecordChange("practice_results", getPracticeKey(item), {
        correct_run: 2,
        answered_at: time,
      }),
    ),
  ];
}

/** Gives every sample member two weeks of study, which fills both rankings. */
export async function loadSampleStudy({ members }: SampleContext): Promise<void> {
  const now = Date.now();
  for (const member of Object.values(members)) {
    await member.call(submitAttempts, { body: { attempts: createAttempts(now) } });
    await member.call(changeRecords, { body: { changes: createPracticeRecords(now) } });
  }
}
