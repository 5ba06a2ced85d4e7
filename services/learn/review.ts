import { getEpochDay } from "@/contract/epochDay";
import type { JapanDate } from "@/contract/japanTime";
import { MAX_WORD_ID } from "@/contract/study";
import type { Progress } from "@/contract/studyProgress";

import { getWordSchedule } from "./schedule";

const NEW_WORDS_PER_DAY = 5;
/** New words are added only up to this many words a day, so that a backlog is cleared first. */
const MAX_DAILY_LOAD = 30;

/** What remains of a day's review. */
export interface DailyReview {
  /** The least known first. */
  dueWordIds: number[];
  newWordCount: number;
  /** The due and the new words together. */
  remainingCount: number;
  /** 0 until the day's review is complete. */
  daysUntilNextReview: number;
}

/** Imports no content, so that Home can call it. */
export function getDailyReview(statsByWordId: Progress["words"], date: JapanDate): DailyReview {
  const day = getEpochDay(date);
  const schedules = Object.entries(statsByWordId).map(([wordId, stats]) => ({
    wordId: Number(wordId),
    ...getWordSchedule(stats),
  }));
  const dueWordIds = schedules
    .filter(({ dueDay }) => dueDay <= day)
    .sort(
      (first, second) => first.intervalDays - second.intervalDays || first.wordId - second.wordId,
    )
    .map(({ wordId }) => wordId);

  const unseenCount = MAX_WORD_ID - schedules.length;
  const introducedCount = schedules.filter(({ firstAnswerDay }) => firstAnswerDay === day).length;
  const answeredCount = schedules.filter(({ lastAnswerDay }) => lastAnswerDay === day).length;
  const remainingCapacity = MAX_DAILY_LOAD - answeredCount - dueWordIds.length;
  const newWordCount = Math.max(
    0,
    Math.min(unseenCount, NEW_WORDS_PER_DAY - introducedCount, remainingCapacity),
  );

  const remainingCount = dueWordIds.length + newWordCount;
  const nextDay = unseenCount > 0 ? day + 1 : Math.min(...schedules.map(({ dueDay }) => dueDay));
  const daysUntilNextReview = remainingCount > 0 ? 0 : nextDay - day;
  return { dueWordIds, newWordCount, remainingCount, daysUntilNextReview };
}

export function formatReviewDay(daysFromToday: number): string {
  if (daysFromToday <= 0) return "오늘";
  return daysFromToday === 1 ? "내일" : `${daysFromToday}일 뒤에`;
}
