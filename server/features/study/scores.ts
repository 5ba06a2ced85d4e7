import type { z } from "zod";

import { type JapanDate, japanDate, mondayOf } from "@/contract/japanTime";
import type { attemptSchema } from "@/contract/study";
import type { Progress } from "@/contract/studyProgress";

import type { weeklyScores } from "./tables";

const MAX_RANKED_ATTEMPTS_PER_DAY = 2000;

export type ScoredAttempt = Omit<z.output<typeof attemptSchema>, "id" | "mode">;

export type ScoreIncrement = Omit<typeof weeklyScores.$inferSelect, "user_id">;

/** `storedDays` holds the attempt counts before `attempts`, which count toward the daily cap. */
function countRankedByDate(
  attempts: ScoredAttempt[],
  storedDays: Progress["days"],
): Map<JapanDate, number> {
  const dailyCounts = new Map<JapanDate, number>();
  const rankedCounts = new Map<JapanDate, number>();
  for (const { correct, answered_at, as_guest } of attempts) {
    const date = japanDate(answered_at);
    const dailyCount = (dailyCounts.get(date) ?? storedDays[date]?.questions ?? 0) + 1;
    dailyCounts.set(date, dailyCount);
    if (!correct || as_guest || dailyCount > MAX_RANKED_ATTEMPTS_PER_DAY) continue;
    rankedCounts.set(date, (rankedCounts.get(date) ?? 0) + 1);
  }
  return rankedCounts;
}

/** Returns what `attempts` add to each week's score. */
export function listScoreIncrements(
  attempts: ScoredAttempt[],
  storedDays: Progress["days"],
  now: Date,
): ScoreIncrement[] {
  const countsByWeek = new Map<JapanDate, number>();
  for (const [date, rankedCount] of countRankedByDate(attempts, storedDays)) {
    const weekStart = mondayOf(date);
    countsByWeek.set(weekStart, (countsByWeek.get(weekStart) ?? 0) + rankedCount);
  }
  return [...countsByWeek].map(([week_start, correct_count]) => ({
    week_start,
    correct_count,
    reached_at: now,
  }));
}
