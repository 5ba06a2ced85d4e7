import { isHolidayAt } from "japanese-holidays";
import { z } from "zod";

import { getEpochDay, JAPAN_EPOCH_MS } from "./epochDay";
import { arrayField } from "./fields";
import { DAY_MS, type Instant, type JapanDate, MINUTE_MS } from "./japanTime";

export const WEEKDAYS = ["mon", "tue", "wed", "thu", "fri", "sat", "sun"] as const;
export const MAX_PERIODS_PER_DAY = 3;
export const DAY_MINUTES = 24 * 60;
const CLOSING_SOON_MINUTES = 30;
const LOOKAHEAD_DAYS = 14;
const DEFAULT_YEAR_END_DATES = { first: "12-29", last: "01-03" };

const INVALID_PERIOD_ERROR = "여는 시간과 닫는 시간을 확인해 주세요";
const minuteField = z.int(INVALID_PERIOD_ERROR).min(0, INVALID_PERIOD_ERROR);

/** Minutes from the day's midnight. `closes` exceeds 1440 when the period ends on the next day. */
const periodField = z
  .object({
    opens: minuteField.lt(DAY_MINUTES, INVALID_PERIOD_ERROR),
    closes: minuteField.lt(2 * DAY_MINUTES, INVALID_PERIOD_ERROR),
  })
  .refine(
    ({ opens, closes }) => opens < closes && closes - opens <= DAY_MINUTES,
    INVALID_PERIOD_ERROR,
  );
export type Period = z.infer<typeof periodField>;

/** A day's periods in ascending order. Empty means closed. */
const periodsField = arrayField(
  periodField,
  MAX_PERIODS_PER_DAY,
  `영업시간은 하루에 ${MAX_PERIODS_PER_DAY}개까지 넣을 수 있어요`,
).refine(
  (periods) => periods.every(({ opens }, index) => opens >= (periods[index - 1]?.closes ?? 0)),
  "영업시간은 겹치지 않게 이른 시간부터 넣어 주세요",
);

/** The day's own periods, "regular" for those of its weekday, or null when unknown. */
const specialDayField = z.union([periodsField, z.literal("regular")]).nullable();

export const openingHoursField = z.object({
  mon: periodsField,
  tue: periodsField,
  wed: periodsField,
  thu: periodsField,
  fri: periodsField,
  sat: periodsField,
  sun: periodsField,
  holiday: specialDayField,
  year_end: specialDayField,
});

export type OpeningHours = z.infer<typeof openingHoursField> & {
  /** The inclusive MM-DD range of `year_end`, 12-29 to 01-03 by default. Only bundled places set it. */
  year_end_dates?: typeof DEFAULT_YEAR_END_DATES;
  /**
   * Another country's holidays as MM-DD, which are closed. The Monday after one on a weekend is its
   * substitute, whose hours are unknown. Only bundled places set it.
   */
  national_days?: readonly string[];
};

/** The hours in a reply. It declares no shape, since the serializer would validate each union. */
export const storedHoursField = z
  .unknown()
  .describe("The opening_hours of POST /places, or null when unknown") as z.ZodType<
  OpeningHours | null,
  OpeningHours | null
>;

export const DAY_KINDS = ["regular", "holiday", "year_end"] as const;
export type DayType = { kind: (typeof DAY_KINDS)[number]; weekday: (typeof WEEKDAYS)[number] };

/** A null instant is unknown, or more than 14 days ahead. */
export type OpeningState =
  | { status: "open"; closesAt: Date | null }
  | { status: "closing_soon"; closesAt: Date }
  | { status: "closed"; opensAt: Date | null }
  | { status: "unknown" };

/** Returns the days since 1970-01-01 and the minute of that day, both in Japan time. */
export function splitInstant(instant: Instant): { epochDay: number; minute: number } {
  const minutes = Math.floor((new Date(instant).getTime() - JAPAN_EPOCH_MS) / MINUTE_MS);
  return { epochDay: Math.floor(minutes / DAY_MINUTES), minute: minutes % DAY_MINUTES };
}

function getMonthDay(epochDay: number): string {
  return new Date(epochDay * DAY_MS).toISOString().slice(5, 10);
}

