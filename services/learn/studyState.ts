import { z } from "zod";

import { getEpochDay, getEpochDayAt } from "@/contract/epochDay";
import type { JapanDate } from "@/contract/japanTime";
import {
  type Attempt,
  attemptSchema,
  MAX_SUMMARY_DAYS,
  type StudyChanges,
  type StudySnapshot,
  type Summary,
} from "@/contract/study";
import {
  aggregateAttempts,
  EMPTY_PROGRESS,
  mergeProgress,
  type Progress,
  progressSchema,
} from "@/contract/studyProgress";
import { wordStatsSchema } from "@/contract/wordStats";

const BATCH_SIZE = 500;
/** Summarized attempts are not ranked, so a member's queue is longer than a guest's. */
const MAX_QUEUE_LENGTH = { guest: 100, member: 2000 };
/** What an overflow leaves. A guest's queue gets room, so that most answers change no summary. */
const TRIMMED_QUEUE_LENGTH = { ...MAX_QUEUE_LENGTH, guest: 50 };

/** With `MAX_SUMMARY_DAYS`, this keeps a recovery request under the body limit. */
const WORDS_PER_RECOVERY_BATCH = 200;

/** Version 1.0.0 stored no answer times. */
const answerTimesSchema = z.array(z.number()).default([]);
const storedProgressSchema = progressSchema.extend({
  words: z.record(
    z.string(),
    wordStatsSchema.extend({ correct_times: answerTimesSchema, miss_times: answerTimesSchema }),
  ),
});
const attemptsSchema = z.array(attemptSchema.extend({ answered_at: z.string() }));
const summarySchema = storedProgressSchema.extend({ id: z.string() });

/** Local study data. From oldest to newest: `confirmed`, `inFlight`, `summaries`, `queue`. */
const storedStateSchema = z.object({
  /** The server's progress at `revision`. */
  confirmed: storedProgressSchema,
  revision: z.number(),
  /** False until a full pull has replaced a damaged `confirmed`, or that of version 1.0.0. */
  hasAnswerTimes: z.boolean().default(false),
  /** In epoch milliseconds. A recovery ranks only later answers. */
  lastGuestAnswerTime: z.number().default(0),
  /** Immutable until acknowledged, because the server may already have applied it. */
  inFlight: z.object({ summary: summarySchema.optional(), attempts: attemptsSchema }).nullable(),
  /** Aggregates of the attempts that overflowed `queue`, and of sentence and kana answers. */
  summaries: z.array(summarySchema),
  queue: attemptsSchema,
});
type StoredState = z.infer<typeof storedStateSchema>;

/** Adds `progress`, the cached merge of all study data, which screens read. */
function addProgress(state: StoredState): StoredState & { progress: Progress } {
  const { confirmed, inFlight, summaries, queue } = state;
  const progress = mergeProgress([
    confirmed,
    inFlight?.summary ?? EMPTY_PROGRESS,
    aggregateAttempts(inFlight?.attempts ?? []),
    ...summaries,
    aggregateAttempts(queue),
  ]);
  return { ...state, progress };
}

export const studyStateSchema = storedStateSchema.transform(addProgress);
export type StudyState = z.infer<typeof studyStateSchema>;

export const INITIAL_STUDY_STATE: StudyState = {
  confirmed: EMPTY_PROGRESS,
  revision: 0,
  hasAnswerTimes: true,
  lastGuestAnswerTime: 0,
  inFlight: null,
  summaries: [],
  queue: [],
  progress: EMPTY_PROGRESS,
};

/** Merges `next` into the last summary, or appends it if that exceeds `MAX_SUMMARY_DAYS`. */
function addSummary(summaries: Summary[], next: Summary): Summary[] {
  const last = summaries.at(-1);
  if (!last) return [next];
  const merged = { id: last.id, ...mergeProgress([last, next]) };
  if (Object.keys(merged.days).length > MAX_SUMMARY_DAYS) return [...summaries, next];
  return [...summaries.slice(0, -1), merged];
}

