import { sql } from "drizzle-orm";

import type { StudyChanges } from "@/contract/study";
import type { Database } from "@/server/infrastructure/database/connection";

import { studyDays, studyRevisions, studyWords } from "./tables";

async function upsertWords(
  tx: Database,
  userId: string,
  { revision, words }: StudyChanges,
): Promise<void> {
  const rows = Object.entries(words).map(([id, word]) => ({
    ...word,
    user_id: userId,
    revision,
    word_id: Number(id),
    last_missed_at: word.last_missed_at ? new Date(word.last_missed_at) : null,
  }));
  if (rows.length === 0) return;
  await tx
    .insert(studyWords)
    .values(rows)
    .onConflictDoUpdate({
      target: [studyWords.user_id, studyWords.word_id],
      set: {
        revision,
        miss_count: sql`excluded.miss_count`,
        correct_run: sql`excluded.correct_run`,
        last_missed_at: sql`excluded.last_missed_at`,
        correct_times: sql`excluded.correct_times`,
        miss_times: sql`excluded.miss_times`,
      },
    });
}

async function upsertDays(
  tx: Database,
  userId: string,
  { revision, days }: StudyChanges,
): Promise<void> {
  const rows = Object.entries(days).map(([date, day]) => ({
    ...day,
    user_id: userId,
    revision,
    date,
  }));
  if (rows.length === 0) return;
  await tx
    .insert(studyDays)
    .values(rows)
    .onConflictDoUpdate({
      target: [studyDays.user_id, studyDays.date],
      set: { revision, questions: sql`excluded.questions`, correct: sql`excluded.correct` },
    });
}

export async function writeProgress(
  tx: Database,
  userId: string,
  changes: StudyChanges,
): Promise<void> {
  const { revision } = changes;
  await tx
    .insert(studyRevisions)
    .values({ user_id: userId, revision })
    .onConflictDoUpdate({ target: studyRevisions.user_id, set: { revision } });
  await upsertWords(tx, userId, changes);
  await upsertDays(tx, userId, changes);
}
