// Encodes opening hours as a PostgreSQL int4multirange, so that a filter needs no calendar logic.
// Each day type owns a two-day segment of one integer axis, which leaves room for overnight periods.
import { getEpochDay } from "./epochDay";
import type { Instant, JapanDate } from "./japanTime";
import {
  DAY_KINDS,
  DAY_MINUTES,
  type DayType,
  getDayType,
  getPeriodsOfType,
  type OpeningHours,
  splitInstant,
  WEEKDAYS,
} from "./openingHours";

const SEGMENT_LENGTH = 2 * DAY_MINUTES;
const DAY_TYPES = DAY_KINDS.flatMap((kind) => WEEKDAYS.map((weekday) => ({ kind, weekday })));

function getSegmentStart({ kind, weekday }: DayType): number {
  return (DAY_KINDS.indexOf(kind) * WEEKDAYS.length + WEEKDAYS.indexOf(weekday)) * SEGMENT_LENGTH;
}

/** Returns the int4multirange literal to store. Changing this encoding requires a migration. */
export function encodeOpenRanges(
  hours: Omit<OpeningHours, "year_end_dates" | "national_days">,
): string {
  const ranges = DAY_TYPES.flatMap((dayType) => {
    const start = getSegmentStart(dayType);
    const periods = getPeriodsOfType(hours, dayType) ?? [];
    return periods.map(({ opens, closes }) => `[${start + opens},${start + closes})`);
  });
  return `{${ranges.join(",")}}`;
}

/** Returns an int4multirange literal that overlaps (`&&`) the ranges of places open at `instant`. */
export function encodeInstantRanges(instant: Instant): string {
  const { epochDay, minute } = splitInstant(instant);
  const sameDay = getSegmentStart(getDayType(epochDay)) + minute;
  const overnight = getSegmentStart(getDayType(epochDay - 1)) + DAY_MINUTES + minute;
  return `{[${sameDay},${sameDay + 1}),[${overnight},${overnight + 1})}`;
}

/** Returns an int4multirange literal that overlaps (`&&`) the ranges of places open on `date`. */
export function encodeDateRanges(date: JapanDate): string {
  const start = getSegmentStart(getDayType(getEpochDay(date)));
  return `{[${start},${start + DAY_MINUTES})}`;
}

/**
 * Returns the hours of the axis that `ranges`, an encoded literal, touches. An index on a multirange
 * holds only its outer bounds, so these are indexed instead.
 */
export function listHourSlots(ranges: string): number[] {
  return [...ranges.matchAll(/\[(\d+),(\d+)\)/g)].flatMap(([, start, end]) => {
    const firstSlot = Math.floor(Number(start) / 60);
    const slotCount = Math.ceil(Number(end) / 60) - firstSlot;
    return Array.from({ length: slotCount }, (_, index) => firstSlot + index);
  });
}
