import { and, desc, eq, gt, inArray, type SQL } from "drizzle-orm";

import type { StudyChanges } from "@/contract/study";
import { EMPTY_PROGRESS, type Progress } from "@/contract/studyProgress";
import type { Database } from "@/server/infrastructure/database/connection";

import { studyDays, studyRevisions, studyWords } from "./tables";

/** Over 13 years of daily study. It bounds the response of a member who has invented more dates. */
const MAX_RETURNED_DAYS = 5000;

async function readProgress(
  db: Database,
  userId: string,
  filters: Record<keyof Progress, SQL>,
): Promise<Progress> {
  const words = await db
    .select()
    .from(studyWords)
    .where(and(eq(studyWords.user_id, userId), filters.words));
  const days = await db
    .select()
    .from(studyDays)
    .where(and(eq(studyDays.user_id, userId), filters.days));
  return {
    words: Object.fromEntries(
      words.map(
        ({ word_id, miss_count, correct_run, last_missed_at, correct_times, miss_times }) => [
          word_id,
          {
            miss_count,
            correct_run,
            last_missed_at: last_missed_at?.toISOString() ?? null,
            correct_times,
            miss_times,
          },
        ],
      ),
    ),
    days: Object.fromEntries(
      days.map(({ date, questions, correct }) => [date, { questions, correct }]),
    ),
  };
}

/** Reads the stored stats of the words and days that appear in `delta`. */
export function readAffectedProgress(
  db: Database,
  userId: string,
  delta: Progress,
): Promise<Progress> {
  return readProgress(db, userId, {
    words: inArray(studyWords.word_id, Object.keys(delta.words).map(Number)),
    days: inArray(studyDays.date, Object.keys(delta.days)),
  });
}

export async function readChanges(
  db: Database,
  userId: string,
  since: number,
): Promise<StudyChanges> {
  // The revision is read before the rows, so a concurrent batch is resent rather than skipped.
  const [latest] = await db.select().from(studyRevisions).where(eq(studyRevisions.user_id, userId));
  const revision = latest?.revision ?? 0;
  if (since === revision) return { ...EMPTY_PROGRESS, revision };
  // `since` exceeds `revision` after the database is restored from a backup.
  const baseRevision = since > revision ? 0 : since;
  const changedDates = db
    .select({ date: studyDays.date })
    .from(studyDays)
    .where(and(eq(studyDays.user_id, userId), gt(studyDays.revision, baseRevision)))
    .orderBy(desc(studyDays.date))
    .limit(MAX_RETURNED_DAYS);
  const changed = await readProgress(db, userId, {
    words: gt(studyWords.revision, baseRevision),
    days: inArray(studyDays.date, changedDates),
  });
  return { ...changed, revision };
}
