import type { z } from "zod";

import type { submitAttempts, Summary } from "@/contract/study";
import {
  aggregateAttempts,
  EMPTY_PROGRESS,
  mergeProgress,
  type Progress,
} from "@/contract/studyProgress";
import type { Context } from "@/server/context";
import type { Database } from "@/server/infrastructure/database/connection";

import { readAffectedProgress } from "./progressReader";
import { incrementRevision, writeProgress } from "./progressWriter";
import { addWeeklyScores, countRankedAttempts } from "./scores";
import { quizAttempts, studySummaries } from "./tables";

type Batch = z.output<typeof submitAttempts.body>;
type Attempts = Batch["attempts"];

/** Returns the attempts whose ids were new, deduplicated and in request order. */
async function insertAttempts(tx: Database, userId: string, attempts: Attempts): Promise<Attempts> {
  if (attempts.length === 0) return [];
  const inserted = await tx
    .insert(quizAttempts)
    .values(attempts.map((attempt) => ({ ...attempt, user_id: userId })))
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
export async function applyBatch(
  { db, clock }: Context,
  userId: string,
  batch: Batch,
): Promise<void> {
  await db.transaction(async (tx) => {
    const revision = await incrementRevision(tx, userId);
    const now = clock.now();
    const clampedAttempts = batch.attempts.map((attempt) =>
      attempt.answered_at > now ? { ...attempt, answered_at: now } : attempt,
    );
    const summary = await insertSummary(tx, userId, batch.summary);
    const attempts = await insertAttempts(tx, userId, clampedAttempts);
    const delta = mergeProgress([summary, aggregateAttempts(attempts)]);
    const stored = await readAffectedProgress(tx, userId, delta);
    await writeProgress(tx, userId, { ...mergeProgress([stored, delta]), revision });
    await addWeeklyScores(tx, userId, countRankedAttempts(attempts, stored.days), now);
  });
}
