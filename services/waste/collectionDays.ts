import { WASTE_STREAMS, type WasteStream } from "@/content/waste/streams";
import { addDays, daysBetween, type JapanDate, startOfDate } from "@/contract/japanTime";

import { formatDay } from "@/services/ui/format";
import { type Reminder, REMINDER_GROUPS } from "@/services/notices/reminders";

/** The collection weekdays of each stream id. Sunday is 0. */
export type WeekdaysByStream = Record<string, number[]>;

export interface Collection {
  date: JapanDate;
  streams: WasteStream[];
}

/** The hour, in Japan time, of the reminder on the day before a collection. */
export const REMINDER_HOUR = 20;
/** The month and day of the city's New Year closure. */
const CLOSURE_DAYS = ["01-01", "01-02", "01-03"];
const LAST_REMINDER_NOTE = "예약된 마지막 알림이에요. 눌러서 앱을 열면 계속 알려 드려요.";

export const WEEKLY_STREAMS = WASTE_STREAMS.filter(({ daysAWeek }) => daysAWeek > 0);

export function hasCollectionWeekday(weekdaysByStream: WeekdaysByStream): boolean {
  return WEEKLY_STREAMS.some(({ id }) => weekdaysByStream[id]?.length);
}

function getStreamsOn(weekdaysByStream: WeekdaysByStream, date: JapanDate): WasteStream[] {
  if (CLOSURE_DAYS.some((monthAndDay) => date.endsWith(monthAndDay))) return [];
  const weekday = startOfDate(date).day();
  return WEEKLY_STREAMS.filter(({ id }) => weekdaysByStream[id]?.includes(weekday));
}

/** Returns the first `count` collections on or after `startDate`, or none if no weekday is set. */
export function listCollections(
  weekdaysByStream: WeekdaysByStream,
  startDate: JapanDate,
  count: number,
): Collection[] {
  if (!hasCollectionWeekday(weekdaysByStream)) return [];
  const collections: Collection[] = [];
  for (let date = startDate; collections.length < count; date = addDays(date, 1)) {
    const streams = getStreamsOn(weekdaysByStream, date);
    if (streams.length > 0) collections.push({ date, streams });
  }
  return collections;
}

/** Returns "오늘", "내일" or "1월 12일 (화)". */
export function formatCollectionDate(date: JapanDate, today: JapanDate): string {
  if (date === today) return "오늘";
  return daysBetween(today, date) === 1 ? "내일" : formatDay(date);
}

export function formatStreamNames(streams: WasteStream[]): string {
  return streams.map(({ name_ko }) => name_ko).join(", ");
}

/**
 * Returns a reminder for each collection after `today`, up to the group's limit. Only a running app
 * can schedule more, so the last one asks the user to open it.
 */
export function buildCollectionReminders(
  weekdaysByStream: WeekdaysByStream,
  today: JapanDate,
): Reminder[] {
  const { limit } = REMINDER_GROUPS.waste;
  const collections = listCollections(weekdaysByStream, addDays(today, 1), limit);
  return collections.map(({ date, streams }, index) => {
    const streamNames = formatStreamNames(streams);
    return {
      occursAt: startOfDate(addDays(date, -1)).hour(REMINDER_HOUR).toDate(),
      title: "내일은 쓰레기 내는 날이에요",
      body: index === limit - 1 ? `${streamNames}\n${LAST_REMINDER_NOTE}` : streamNames,
      path: "/waste",
    };
  });
}
