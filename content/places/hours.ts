import { DAY_MINUTES, type OpeningHours, type Period } from "@/contract/openingHours";

type Day = Exclude<keyof OpeningHours, "year_end_dates" | "national_days">;
export type TimeRange = `${number}:${number}-${number}:${number}`;
/** Days and their periods. A rule without periods closes its days. */
type HoursRule = readonly [days: readonly Day[], ...periods: TimeRange[]];

export const MON_TO_FRI = ["mon", "tue", "wed", "thu", "fri"] as const;

function parsePeriod(range: TimeRange): Period {
  const [openHour = 0, openMinute = 0, closeHour = 0, closeMinute = 0] = range
    .split(/[:-]/)
    .map(Number);
  const opens = openHour * 60 + openMinute;
  const closes = closeHour * 60 + closeMinute;
  return { opens, closes: closes > opens ? closes : closes + DAY_MINUTES };
}

/** Weekdays without a rule are closed; `holiday` and `year_end` without a rule are unknown. */
export function createHours(...rules: HoursRule[]): OpeningHours {
  const hours: OpeningHours = {
    mon: [],
    tue: [],
    wed: [],
    thu: [],
    fri: [],
    sat: [],
    sun: [],
    holiday: null,
    year_end: null,
  };
  for (const [days, ...periods] of rules) {
    for (const day of days) hours[day] = periods.map(parsePeriod);
  }
  return hours;
}
