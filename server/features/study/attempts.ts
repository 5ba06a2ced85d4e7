import type { z } from "zod";

import type { submitAttempts, Summary } from "@/contract/study";
import {
  aggregateAttempts,
  EMPTY_PROGRESS,
  mergeProgress,
  type Progress,
  sortAttempts,
} from "@/contract/studyProgress";
import type { Context } from "@/server/context";
import type { Database } from "@/server/infrastructure/database/connection";
import { runRevisionTransaction } from "@/server/services/sync/revisions";

import { clampProgress } from "./clamp";
import { readAffectedProgress } from "./progressReader";
import { writeProgress } from "./progressWriter";
import { includesAttempt, includesSummary, readRecoveredTimes } from "./recovery";
import { addWeeklyScores, countRankedAttempts } from "./scores";
import { quizAttempts, studySummaries } from "./tables";

type Batch = z.output<typeof submitAttempts.body>;
type Attempts = Batch["attempts"];

/** Returns the attempts whose ids were new, deduplicated and in request order. */
async function insertAttempts(
  tx: Database,
  userId: string,
  revision: number,
  attempts: Attempts,
): Promise<Attempts> {
  if (attempts.length === 0) return [];
  const inserted = await tx
    .insert(quizAttempts)
    .values(attempts.map((attempt) => ({ ...attempt, user_id: userId, revision })))
    .onConflictDoNothing()
    .returning({ id: quizAttempts.id });
  const insertedIds = new Set(inserted.map(({ id }) => id));
  // `delete` returns true only for the first occurrence of an id.
  return attempts.filter(({ id }) => insertedIds.delete(id));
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

/** Applies `batch` to the word stats, study days and weekly scores in one transaction. */
export function applyBatch(context: Context, userId: string, batch: Batch): Promise<void> {
  return runRevisionTransaction(context, userId, async (tx, revisions) => {
    const revision = revisions.allocateRevision();
    const now = context.clock.now();
    const clampedAttempts = sortAttempts(batch.attempts).map((attempt) =>
      attempt.answered_at > now ? { ...attempt, answered_at: now } : attempt,
    );
    const newSummary = clampProgress(await insertSummary(tx, userId, batch.summary), now);
    const newAttempts = await insertAttempts(tx, userId, revision, clampedAttempts);

    const recoveredTimes = await readRecoveredTimes(tx, userId);
    const summary = includesSummary(recoveredTimes, newSummary) ? EMPTY_PROGRESS : newSummary;
    const attempts = newAttempts.filter((attempt) => !includesAttempt(recoveredTimes, attempt));

    const delta = mergeProgress([summary, aggregateAttempts(attempts)]);
    const stored = await readAffectedProgress(tx, userId, delta);
    await writeProgress(tx, userId, { ...mergeProgress([stored, delta]), revision });
    await addWeeklyScores(tx, userId, countRankedAttempts(attempts, stored.days), now);
  });
}
