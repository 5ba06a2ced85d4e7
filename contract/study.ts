import { z } from "zod";

import { endpoint } from "./endpoint";
import { arrayField, dateField, idField, instantField, recordField } from "./fields";
import { progressSchema } from "./studyProgress";
import { revisionField } from "./sync";
import { MAX_ANSWER_HISTORY } from "./wordStats";

export const QUIZ_MODES = ["reading", "listening"] as const;
export type QuizMode = (typeof QUIZ_MODES)[number];

export const MAX_WORD_ID = 200;
export const MAX_SUMMARY_DAYS = 1000;
const MAX_SUMMARY_WORDS = 2000;
/** More valid attempts than this do not fit in a request body. */
export const MAX_ATTEMPTS_PER_REQUEST = 2100;

export const attemptSchema = z.object({
  id: idField,
  mode: z.enum(QUIZ_MODES),
  word_id: z.int().min(1).max(MAX_WORD_ID),
  correct: z.boolean(),
  answered_at: instantField,
  as_guest: z.boolean().optional(),
});
export type Attempt = z.input<typeof attemptSchema>;

const countField = z.int().min(0).max(1_000_000);
const answerTimesField = arrayField(z.int().nonnegative(), MAX_ANSWER_HISTORY).default([]);
const wordIdKey = z
  .string()
  .regex(/^[1-9]\d*$/)
  .refine((id) => Number(id) <= MAX_WORD_ID);

/** Parses a record without the entries whose key or value is invalid. */
function createLenientRecord<Value>(
  keySchema: z.ZodType<string, string>,
  valueSchema: z.ZodType<Value>,
  maxEntries: number,
): z.ZodType<Record<string, Value>, Record<string, unknown>> {
  const isValidEntry = ([key, value]: [string, unknown]): boolean =>
    keySchema.safeParse(key).success && valueSchema.safeParse(value).success;
  return recordField(z.unknown(), maxEntries)
    .transform((record) => Object.fromEntries(Object.entries(record).filter(isValidEntry)))
    .pipe(z.record(keySchema, valueSchema));
}

/** Attempts that the app aggregated to bound its storage. They are never ranked. */
const summarySchema = z.object({
  id: idField,
  words: createLenientRecord(
    wordIdKey,
    z.object({
      miss_count: countField,
      correct_run: countField,
      last_missed_at: instantField.in.nullable(),
      correct_times: answerTimesField,
      miss_times: answerTimesField,
    }),
    MAX_SUMMARY_WORDS,
  ).describe("{miss_count, correct_run, last_missed_at, correct_times, miss_times} by word id"),
  days: createLenientRecord(
    dateField,
    z
      .object({ questions: countField.min(1), correct: countField })
      .refine((day) => day.correct <= day.questions),
    MAX_SUMMARY_DAYS,
  ).describe("{questions, correct} by date"),
});
export type Summary = z.output<typeof summarySchema>;

/** The current values of the words and days that changed after revision `since`. */
const changesSchema = progressSchema.extend({ revision: z.number() });
export type StudyChanges = z.infer<typeof changesSchema>;

export const submitAttempts = endpoint({
  method: "POST",
  url: "/attempts",
  summary: "Add quiz attempts, idempotent by attempt id; invalid ones are skipped",
  batch: true,
  body: z.object({
    summary: summarySchema.optional(),
    // The app resends a batch until it is accepted, so an invalid attempt must not fail the request.
    attempts: arrayField(
      z.union([attemptSchema, z.unknown().transform(() => null)]),
      MAX_ATTEMPTS_PER_REQUEST,
    ).transform((attempts) => attempts.filter((attempt) => attempt !== null)),
    since: z.int().min(0).default(0),
  }),
  reply: changesSchema,
});

export const getStudyChanges = endpoint({
  method: "GET",
  url: "/study",
  summary: "Read my error note and study days",
  query: z.object({ since: z.coerce.number<number>().int().min(0).default(0) }),
  reply: changesSchema,
});

export const recoverStudy = endpoint({
  method: "POST",
  url: "/study/recovery",
  summary: "Merge words and days of a `revision` that a restore has lost; idempotent",
  batch: true,
  body: summarySchema.omit({ id: true }).extend({
    revision: revisionField,
    /** Answers up to this time, in epoch milliseconds, are not ranked. */
    last_guest_answer_time: z.int().nonnegative().default(0),
  }),
});
export type StudySnapshot = z.output<typeof recoverStudy.body>;

const rankingEntrySchema = z.object({
  rank: z.number(),
  nickname: z.string(),
  correct_count: z.number(),
});
export type RankingEntry = z.infer<typeof rankingEntrySchema>;

const rankedMemberSchema = rankingEntrySchema.extend({ user_id: z.string() });

export const getRanking = endpoint({
  method: "GET",
  url: "/ranking",
  summary: "Read this week's top 50 and my own rank",
  access: "anyone",
  reply: z.object({ items: z.array(rankedMemberSchema), me: rankingEntrySchema.nullable() }),
});

export const getPreviousRanking = endpoint({
  ...getRanking,
  url: "/ranking/previous",
  summary: "Read last week's top 50 and my own rank",
  reply: getRanking.reply.extend({
    /** The date at whose start the ranks become final, or null once they are. */
    closes_on: z.string().nullable(),
  }),
});

export type Ranking = z.infer<typeof getRanking.reply>;
export type PreviousRanking = z.infer<typeof getPreviousRanking.reply>;
