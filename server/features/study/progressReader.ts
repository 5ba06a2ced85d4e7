import { eq, type SQL, sql } from "drizzle-orm";

import type { StudyChanges } from "@/contract/study";
import { EMPTY_PROGRESS, type Progress } from "@/contract/studyProgress";
import type { Database } from "@/server/infrastructure/database/connection";

import { quizAttempts, studyDays, studyRevisions, studyWords } from "./tables";

/** Over 13 years of daily study. It bounds the response of a member who has invented more dates. */
const RETURNED_DAYS_LIMIT = sql`order by date desc limit 5000`;

/** Answer times in epoch milliseconds, keyed by word id. */
export type AnswerTimes = Record<string, number[]>;

interface StoredProgress extends StudyChanges {
  storedAttemptIds: string[];
  /** The answers of all words that a recovery has counted. Their ids were lost, so times identify them. */
  recoveredTimes: AnswerTimes;
}

function selectWords(userId: string, filter: SQL): SQL<Progress["words"]> {
  return sql`(
    select coalesce(json_object_agg(word_id, json_build_object(
      'miss_count', miss_count,
      'correct_run', correct_run,
      'last_missed_at', to_char(last_missed_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
      'correct_times', correct_times,
      'miss_times', miss_times)), '{}')
    from ${studyWords} where user_id = ${userId} and ${filter})`;
}

function selectDays(userId: string, filter: SQL, limit?: SQL): SQL<Progress["days"]> {
  return sql`(
    select coalesce(json_object_agg(date, json_build_object(
      'questions', questions, 'correct', correct)), '{}')
    from (select * from ${studyDays} where user_id = ${userId} and ${filter} ${limit}) as day)`;
}

/** Reads the stored stats of the words and days that appear in `delta`, and which of `attemptIds` are stored. */
export async function readAffectedProgress(
  db: Database,
  userId: string,
  delta: Progress,
  attemptIds: string[] = [],
): Promise<StoredProgress> {
  const [stored] = await db
    .select({
      revision: studyRevisions.revision,
      storedAttemptIds: sql<string[]>`array(
        select id from ${quizAttempts} where user_id = ${userId} and id = any(${sql.param(attemptIds)}))`,
      words: selectWords(userId, sql`word_id = any(${sql.param(Object.keys(delta.words))})`),
      days: selectDays(userId, sql`date = any(${sql.param(Object.keys(delta.days))})`),
      recoveredTimes: sql<AnswerTimes>`(
        select coalesce(json_object_agg(word_id, recovered_times), '{}')
        from ${studyWords} where user_id = ${userId} and recovered_times <> '{}')`,
    })
    .from(studyRevisions)
    .where(eq(studyRevisions.user_id, userId))
    .prepare("affected_study_progress")
    .execute();
  return stored ?? { ...EMPTY_PROGRESS, revision: 0, storedAttemptIds: [], recoveredTimes: {} };
}

export async function readChanges(
  db: Database,
  userId: string,
  since: number,
): Promise<StudyChanges> {
  // `since` exceeds the member's revision after the database is restored from a backup.
  const isChanged = sql`revision >
    case when ${since}::bigint > ${studyRevisions}.revision then 0 else ${since}::bigint end`;
  const [changes] = await db
    .select({
      revision: studyRevisions.revision,
      words: selectWords(userId, isChanged),
      days: selectDays(userId, isChanged, RETURNED_DAYS_LIMIT),
    })
    .from(studyRevisions)
    .where(eq(studyRevisions.user_id, userId))
    .prepare("study_changes")
    .execute();
  return changes ?? { ...EMPTY_PROGRESS, revision: 0 };
}
