import { WASTE_STREAMS, type WasteStream } from "@/content/waste/streams";
import { addDays, daysBetween, type JapanDate, startOfDate } from "@/contract/japanTime";

import { formatDay } from "@/services/ui/format";
import type { WeeklyReminder } from "@/services/notices/reminders";

/** The collection weekdays of each stream id. Sunday is 0. */
export type WeekdaysByStream = Record<string, number[]>;

export interface Collection {
  date: JapanDate;
  streams: WasteStream[];
}

/** The hour, in Japan time, of the reminder on the day before a collection. */
export const REMINDER_HOUR = 20;
const DAYS_PER_WEEK = 7;

export const WEEKLY_STREAMS = WASTE_STREAMS.filter(({ daysAWeek }) => daysAWeek > 0);

function listCollections(
  weekdaysByStream: WeekdaysByStream,
  startDate: JapanDate,
  dayCount: number,
): Collection[] {
  const dates = Array.from({ length: dayCount }, (_, offset) => addDays(startDate, offset));
  return dates.flatMap((date) => {
    const weekday = startOfDate(date).day();
    const streams = WEEKLY_STREAMS.filter(({ id }) => weekdaysByStream[id]?.includes(weekday));
    return streams.length > 0 ? [{ date, streams }] : [];
  });
}

/**
 * Returns the first collection after `today`, preceded by the one on `today` if it exists. Pickup
 * times vary by building, so the app cannot tell whether today's collection is over.
 */
export function getUpcomingCollections(
  weekdaysByStream: WeekdaysByStream,
  today: JapanDate,
): Collection[] {
  const nextWeek = listCollections(weekdaysByStream, addDays(today, 1), DAYS_PER_WEEK);
  return [...listCollections(weekdaysByStream, today, 1), ...nextWeek.slice(0, 1)];
}

/** Returns "오늘", "내일" or "1월 12일 (화)". */
export function formatCollectionDate(date: JapanDate, today: JapanDate): string {
  if (date === today) return "오늘";
  return daysBetween(today, date) === 1 ? "내일" : formatDay(date);
}

export function formatStreamNames(streams: WasteStream[]): string {
  return streams.map(({ name_ko }) => name_ko).join(", ");
}

/** Returns one reminder per collection weekday. */
export function buildCollectionReminders(
  weekdaysByStream: WeekdaysByStream,
  today: JapanDate,
): WeeklyReminder[] {
  const collections = listCollections(weekdaysByStream, addDays(today, 1), DAYS_PER_WEEK);
  return collections.map(({ date, streams }) => ({
    occursAt: startOfDate(addDays(date, -1)).hour(REMINDER_HOUR).toDate(),
    title: "내일은 쓰레기 내는 날이에요",
    body: formatStreamNames(streams),
  }));
}
