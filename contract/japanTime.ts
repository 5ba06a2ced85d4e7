import moment, { type Moment } from "moment";

/** A calendar date in Japan, as YYYY-MM-DD. These sort and compare as text. */
export type JapanDate = string;
export type Instant = Date | number | string;

/** By moment's `day()`, in which Sunday is 0. */
export const WEEKDAY_NAMES = ["일", "월", "화", "수", "목", "금", "토"] as const;

const JAPAN_OFFSET_MINUTES = 9 * 60;
const DATE_FORMAT = "YYYY-MM-DD";

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The instant on Japan's clocks, whatever the zone of this machine. */
export function inJapan(instant: Instant): Moment {
  return moment.utc(instant).utcOffset(JAPAN_OFFSET_MINUTES);
}

/** Avoids Moment's slow parser and formatter, because it runs for every study answer. */
export function japanDate(instant: Instant): JapanDate {
  const shiftedTime = new Date(instant).getTime() + JAPAN_OFFSET_MINUTES * MINUTE_MS;
  return new Date(shiftedTime).toISOString().slice(0, DATE_FORMAT.length);
}

/** The midnight in Japan at which the date begins. */
export function startOfDate(date: JapanDate): Moment {
  return inJapan(`${date}T00:00:00+09:00`);
}

export function addDays(date: JapanDate, days: number): JapanDate {
  return startOfDate(date).add(days, "days").format(DATE_FORMAT);
}

/** Negative when `to` is the earlier date. */
export function daysBetween(from: JapanDate, to: JapanDate): number {
  return startOfDate(to).diff(startOfDate(from), "days");
}

export function mondayOf(date: JapanDate): JapanDate {
  return startOfDate(date).startOf("isoWeek").format(DATE_FORMAT);
}

/** "1월 9일 (토) 19:00" */
export function formatJapanDateTime(instant: Instant): string {
  const time = inJapan(instant);
  return time.format(`M월 D일 (${WEEKDAY_NAMES[time.day()]}) HH:mm`);
}
