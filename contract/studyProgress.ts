import { z } from "zod";

import { type Instant, japanDate } from "./japanTime";
import { addWordStats, unionWordStats, type WordStats, wordStatsSchema } from "./wordStats";

const dayStatsSchema = z.object({ questions: z.number(), correct: z.number() });
type DayStats = z.infer<typeof dayStatsSchema>;

/** The aggregate of any number of attempts, keyed by word id and by Japan date. */
export const progressSchema = z.object({
  words: z.record(z.string(), wordStatsSchema),
  days: z.record(z.string(), dayStatsSchema),
});
export type Progress = z.infer<typeof progressSchema>;

export const EMPTY_PROGRESS: Progress = { words: {}, days: {} };

interface AttemptResult {
  word_id: number;
  correct: boolean;
  answered_at: Instant;
}

function getAnswerTime({ answered_at }: AttemptResult): number {
  return new Date(answered_at).getTime();
}

/** Oldest first. Attempts with equal times keep their order. */
export function sortAttempts<Item extends AttemptResult>(attempts: Item[]): Item[] {
  return [...attempts].sort((first, second) => getAnswerTime(first) - getAnswerTime(second));
}

function convertAttempt(attempt: AttemptResult): Progress {
  const { word_id, correct, answered_at } = attempt;
  const time = getAnswerTime(attempt);
  const word: WordStats = {
    miss_count: correct ? 0 : 1,
    correct_run: correct ? 1 : 0,
    last_missed_at: correct ? null : new Date(time).toISOString(),
    correct_times: correct ? [time] : [],
    miss_times: correct ? [] : [time],
  };
  return {
    words: { [word_id]: word },
    days: { [japanDate(answered_at)]: { questions: 1, correct: correct ? 1 : 0 } },
  };
}

function addDayStats(first: DayStats, second: DayStats): DayStats {
  return { questions: first.questions + second.questions, correct: first.correct + second.correct };
}

function unionDayStats(first: DayStats, second: DayStats): DayStats {
  return second.questions > first.questions ? second : first;
}

function mergeByKey<Stats>(
  [firstPart, ...otherParts]: Record<string, Stats>[],
  mergeStats: (first: Stats, second: Stats) => Stats,
): Record<string, Stats> {
  const merged: Record<string, Stats> = { ...firstPart };
  for (const part of otherParts) {
    for (const [key, stats] of Object.entries(part)) {
      const previous = merged[key];
      merged[key] = previous ? mergeStats(previous, stats) : stats;
    }
  }
  return merged;
}

/**
 * Sums `parts`, which share no attempt. Answers count in `answered_at` order, so the result does
 * not depend on how they were grouped, and the order of `parts` only breaks ties.
 */
export function mergeProgress(parts: Progress[]): Progress {
  return {
    words: mergeByKey(
      parts.map(({ words }) => words),
      addWordStats,
    ),
    days: mergeByKey(
      parts.map(({ days }) => days),
      addDayStats,
    ),
  };
}

/** Merges `parts` that may share attempts. Repeating a part changes nothing. */
export function unionProgress(parts: Progress[]): Progress {
  return {
    words: mergeByKey(
      parts.map(({ words }) => words),
      unionWordStats,
    ),
    days: mergeByKey(
      parts.map(({ days }) => days),
      unionDayStats,
    ),
  };
}

export function aggregateAttempts(attempts: AttemptResult[]): Progress {
  return mergeProgress(sortAttempts(attempts).map(convertAttempt));
}