function summarizeOverflow(summaries: Summary[], overflow: Attempt[]): Summary[] {
  const [firstAttempt] = overflow;
  if (!firstAttempt) return summaries;
  return addSummary(summaries, { id: firstAttempt.id, ...aggregateAttempts(overflow) });
}

export function enqueueSummary(state: StudyState, summary: Summary): StudyState {
  return {
    ...state,
    summaries: addSummary(state.summaries, summary),
    progress: mergeProgress([state.progress, summary]),
  };
}

export function enqueueAttempts(state: StudyState, attempts: Attempt[]): StudyState {
  const queue = [...state.queue, ...attempts];
  const owner = queue.every((attempt) => attempt.as_guest) ? "guest" : "member";
  const overflowLength =
    queue.length > MAX_QUEUE_LENGTH[owner] ? queue.length - TRIMMED_QUEUE_LENGTH[owner] : 0;
  const guestAnswerTimes = attempts
    .filter(({ as_guest }) => as_guest)
    .map(({ answered_at }) => Date.parse(answered_at));
  return {
    ...state,
    lastGuestAnswerTime: Math.max(state.lastGuestAnswerTime, ...guestAnswerTimes),
    summaries: summarizeOverflow(state.summaries, queue.slice(0, overflowLength)),
    queue: queue.slice(overflowLength),
    progress: mergeProgress([state.progress, aggregateAttempts(attempts)]),
  };
}

export function hasUnsyncedAttempts({ inFlight, summaries, queue }: StudyState): boolean {
  return inFlight !== null || summaries.length > 0 || queue.length > 0;
}

/** Whether an unsynced attempt counts for the ranking of the week from `weekStart`. */
export function hasUnsyncedScore({ inFlight, queue }: StudyState, weekStart: JapanDate): boolean {
  return [...(inFlight?.attempts ?? []), ...queue].some(({ correct, as_guest, answered_at }) => {
    const dayIndex = getEpochDayAt(Date.parse(answered_at)) - getEpochDay(weekStart);
    return correct && !as_guest && dayIndex >= 0 && dayIndex < 7;
  });
}

/** Moves the oldest unsynced data to `inFlight`, unless a batch is already there. */
export function prepareBatch(state: StudyState): StudyState {
  if (state.inFlight || !hasUnsyncedAttempts(state)) return state;
  const [summary, ...summaries] = state.summaries;
  if (summary) return { ...state, inFlight: { summary, attempts: [] }, summaries };
  return {
    ...state,
    inFlight: { attempts: state.queue.slice(0, BATCH_SIZE) },
    queue: state.queue.slice(BATCH_SIZE),
  };
}

/** Acknowledges `inFlight`, stores the server's changes and replays unsynced data on top. */
export function applyServerChanges(
  state: StudyState,
  { revision, words, days }: StudyChanges,
): StudyState {
  if (!state.inFlight && revision === state.revision && state.hasAnswerTimes) return state;
  const confirmed = {
    words: { ...state.confirmed.words, ...words },
    days: { ...state.confirmed.days, ...days },
  };
  return addProgress({ ...state, confirmed, revision, hasAnswerTimes: true, inFlight: null });
}

function splitRecord<Value>(record: Record<string, Value>, size: number): Record<string, Value>[] {
  const entries = Object.entries(record);
  return Array.from({ length: Math.ceil(entries.length / size) }, (_, index) =>
    Object.fromEntries(entries.slice(index * size, (index + 1) * size)),
  );
}

/**
 * Splits the confirmed progress into the requests that bring it back after a restore. Words precede
 * days, because the server adds a word's lost answers to the stored days.
 */
export function listRecoveryBatches(state: StudyState): StudySnapshot[] {
  const { confirmed, revision, lastGuestAnswerTime } = state;
  const emptyBatch = { ...EMPTY_PROGRESS, revision, last_guest_answer_time: lastGuestAnswerTime };
  return [
    ...splitRecord(confirmed.words, WORDS_PER_RECOVERY_BATCH).map((words) => ({
      ...emptyBatch,
      words,
    })),
    ...splitRecord(confirmed.days, MAX_SUMMARY_DAYS).map((days) => ({ ...emptyBatch, days })),
  ];
}
