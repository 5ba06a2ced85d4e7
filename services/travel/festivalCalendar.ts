import { daysBetween, japanDate, type JapanDate, startOfDate } from "@/contract/japanTime";

import type { DateWindow } from "@/services/planner/dateWindow";

import { type DatedFestival, festivalsOfMonth } from "./festivals";

export const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

const MAX_COUNTDOWN_DAYS = 30;

/** One of the twelve months that begin with the current one. */
export interface CalendarMonth {
  year: number;
  month: number;
  /** The first of the month, or today in the current month. */
  earliestDate: JapanDate;
}

/** Returns the month of `date`, from 1 to 12. */
export function getMonth(date: JapanDate): number {
  return startOfDate(date).month() + 1;
}

/** Returns the festivals in the month of `today` whose dates or usual period have not ended. */
export function listRemainingFestivals(today: JapanDate): DatedFestival[] {
  const festivals = festivalsOfMonth(startOfDate(today).year(), getMonth(today));
  return festivals.filter(({ period }) => period.end >= today);
}

/** Defaults to the month of `today`. Returns undefined unless `monthParam` is absent or 1 to 12. */
export function parseMonthParam(
  monthParam: string | string[] | undefined,
  today: JapanDate,
): CalendarMonth | undefined {
  const currentMonth = getMonth(today);
  const month = Number(monthParam ?? currentMonth);
  if (!MONTHS.includes(month)) return undefined;
  const monthOffset = (month - currentMonth + MONTHS.length) % MONTHS.length;
  const firstDay = startOfDate(today).startOf("month").add(monthOffset, "months");
  const earliestDate = monthOffset === 0 ? today : japanDate(firstDay.valueOf());
  return { year: firstDay.year(), month, earliestDate };
}

export interface FestivalStatus {
  phase: "upcoming" | "ongoing" | "ended";
  label: string;
}

/** Returns undefined when `dates` is null or starts more than MAX_COUNTDOWN_DAYS after `today`. */
export function getFestivalStatus(
  dates: DatedFestival["dates"],
  today: JapanDate,
): FestivalStatus | undefined {
  if (!dates) return undefined;
  if (dates.end < today) return { phase: "ended", label: "종료" };
  if (dates.start <= today) {
    return { phase: "ongoing", label: dates.start === dates.end ? "오늘" : "진행 중" };
  }
  const dayCount = daysBetween(today, dates.start);
  return dayCount <= MAX_COUNTDOWN_DAYS ? { phase: "upcoming", label: `D-${dayCount}` } : undefined;
}

export function getFestivalDateWindow({ period, dateLabel }: DatedFestival): DateWindow {
  return {
    ...period,
    description: `${startOfDate(period.start).year()}년 축제 기간: ${dateLabel}`,
  };
}

/** The festivals that overlap `start` to `end`, each with the first of those months that lists it. */
export function listFestivalsBetween(
  start: JapanDate,
  end: JapanDate,
): { festival: DatedFestival; month: number }[] {
  const occurrences = new Map<string, { festival: DatedFestival; month: number }>();
  for (
    let day = startOfDate(start);
    day <= startOfDate(end);
    day = day.add(1, "month").startOf("month")
  ) {
    const month = day.month() + 1;
    for (const festival of festivalsOfMonth(day.year(), month)) {
      const key = `${festival.id}/${festival.period.start}`;
      const overlaps = festival.period.start <= end && start <= festival.period.end;
      if (overlaps && !occurrences.has(key)) occurrences.set(key, { festival, month });
    }
  }
  return [...occurrences.values()];
}
