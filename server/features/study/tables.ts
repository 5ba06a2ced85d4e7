/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle infers builder types. */
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { QUIZ_MODES } from "@/contract/study";
import { instant } from "@/server/infrastructure/database/columns";
import { createUserIdColumn } from "@/server/infrastructure/identity/tables";
import { createRevisionColumn } from "@/server/services/sync/tables";

const createCounterColumn = () => bigint({ mode: "number" }).notNull();
const createTimesColumn = () => bigint({ mode: "number" }).array().notNull().default([]);

export const quizAttempts = pgTable(
  "quiz_attempts",
  {
    user_id: createUserIdColumn(),
    id: uuid().notNull(),
    mode: text({ enum: QUIZ_MODES }).notNull(),
    word_id: smallint().notNull(),
    correct: boolean().notNull(),
    answered_at: instant().notNull(),
    revision: createRevisionColumn(),
  },
  (attempt) => [primaryKey({ columns: [attempt.user_id, attempt.id] })],
);

/** Ids of applied summaries, for idempotency. */
export const studySummaries = pgTable(
  "study_summaries",
  { user_id: createUserIdColumn(), id: uuid().notNull() },
  (summary) => [primaryKey({ columns: [summary.user_id, summary.id] })],
);

/** A member's latest study revision. Each word and day row stores the one that last changed it. */
export const studyRevisions = pgTable("study_revisions", {
  user_id: createUserIdColumn().primaryKey(),
  revision: createCounterColumn(),
});

export const studyWords = pgTable(
  "study_words",
  {
    user_id: createUserIdColumn(),
    word_id: smallint().notNull(),
    miss_count: createCounterColumn(),
    correct_run: createCounterColumn(),
    last_missed_at: instant(),
    correct_times: createTimesColumn(),
    miss_times: createTimesColumn(),
    /** The answers among those that a phone brought back after a restore. */
    recovered_times: createTimesColumn(),
    revision: createCounterColumn(),
  },
  (word) => [primaryKey({ columns: [word.user_id, word.word_id] })],
);

export const studyDays = pgTable(
  "study_days",
  {
    user_id: createUserIdColumn(),
    date: date().notNull(),
    questions: createCounterColumn(),
    correct: createCounterColumn(),
    revision: createCounterColumn(),
  },
  (day) => [
    primaryKey({ columns: [day.user_id, day.date] }),
    index().on(day.user_id, day.revision),
  ],
);

export const weeklyScores = pgTable(
  "weekly_scores",
  {
    user_id: createUserIdColumn(),
    week_start: date().notNull(),
    correct_count: integer().notNull(),
    reached_at: instant().notNull(),
  },
  (score) => [
    primaryKey({ columns: [score.user_id, score.week_start] }),
    index("weekly_scores_ranking_index").on(
      score.week_start,
      score.correct_count.desc().nullsFirst(),
      score.reached_at,
      score.user_id,
    ),
  ],
);

/**
 * Member count per weekly score, so that a rank sums distinct scores instead of counting members.
 * The `update_score_histogram` trigger on `weekly_scores` maintains it.
 */
export const scoreHistogram = pgTable(
  "score_histogram",
  {
    week_start: date().notNull(),
    correct_count: integer().notNull(),
    member_count: integer().notNull(),
  },
  (bucket) => [primaryKey({ columns: [bucket.week_start, bucket.correct_count] })],
);

/** A week whose ranking is final, also if no member ranked in it. */
export const closedWeeks = pgTable("closed_weeks", { week_start: date().primaryKey() });

/** The ranking as it stood when its week closed. */
export const finalRanks = pgTable(
  "final_ranks",
  {
    user_id: createUserIdColumn(),
    week_start: date()
      .notNull()
      .references(() => closedWeeks.week_start, { onDelete: "cascade" }),
    rank: integer().notNull(),
    correct_count: integer().notNull(),
  },
  (entry) => [primaryKey({ columns: [entry.user_id, entry.week_start] }), index().on(entry.rank)],
);
