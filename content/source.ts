import type { JapanDate } from "@/contract/japanTime";

/** Where a topic's facts come from, shown on its screen so that people can judge and check them. */
export type Source = { name: string; url?: string; asOf: JapanDate };
