import type { Progress } from "@/contract/studyProgress";
import type { WordStats } from "@/contract/wordStats";

function clampWordStats(stats: WordStats, now: Date): WordStats {
  const clampTime = (time: number): number => Math.min(time, now.getTime());
  const { last_missed_at, correct_times, miss_times } = stats;
  return {
    ...stats,
    last_missed_at: last_missed_at && new Date(clampTime(Date.parse(last_missed_at))).toISOString(),
    correct_times: correct_times.map(clampTime),
    miss_times: miss_times.map(clampTime),
  };
}

/** Moves answer times after `now` to `now`, so that a fast clock cannot outrank later answers. */
export function clampProgress({ words, days }: Progress, now: Date): Progress {
  const entries = Object.entries(words).map(([id, stats]) => [id, clampWordStats(stats, now)]);
  return { words: Object.fromEntries(entries), days };
}
