import { type SQL, sql } from "drizzle-orm";
import type { z } from "zod";

import type { attemptSchema, StudyChanges } from "@/contract/study";
import type { Database } from "@/server/infrastructure/database/connection";

import { buildScoreUpsert, type ScoreIncrement } from "./scores";
import { quizAttempts, studyDays, studyRevisions, studyWords } from "./tables";

export type NewAttempt = z.output<typeof attemptSchema>;

function buildAttemptInsert(userId: string, revision: number, attempts: NewAttempt[]): SQL {
  return sql`
    insert into ${quizAttempts} (user_id, revision, id, mode, word_id, correct, answered_at)
    select ${userId}::uuid, ${revision}::bigint, id, mode, word_id, correct, answered_at
    from json_populate_recordset(null::${quizAttempts}, ${JSON.stringify(attempts)})`;
}

function buildWordUpsert(userId: string, { revision, words }: StudyChanges): SQL {
  const rows = Object.entries(words).map(([word_id, word]) => ({ ...word, word_id }));
  return sql`
    insert into ${studyWords}
      (user_id, revision, word_id, miss_count, correct_run, last_missed_at, correct_times, miss_times)
    select ${userId}::uuid, ${revision}::bigint,
      word_id, miss_count, correct_run, last_missed_at, correct_times, miss_times
    from json_populate_recordset(null::${studyWords}, ${JSON.stringify(rows)})
    on conflict (user_id, word_id) do update set
      revision = excluded.revision,
      miss_count = excluded.miss_count,
      correct_run = excluded.correct_run,
      last_missed_at = excluded.last_missed_at,
      correct_times = excluded.correct_times,
      miss_times = excluded.miss_times`;
}

function buildDayUpsert(userId: string, { revision, days }: StudyChanges): SQL {
  const rows = Object.entries(days).map(([date, day]) => ({ ...day, date }));
  return sql`
    insert into ${studyDays} (user_id, revision, date, questions, correct)
    select ${userId}::uuid, ${revision}::bigint, date, questions, correct
    from json_populate_recordset(null::${studyDays}, ${JSON.stringify(rows)})
    on conflict (user_id, date) do update set
      revision = excluded.revision, questions = excluded.questions, correct = excluded.correct`;
}

/** Stores `changes` and `attempts`, and adds `scoreIncrements`, in one statement. */
export async function writeProgress(
  tx: Database,
  userId: string,
  changes: StudyChanges,
  scoreIncrements: ScoreIncrement[],
  attempts: NewAttempt[] = [],
): Promise<void> {
  const { revision } = changes;
  await tx
    .with(
      tx.$with("attempts", {}).as(buildAttemptInsert(userId, revision, attempts)),
      tx.$with("words", {}).as(buildWordUpsert(userId, changes)),
      tx.$with("days", {}).as(buildDayUpsert(userId, changes)),
      tx.$with("scores", {}).as(buildScoreUpsert(userId, scoreIncrements)),
    )
    .insert(studyRevisions)
    .values({ user_id: userId, revision })
    .onConflictDoUpdate({ target: studyRevisions.user_id, set: { revision } })
    .prepare("write_study_progress")
    .execute();
}
