import { z } from "zod";

import { formatMinutes, SPECIAL_DAYS } from "@/contract/hoursFormat";
import {
  DAY_MINUTES,
  type OpeningHours,
  openingHoursField,
  type Period,
  WEEKDAYS,
} from "@/contract/openingHours";

export const SCHEDULE_DAYS = [...WEEKDAYS, ...SPECIAL_DAYS] as const;
export type ScheduleDay = (typeof SCHEDULE_DAYS)[number];
export type SpecialDayRule = "closed" | "regular" | "unknown";

/** HH:mm. A `closes` that is not after `opens` is on the next day. */
export type TimeRange = Record<"opens" | "closes", string>;

/** The days that share the same hours. */
export interface Schedule {
  days: ScheduleDay[];
  ranges: TimeRange[];
}

/** The values of the hours form. A weekday in no schedule is closed, and a special day follows its rule. */
export interface HoursDraft extends Record<(typeof SPECIAL_DAYS)[number], SpecialDayRule> {
  schedules: Schedule[];
}

export const DEFAULT_RANGE: TimeRange = { opens: "10:00", closes: "19:00" };
/** 22:00. A period belongs to the day on which it opens, so a break must end before midnight. */
const LATEST_BREAK_START = 22 * 60;
const OVERNIGHT_BREAK_ERROR =
  "이른 시간부터 넣어 주세요. 자정이 지나 다시 여는 시간은 다음 요일에 넣어요";

function parseMinutes(time: string): number {
  const [hour = 0, minute = 0] = time.split(":").map(Number);
  return hour * 60 + minute;
}

export function toPeriod(range: TimeRange): Period {
  const opens = parseMinutes(range.opens);
  const closes = parseMinutes(range.closes);
  return { opens, closes: closes > opens ? closes : closes + DAY_MINUTES };
}

function toTimeRange({ opens, closes }: Period): TimeRange {
  return { opens: formatMinutes(opens), closes: formatMinutes(closes) };
}

/** Splits `range` around a one-hour break near its middle, which the member then adjusts. */
export function insertBreak(range: TimeRange): TimeRange[] {
  const { opens, closes } = toPeriod(range);
  const middle = Math.floor((opens + closes) / 2 / 60) * 60;
  const breakStart = opens < LATEST_BREAK_START ? Math.min(middle, LATEST_BREAK_START) : middle;
  return [
    { opens, closes: breakStart },
    { opens: breakStart + 60, closes },
  ].map(toTimeRange);
}

function getRule(periods: OpeningHours["holiday"]): SpecialDayRule {
  if (periods === "regular") return periods;
  return periods?.length === 0 ? "closed" : "unknown";
}

export function createHoursDraft(hours: OpeningHours | null): HoursDraft {
  if (!hours) {
    const schedules = [{ days: WEEKDAYS.slice(0, 5), ranges: [DEFAULT_RANGE] }];
    return { schedules, holiday: "unknown", year_end: "unknown" };
  }
  const schedulesByRanges = new Map<string, Schedule>();
  for (const day of SCHEDULE_DAYS) {
    const periods = hours[day];
    if (!Array.isArray(periods) || periods.length === 0) continue;
    const ranges = periods.map(toTimeRange);
    const key = JSON.stringify(ranges);
    schedulesByRanges.set(key, {
      days: [...(schedulesByRanges.get(key)?.days ?? []), day],
      ranges,
    });
  }
  return {
    schedules: [...schedulesByRanges.values()],
    holiday: getRule(hours.holiday),
    year_end: getRule(hours.year_end),
  };
}

/** Adds `day` to the schedule at `index` and removes it from the others, or removes it from that one. */
export function toggleScheduleDay(
  schedules: Schedule[],
  index: number,
  day: ScheduleDay,
): Schedule[] {
  return schedules.map((schedule, scheduleIndex) => {
    const otherDays = schedule.days.filter((otherDay) => otherDay !== day);
    const isAdded = scheduleIndex === index && !schedule.days.includes(day);
    return { ...schedule, days: isAdded ? [...otherDays, day] : otherDays };
  });
}

function getDayValue(draft: HoursDraft, day: ScheduleDay): OpeningHours["holiday"] {
  const schedule = draft.schedules.find(({ days }) => days.includes(day));
  if (schedule) return schedule.ranges.map(toPeriod);
  if (day !== "holiday" && day !== "year_end") return [];
  return { closed: [], regular: "regular" as const, unknown: null }[draft[day]];
}

/** Whether a range opens earlier than the one before it, which means on the next day. */
function hasOvernightBreak({ ranges }: Schedule): boolean {
  return ranges.some(({ opens }, index) => opens < (ranges[index - 1]?.opens ?? ""));
}

/** Parses an `HoursDraft` into opening hours. Every error is reported at `schedules`. */
export const hoursDraftSchema = z.custom<HoursDraft>().transform((draft, context): OpeningHours => {
  const entries = SCHEDULE_DAYS.map((day) => [day, getDayValue(draft, day)]);
  const { data, error } = openingHoursField.safeParse(Object.fromEntries(entries));
  const hasDays =
    draft.schedules.length > 0 && draft.schedules.every(({ days }) => days.length > 0);
  if (data && hasDays) return data;
  const message = draft.schedules.some(hasOvernightBreak)
    ? OVERNIGHT_BREAK_ERROR
    : (error?.issues[0]?.message ?? "영업시간마다 요일을 하나 이상 골라 주세요");
  context.addIssue({ code: "custom", path: ["schedules"], message });
  return z.NEVER;
});
