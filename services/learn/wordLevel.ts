import type { WordStats } from "@/contract/wordStats";

import { getWordSchedule } from "./schedule";

export type WordLevel = "new" | "learning" | "familiar" | "mastered";

const MIN_INTERVAL_DAYS = { familiar: 7, mastered: 21 };

export function getWordLevel(stats: WordStats | undefined): WordLevel {
  if (!stats) return "new";
  const { intervalDays } = getWordSchedule(stats);
  if (intervalDays >= MIN_INTERVAL_DAYS.mastered) return "mastered";
  return intervalDays >= MIN_INTERVAL_DAYS.familiar ? "familiar" : "learning";
}
