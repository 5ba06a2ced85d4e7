import { sql } from "drizzle-orm";
import type { z } from "zod";

import type { attemptSchema, StudyChanges } from "@/contract/study";
import type { Database } from "@/server/infrastructure/database/connection";
import { defineStatement } from "@/server/infrastructure/database/preparedStatements";

import type { ScoreIncrement } from "./scores";
import { quizAttempts, studyDays, studyRevisions, studyWords, weeklyScores } from "./tables";

export type NewAttempt = z.output<typeof attemptSchema>;

const USER_ID = sql`${sql.placeholder("userId")}::uuid`;
const REVISION = sql`${sql.placeholder("revision")}::bigint`;

const INSERT_ATTEMPTS = sql`
  insert into ${quizAttempts} (user_id, revision, id, mode, word_id, correct, answered_at)
  select ${USER_ID}, ${REVISION}, id, mode, word_id, correct, answered_at
  from json_populate_recordset(null::${quizAttempts}, ${sql.placeholder("attempts")})`;

const UPSERT_WORDS = sql`
  insert into ${studyWords}
    (user_id, revision, word_id, miss_count, correct_run, last_missed_at, correct_times, miss_times)
  select ${USER_ID}, ${REVISION},
    word_id, miss_count, correct_run, last_missed_at, correct_times, miss_times
  from json_populate_recordset(null::${studyWords}, ${sql.placeholder("words")})
  on conflict (user_id, word_id) do update set
    revision = excluded.revision,
    miss_count = excluded.miss_count,
    correct_run = excluded.correct_run,
    last_missed_at = excluded.last_missed_at,
    correct_times = excluded.correct_times,
    miss_times = excluded.miss_times`;

const UPSERT_DAYS = sql`
  insert into ${studyDays} (user_id, revision, date, questions, correct)
  select ${USER_ID}, ${REVISION}, date, questions, correct
  from json_populate_recordset(null::${studyDays}, ${sql.placeholder("days")})
  on conflict (user_id, date) do update set
    revision = excluded.revision, questions = excluded.questions, correct = excluded.correct`;

/** Every transaction locks `score_histogram` rows in ascending order, which prevents deadlocks. */
const UPSERT_SCORES = sql`
  insert into ${weeklyScores} (user_id, week_start, correct_count, reached_at)
  select ${USER_ID}, week_start, correct_count, reached_at
  from json_populate_recordset(null::${weeklyScores}, ${sql.placeholder("scoreIncrements")})
  order by week_start
  on conflict (user_id, week_start) do update set
    reached_at = excluded.reached_at,
    correct_count = ${weeklyScores.correct_count} + excluded.correct_count`;

const upsertProgress = defineStatement("write_study_progress", (db) =>
  db
    .with(
      db.$with("attempts", {}).as(INSERT_ATTEMPTS),
      db.$with("words", {}).as(UPSERT_WORDS),
      db.$with("days", {}).as(UPSERT_DAYS),
      db.$with("scores", {}).as(UPSERT_SCORES),
    )
    .insert(studyRevisions)
    .values({ user_id: USER_ID, revision: REVISION })
    .onConflictDoUpdate({ target: studyRevisions.user_id, set: { revision: REVISION } }),
);

/** Stores `changes` and `attempts`, and adds `scoreIncrements`, in one statement. */
export async function writeProgress(
  tx: Database,
  userId: string,
  changes: StudyChanges,
  scoreIncrements: ScoreIncrement[],
  attempts: NewAttempt[] = [],
): Promise<void> {
  const words = Object.entries(changes.words).map(([word_id, word]) => ({ ...word, word_id }));
  const days = Object.entries(changes.days).map(([date, day]) => ({ ...day, date }));
  await upsertProgress(tx, {
    userId,
    revision: changes.revision,
    attempts: JSON.stringify(attempts),
    words: JSON.stringify(words),
    days: JSON.stringify(days),
    scoreIncrements: JSON.stringify(scoreIncrements),
  });
}
