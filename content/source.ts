import type { JapanDate } from "@/contract/japanTime";

/**
 * `asOf` is the source's own date, or the date from which its rule applies. A source with neither
 * has `readOn`, the day on which it was read, which does not imply that its facts were current.
 */
export type SourceDate =
  { asOf: JapanDate; readOn?: undefined } | { asOf?: undefined; readOn: JapanDate };

/** Where a topic's facts come from, shown on its screen so that people can judge and check them. */
export type Source = { name: string; url?: string } & SourceDate;
