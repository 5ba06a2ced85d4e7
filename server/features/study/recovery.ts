import { and, eq, gt, sql } from "drizzle-orm";

import { DAY_MS } from "@/contract/japanTime";
import type { StudySnapshot } from "@/contract/study";
import {
  aggregateAttempts,
  mergeProgress,
  type Progress,
  sortAttempts,
  unionProgress,
} from "@/contract/studyProgress";
import { listAnswers } from "@/contract/wordStats";
import type { Context } from "@/server/context";
import type { Database } from "@/server/infrastructure/database/connection";
import { createLiteralLimit } from "@/server/infrastructure/database/preparedStatements";
import { runRevisionTransaction } from "@/server/services/sync/revisions";

import { clampProgress } from "./clamp";
import { type AnswerTimes, readAffectedProgress } from "./progressReader";
import { writeProgress } from "./progressWriter";
import { listScoreIncrements, type ScoredAttempt } from "./scores";
import { quizAttempts, studyWords } from "./tables";

/** Bounds the work of one request. Past it, a word or day keeps the higher of its two counts. */
const MAX_REPLAYED_ATTEMPTS = 5000;
/** Covers this week's ranking and last week's. */
const RANKED_PERIOD_MS = 14 * DAY_MS;

function getAnswerTimes({ words }: Progress): AnswerTimes {
  return Object.fromEntries(
    Object.entries(words).map(([id, stats]) => [id, listAnswers(stats).map(({ time }) => time)]),
  );
}

export function includesAttempt(
  times: AnswerTimes,
  { word_id, answered_at }: { word_id: number; answered_at: Date },
): boolean {
  return times[word_id]?.includes(answered_at.getTime()) ?? false;
}

/** A summary is applied atomically, so one of its answers in `times` implies all of them. */
export function includesSummary(times: AnswerTimes, summary: Progress): boolean {
  return Object.entries(getAnswerTimes(summary)).some(([id, summaryTimes]) =>
    summaryTimes.some((time) => times[id]?.includes(time)),
  );
}

/** Keeps only the times that are still in each word's history, which bounds the column. */
async function addRecoveredTimes(tx: Database, userId: string, times: AnswerTimes): Promise<void> {
  const { user_id, word_id, correct_times, miss_times, recovered_times } = studyWords;
  const addedTimes = sql`(${JSON.stringify(times)}::jsonb -> ${word_id}::text)`;
  await tx
    .update(studyWords)
    .set({
      recovered_times: sql`array(
        select answer_time from unnest(${correct_times} || ${miss_times}) as answer_time
        where answer_time = any(${recovered_times}) or ${addedTimes} @> to_jsonb(answer_time))`,
    })
    .where(and(eq(user_id, userId), sql`${addedTimes} is not null`))
    .prepare("add_recovered_times")
    .execute();
}

/** Lists the answers in the word histories of `progress` that can still be ranked, oldest first. */
function listRecentAttempts(
  { words }: Progress,
  lastGuestAnswerTime: number,
  now: Date,
): ScoredAttempt[] {
  const attempts = Object.entries(words).flatMap(([id, stats]) =>
    listAnswers(stats)
      .filter(({ time }) => now.getTime() - time < RANKED_PERIOD_MS)
      .map(({ time, correct }) => ({
        word_id: Number(id),
        correct,
        answered_at: new Date(time),
        as_guest: time <= lastGuestAnswerTime,
      })),
  );
  return sortAttempts(attempts);
}

/**
 * Merges `snapshot`, part of a phone's progress at a lost revision, into the stored progress.
 * Both include the backup's answers, so the result is the union of the stored progress with
 * the sum of `snapshot` and the attempts that arrived after the restore.
 */
export function recoverProgress(
  context: Context,
  userId: string,
  snapshot: StudySnapshot,
): Promise<void> {
  return runRevisionTransaction(context, userId, async (tx, revisions) => {
    if (!revisions.isLost(snapshot.revision)) return;
    const now = context.clock.now();
    const recovered = clampProgress(snapshot, now);
    const recoveredTimes = getAnswerTimes(recovered);
    const laterAttempts = await tx
      .select()
      .from(quizAttempts)
      .where(and(eq(quizAttempts.user_id, userId), gt(quizAttempts.revision, snapshot.revision)))
      .limit(createLiteralLimit(MAX_REPLAYED_ATTEMPTS))
      .prepare("attempts_after_revision")
      .execute();
    const recentAttempts = listRecentAttempts(recovered, snapshot.last_guest_answer_time, now);
    const affected = mergeProgress([
      recovered,
      aggregateAttempts([...laterAttempts, ...recentAttempts]),
    ]);
    // Earlier requests brought the other words of the same snapshot.
    const { recoveredTimes: earlierTimes, ...stored } = await readAffectedProgress(
      tx,
      userId,
      affected,
    );
    const newAttempts = laterAttempts.filter(
      (attempt) =>
        !includesAttempt(recoveredTimes, attempt) && !includesAttempt(earlierTimes, attempt),
    );
    const replayed = mergeProgress([recovered, aggregateAttempts(newAttempts)]);

    const storedTimes = getAnswerTimes(stored);
    const combined = unionProgress([stored, recovered]);
    const lostAttempts = listRecentAttempts(combined, snapshot.last_guest_answer_time, now).filter(
      (attempt) => !includesAttempt(storedTimes, attempt),
    );
    // The days count the scored answers at once, which enforces the daily cap across requests.
    const scored = mergeProgress([
      stored,
      { words: {}, days: aggregateAttempts(lostAttempts).days },
    ]);
    const revision = revisions.allocateRevision();
    const changes = { ...unionProgress([scored, replayed]), revision };
    await writeProgress(tx, userId, changes, listScoreIncrements(lostAttempts, stored.days, now));
    await addRecoveredTimes(tx, userId, recoveredTimes);
  });
}
