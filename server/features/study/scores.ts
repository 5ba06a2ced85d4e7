import { sql } from "drizzle-orm";
import type { z } from "zod";

import { type JapanDate, japanDate, mondayOf } from "@/contract/japanTime";
import type { attemptSchema } from "@/contract/study";
import type { Progress } from "@/contract/studyProgress";
import type { Database } from "@/server/infrastructure/database/connection";

import { weeklyScores } from "./tables";

const MAX_RANKED_ATTEMPTS_PER_DAY = 2000;

export type ScoredAttempt = Omit<z.output<typeof attemptSchema>, "id" | "mode">;

/** Correct answer counts, keyed by the week's Monday. */
type CountsByWeek = Map<JapanDate, number>;

/** `storedDays` holds the attempt counts before `attempts`, which count toward the daily cap. */
export function countRankedAttempts(
  attempts: ScoredAttempt[],
  storedDays: Progress["days"],
): CountsByWeek {
  const dailyCounts = new Map<JapanDate, number>();
  const countsByWeek: CountsByWeek = new Map();
  for (const { correct, answered_at, as_guest } of attempts) {
    const date = japanDate(answered_at);
    const dailyCount = (dailyCounts.get(date) ?? storedDays[date]?.questions ?? 0) + 1;
    dailyCounts.set(date, dailyCount);
    if (!correct || as_guest || dailyCount > MAX_RANKED_ATTEMPTS_PER_DAY) continue;
    const weekStart = mondayOf(date);
    countsByWeek.set(weekStart, (countsByWeek.get(weekStart) ?? 0) + 1);
  }
  return countsByWeek;
}

export async function addWeeklyScores(
  tx: Database,
  userId: string,
  countsByWeek: CountsByWeek,
  now: Date,
): Promise<void> {
  if (countsByWeek.size === 0) return;
  // Every transaction locks `score_histogram` rows in ascending order, which prevents deadlocks.
  const rows = [...countsByWeek]
    .sort(([a], [b]) => a.localeCompare(b))
    .map(([week_start, correct_count]) => ({
      user_id: userId,
      week_start,
      correct_count,
      reached_at: now,
    }));
  await tx
    .insert(weeklyScores)
    .values(rows)
    .onConflictDoUpdate({
      target: [weeklyScores.user_id, weeklyScores.week_start],
      set: {
        reached_at: now,
        correct_count: sql`${weeklyScores.correct_count} + excluded.correct_count`,
      },
    });
}
