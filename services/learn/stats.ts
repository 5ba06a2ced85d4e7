import { getEpochDay } from "@/contract/epochDay";
import { addDays, type JapanDate, mondayOf, startOfDate } from "@/contract/japanTime";
import type { Progress } from "@/contract/studyProgress";

type StudyDays = Progress["days"];

/** Counts consecutive study days ending `today`, or yesterday while `today` has no answer. */
export function getCurrentStreak(days: StudyDays, today: JapanDate): number {
  const epochDays = new Set(Object.keys(days).map(getEpochDay));
  const lastDay = getEpochDay(days[today] ? today : addDays(today, -1));
  let streak = 0;
  while (epochDays.has(lastDay - streak)) streak += 1;
  return streak;
}

export function getLongestStreak(days: StudyDays): number {
  const epochDays = Object.keys(days).sort().map(getEpochDay);
  let streak = 0;
  let longestStreak = 0;
  epochDays.forEach((day, index) => {
    streak = epochDays[index - 1] === day - 1 ? streak + 1 : 1;
    longestStreak = Math.max(longestStreak, streak);
  });
  return longestStreak;
}

export function sumAnswers(days: StudyDays): { questionCount: number; correctCount: number } {
  const dayStats = Object.values(days);
  return {
    questionCount: dayStats.reduce((sum, day) => sum + day.questions, 0),
    correctCount: dayStats.reduce((sum, day) => sum + day.correct, 0),
  };
}

/** Returns Monday to Sunday of the week that contains `date`. */
export function listWeekDates(date: JapanDate): JapanDate[] {
  const monday = mondayOf(date);
  return Array.from({ length: 7 }, (_, offset) => addDays(monday, offset));
}

/** Returns the weeks of the month that starts on `monthStart`. A day of another month is null. */
export function listMonthWeeks(monthStart: JapanDate): (JapanDate | null)[][] {
  const monthEnd = addDays(monthStart, startOfDate(monthStart).daysInMonth() - 1);
  const weeks = [];
  for (let monday = mondayOf(monthStart); monday <= monthEnd; monday = addDays(monday, 7))
    weeks.push(
      listWeekDates(monday).map((date) => (date >= monthStart && date <= monthEnd ? date : null)),
    );
  return weeks;
}
