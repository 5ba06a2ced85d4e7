import { z } from "zod";

import { type Instant, japanDate } from "./japanTime";

const wordStatsSchema = z.object({
  miss_count: z.number(),
  /** Consecutive correct answers since the last miss. */
  correct_run: z.number(),
  last_missed_at: z.string().nullable(),
});
export type WordStats = z.infer<typeof wordStatsSchema>;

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

function convertAttempt({ word_id, correct, answered_at }: AttemptResult): Progress {
  const word = correct
    ? { miss_count: 0, correct_run: 1, last_missed_at: null }
    : { miss_count: 1, correct_run: 0, last_missed_at: new Date(answered_at).toISOString() };
  return {
    words: { [word_id]: word },
    days: { [japanDate(answered_at)]: { questions: 1, correct: correct ? 1 : 0 } },
  };
}

function mergeWordStats(earlier: WordStats | undefined, later: WordStats): WordStats {
  if (!earlier) return later;
  return later.miss_count > 0
    ? { ...later, miss_count: earlier.miss_count + later.miss_count }
    : { ...earlier, correct_run: earlier.correct_run + later.correct_run };
}

function mergeDayStats(earlier: DayStats | undefined, later: DayStats): DayStats {
  if (!earlier) return later;
  return {
    questions: earlier.questions + later.questions,
    correct: earlier.correct + later.correct,
  };
}

/**
 * Merges `parts`, ordered oldest first. The merge is associative, so attempts that the app
 * aggregated give the same result on the server as attempts submitted one by one.
 */
export function mergeProgress(parts: Progress[]): Progress {
  const { words, days }: Progress = { words: {}, days: {} };
  for (const part of parts) {
    for (const [id, word] of Object.entries(part.words))
      words[id] = mergeWordStats(words[id], word);
    for (const [date, day] of Object.entries(part.days))
      days[date] = mergeDayStats(days[date], day);
  }
  return { words, days };
}

/** `attempts` must be ordered oldest first. */
export function aggregateAttempts(attempts: AttemptResult[]): Progress {
  return mergeProgress(attempts.map(convertAttempt));
}
