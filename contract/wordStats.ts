import { z } from "zod";

/** How many of a word's latest answers its stats keep. */
export const MAX_ANSWER_HISTORY = 30;

export const wordStatsSchema = z.object({
  miss_count: z.number(),
  /** Consecutive correct answers since the last miss. */
  correct_run: z.number(),
  last_missed_at: z.string().nullable(),
  /** With `miss_times`, the latest answers in epoch milliseconds, ascending. */
  correct_times: z.array(z.number()),
  miss_times: z.array(z.number()),
});
export type WordStats = z.infer<typeof wordStatsSchema>;

type AnswerHistory = Pick<WordStats, "correct_times" | "miss_times">;

interface Answer {
  time: number;
  correct: boolean;
}

/** Returns the answers of `history`, oldest first, in an order that is independent of arrival. */
export function listAnswers({ correct_times, miss_times }: AnswerHistory): Answer[] {
  return [
    ...miss_times.map((time) => ({ time, correct: false })),
    ...correct_times.map((time) => ({ time, correct: true })),
  ].sort((first, second) => first.time - second.time);
}

/** Sorts `history`, and keeps its latest `MAX_ANSWER_HISTORY` answers. */
function trimHistory(history: AnswerHistory): AnswerHistory {
  const correct_times = [...history.correct_times].sort((first, second) => first - second);
  const miss_times = [...history.miss_times].sort((first, second) => first - second);
  while (correct_times.length + miss_times.length > MAX_ANSWER_HISTORY) {
    const isOldestCorrect = (correct_times[0] ?? Infinity) < (miss_times[0] ?? Infinity);
    (isOldestCorrect ? correct_times : miss_times).shift();
  }
  return { correct_times, miss_times };
}

function getLastMissTime({ last_missed_at }: WordStats): number {
  return last_missed_at ? Date.parse(last_missed_at) : -Infinity;
}

/** Counts the answers in the `correct_run` of `stats` that were given at `startTime` or later. */
function countRunFrom(stats: WordStats, startTime: number): number {
  if (startTime <= getLastMissTime(stats)) return stats.correct_run;
  const answerCount = stats.correct_times.filter((time) => time >= startTime).length;
  return answerCount === MAX_ANSWER_HISTORY ? stats.correct_run : answerCount;
}

/** Merges the stats of two disjoint sets of answers. At equal times, `second` counts as later. */
export function addWordStats(first: WordStats, second: WordStats): WordStats {
  const isSecondMissLast =
    second.miss_count > 0 && getLastMissTime(second) >= getLastMissTime(first);
  return {
    miss_count: first.miss_count + second.miss_count,
    correct_run: isSecondMissLast
      ? second.correct_run + countRunFrom(first, getLastMissTime(second) + 1)
      : first.correct_run + countRunFrom(second, getLastMissTime(first)),
    last_missed_at: (isSecondMissLast ? second : first).last_missed_at,
    ...trimHistory({
      correct_times: [...first.correct_times, ...second.correct_times],
      miss_times: [...first.miss_times, ...second.miss_times],
    }),
  };
}

/** Merges the stats of two overlapping sets of answers, and counts no answer twice. */
export function unionWordStats(first: WordStats, second: WordStats): WordStats {
  const lastMissed = getLastMissTime(second) > getLastMissTime(first) ? second : first;
  const lastMissTime = getLastMissTime(lastMissed);
  return {
    miss_count: Math.max(first.miss_count, second.miss_count),
    correct_run: Math.max(countRunFrom(first, lastMissTime), countRunFrom(second, lastMissTime)),
    last_missed_at: lastMissed.last_missed_at,
    ...trimHistory({
      correct_times: [...new Set([...first.correct_times, ...second.correct_times])],
      miss_times: [...new Set([...first.miss_times, ...second.miss_times])],
    }),
  };
}
