import type { z } from "zod";

import type { StudyChanges, submitAttempts, Summary } from "@/contract/study";
import {
  aggregateAttempts,
  EMPTY_PROGRESS,
  mergeProgress,
  type Progress,
  sortAttempts,
} from "@/contract/studyProgress";
import type { Database } from "@/server/infrastructure/database/connection";

import { clampProgress } from "./clamp";
import { readAffectedProgress, readChanges } from "./progressReader";
import { type NewAttempt, writeProgress } from "./progressWriter";
import { includesAttempt, includesSummary } from "./recovery";
import { listScoreIncrements } from "./scores";
import { studySummaries } from "./tables";

type Batch = z.output<typeof submitAttempts.body>;

/** Returns the attempts whose ids are not in `storedIds`, deduplicated and in their order. */
function filterNewAttempts(attempts: NewAttempt[], storedIds: string[]): NewAttempt[] {
  const seenIds = new Set(storedIds);
  return attempts.filter(({ id }) => {
    const isNew = !seenIds.has(id);
    seenIds.add(id);
    return isNew;
  });
}

/** Returns empty progress when `summary.id` was already applied. */
async function insertSummary(tx: Database, userId: string, summary?: Summary): Promise<Progress> {
  if (!summary) return EMPTY_PROGRESS;
  const inserted = await tx
    .insert(studySummaries)
    .values({ user_id: userId, id: summary.id })
    .onConflictDoNothing()
    .returning();
  return inserted.length > 0 ? summary : EMPTY_PROGRESS;
}

/**
 * Applies `batch` to the word stats, study days and weekly scores, in a revision transaction.
 * Returns the changes after `batch.since`.
 */
export async function applyBatch(
  tx: Database,
  userId: string,
  batch: Batch,
  revision: number,
  now: Date,
): Promise<StudyChanges> {
  const clampedAttempts = sortAttempts(batch.attempts).map((attempt) =>
    attempt.answered_at > now ? { ...attempt, answered_at: now } : attempt,
  );
  const newSummary = clampProgress(await insertSummary(tx, userId, batch.summary), now);
  const submitted = mergeProgress([newSummary, aggregateAttempts(clampedAttempts)]);
  const attemptIds = clampedAttempts.map(({ id }) => id);
  const stored = await readAffectedProgress(tx, userId, submitted, attemptIds);
  const newAttempts = filterNewAttempts(clampedAttempts, stored.storedAttemptIds);

  const { recoveredTimes } = stored;
  const summary = includesSummary(recoveredTimes, newSummary) ? EMPTY_PROGRESS : newSummary;
  const attempts = newAttempts.filter((attempt) => !includesAttempt(recoveredTimes, attempt));

  const delta = mergeProgress([summary, aggregateAttempts(attempts)]);
  const changes = { ...mergeProgress([stored, delta]), revision };
  const scoreIncrements = listScoreIncrements(attempts, stored.days, now);
  await writeProgress(tx, userId, changes, scoreIncrements, newAttempts);
  return batch.since === stored.revision ? changes : readChanges(tx, userId, batch.since);
}