export function getDayType(epochDay: number, yearEnd = DEFAULT_YEAR_END_DATES): DayType {
  // Midnight UTC is 09:00 on the same date in Japan.
  const date = new Date(epochDay * DAY_MS);
  const weekday = WEEKDAYS[date.getUTCDay() - 1] ?? "sun";
  const monthDay = getMonthDay(epochDay);
  if (monthDay >= yearEnd.first || monthDay <= yearEnd.last) return { kind: "year_end", weekday };
  return { kind: isHolidayAt(date) ? "holiday" : "regular", weekday };
}

export function getPeriodsOfType(hours: OpeningHours, { kind, weekday }: DayType): Period[] | null {
  const periods = kind === "regular" ? kind : hours[kind];
  return periods === "regular" ? hours[weekday] : periods;
}

function isNationalDay(hours: OpeningHours, epochDay: number): boolean {
  return hours.national_days?.includes(getMonthDay(epochDay)) ?? false;
}

function getPeriodsOfDay(hours: OpeningHours, epochDay: number): Period[] | null {
  if (isNationalDay(hours, epochDay)) return [];
  const dayType = getDayType(epochDay, hours.year_end_dates);
  const isSubstituteDay =
    dayType.kind === "regular" &&
    dayType.weekday === "mon" &&
    (isNationalDay(hours, epochDay - 1) || isNationalDay(hours, epochDay - 2));
  return isSubstituteDay ? null : getPeriodsOfType(hours, dayType);
}

/** Returns the periods that begin on `date`: empty when closed, null when unknown. */
export function getPeriodsOnDate(hours: OpeningHours | null, date: JapanDate): Period[] | null {
  return hours && getPeriodsOfDay(hours, getEpochDay(date));
}

/** True if a period is known to begin on `date`. The previous night's period does not count. */
export function isOpenOnDate(hours: OpeningHours | null, date: JapanDate): boolean {
  return Boolean(getPeriodsOnDate(hours, date)?.length);
}

/** Follows adjoining periods from `minute` to their end, in minutes from the start of `epochDay`. */
function findClosingMinute(hours: OpeningHours, epochDay: number, minute: number): number | null {
  let end = minute;
  for (let dayOffset = -1; dayOffset <= LOOKAHEAD_DAYS; dayOffset++) {
    const midnight = dayOffset * DAY_MINUTES;
    if (end < midnight) return end;
    for (const { opens, closes } of getPeriodsOfDay(hours, epochDay + dayOffset) ?? []) {
      if (midnight + opens <= end) end = Math.max(end, midnight + closes);
    }
  }
  return null;
}

/** Returns the first opening after `minute`, or null if a day with unknown hours comes first. */
function findOpeningMinute(hours: OpeningHours, epochDay: number, minute: number): number | null {
  for (let dayOffset = 0; dayOffset <= LOOKAHEAD_DAYS; dayOffset++) {
    const midnight = dayOffset * DAY_MINUTES;
    const periods = getPeriodsOfDay(hours, epochDay + dayOffset);
    if (!periods) return null;
    const nextPeriod = periods.find(({ opens }) => midnight + opens > minute);
    if (nextPeriod) return midnight + nextPeriod.opens;
  }
  return null;
}

export function getOpeningState(hours: OpeningHours | null, instant: Instant): OpeningState {
  if (!hours) return { status: "unknown" };
  const { epochDay, minute } = splitInstant(instant);
  const toDate = (minutes: number): Date =>
    new Date(JAPAN_EPOCH_MS + epochDay * DAY_MS + minutes * MINUTE_MS);

  const closingMinute = findClosingMinute(hours, epochDay, minute);
  if (closingMinute === null) return { status: "open", closesAt: null };
  if (closingMinute > minute) {
    const status = closingMinute - minute <= CLOSING_SOON_MINUTES ? "closing_soon" : "open";
    return { status, closesAt: toDate(closingMinute) };
  }

  // The regular period would still be running, but the previous day may not have kept to it.
  const mayBeOpenOvernight =
    !getPeriodsOfDay(hours, epochDay - 1) &&
    hours[getDayType(epochDay - 1).weekday].some(({ closes }) => closes > DAY_MINUTES + minute);
  if (mayBeOpenOvernight || !getPeriodsOfDay(hours, epochDay)) return { status: "unknown" };

  const openingMinute = findOpeningMinute(hours, epochDay, minute);
  return { status: "closed", opensAt: openingMinute === null ? null : toDate(openingMinute) };
}

export function isOpenAt(hours: OpeningHours | null, instant: Instant): boolean {
  const { status } = getOpeningState(hours, instant);
  return status === "open" || status === "closing_soon";
}
