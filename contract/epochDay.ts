import { DAY_MS, type JapanDate, startOfDate } from "./japanTime";

/** A Japan date as days since 1970-01-01. Over years of data this is far cheaper than `addDays`. */
export type EpochDay = number;

export const JAPAN_EPOCH_MS = startOfDate("1970-01-01").valueOf();

export function getEpochDay(date: JapanDate): EpochDay {
  return Date.parse(date) / DAY_MS;
}

export function getEpochDayAt(timeMs: number): EpochDay {
  return Math.floor((timeMs - JAPAN_EPOCH_MS) / DAY_MS);
}
