import { eq, type SQL, sql } from "drizzle-orm";

import type { StudyChanges } from "@/contract/study";
import { EMPTY_PROGRESS, type Progress } from "@/contract/studyProgress";
import type { Database } from "@/server/infrastructure/database/connection";
import { formatTimestamp } from "@/server/infrastructure/database/json";
import { defineStatement } from "@/server/infrastructure/database/preparedStatements";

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

const USER_ID = sql.placeholder("userId");

function selectWords(filter: SQL): SQL<Progress["words"]> {
  return sql`(
    select coalesce(json_object_agg(word_id, json_build_object(
      'miss_count', miss_count,
      'correct_run', correct_run,
      'last_missed_at', ${formatTimestamp(studyWords.last_missed_at)},
      'correct_times', correct_times,
      'miss_times', miss_times)), '{}')
    from ${studyWords} where user_id = ${USER_ID} and ${filter})`;
}

function selectDays(filter: SQL, limit?: SQL): SQL<Progress["days"]> {
  return sql`(
    select coalesce(json_object_agg(date, json_build_object(
      'questions', questions, 'correct', correct)), '{}')
    from (select * from ${studyDays} where user_id = ${USER_ID} and ${filter} ${limit}) as day)`;
}

const selectAffectedProgress = defineStatement("affected_study_progress", (db) =>
  db
    .select({
      revision: studyRevisions.revision,
      storedAttemptIds: sql<string[]>`array(
        select id from ${quizAttempts}
        where user_id = ${USER_ID} and id = any(${sql.placeholder("attemptIds")}))`,
      words: selectWords(sql`word_id = any(${sql.placeholder("wordIds")})`),
      days: selectDays(sql`date = any(${sql.placeholder("dates")})`),
      recoveredTimes: sql<AnswerTimes>`(
        select coalesce(json_object_agg(word_id, recovered_times), '{}')
        from ${studyWords} where user_id = ${USER_ID} and recovered_times <> '{}')`,
    })
    .from(studyRevisions)
    .where(eq(studyRevisions.user_id, USER_ID)),
);

/** Reads the stored stats of the words and days that appear in `delta`, and which of `attemptIds` are stored. */
export async function readAffectedProgress(
  db: Database,
  userId: string,
  delta: Progress,
  attemptIds: string[] = [],
): Promise<StoredProgress> {
  const wordIds = Object.keys(delta.words);
  const dates = Object.keys(delta.days);
  const [stored] = await selectAffectedProgress(db, { userId, attemptIds, wordIds, dates });
  return stored ?? { ...EMPTY_PROGRESS, revision: 0, storedAttemptIds: [], recoveredTimes: {} };
}

const selectChanges = defineStatement("study_changes", (db) => {
  const since = sql`${sql.placeholder("since")}::bigint`;
  // `since` exceeds the member's revision after the database is restored from a backup.
  const isChanged = sql`revision >
    case when ${since} > ${studyRevisions}.revision then 0 else ${since} end`;
  return db
    .select({
      revision: studyRevisions.revision,
      words: selectWords(isChanged),
      days: selectDays(isChanged, RETURNED_DAYS_LIMIT),
    })
    .from(studyRevisions)
    .where(eq(studyRevisions.user_id, USER_ID));
});

export async function readChanges(
  db: Database,
  userId: string,
  since: number,
): Promise<StudyChanges> {
  const [changes] = await selectChanges(db, { userId, since });
  return changes ?? { ...EMPTY_PROGRESS, revision: 0 };
}
