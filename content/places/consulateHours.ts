import type { OpeningHours } from "@/contract/openingHours";

import { createHours, MON_TO_FRI, type TimeRange } from "./hours";

/** MM-DD. Korea's missions close on these as well as on the host country's holidays. */
const KOREAN_NATIONAL_DAYS = ["03-01", "07-17", "08-15", "10-03", "10-09"];
const RANGE_SEPARATOR = / *[-–—~〜] */g;
const TIME_RANGE = /\d?\d:\d\d-\d?\d:\d\d/g;

/** Reads the weekday periods in `text`, such as "평일 09:00–12:00, 13:30–16:00". Null if it has none. */
export function parseConsulateHours(text: string): OpeningHours | null {
  const ranges = text.normalize("NFKC").replace(RANGE_SEPARATOR, "-").match(TIME_RANGE);
  if (!ranges) return null;
  return {
    ...createHours([MON_TO_FRI, ...(ranges as TimeRange[])], [["holiday", "year_end"]]),
    national_days: KOREAN_NATIONAL_DAYS,
  };
}
