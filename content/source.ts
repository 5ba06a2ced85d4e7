import type { JapanDate } from "@/contract/japanTime";

/** Where a topic's facts come from, shown on its screen so that people can judge and check them. */
export type Source = { name: string; url?: string; asOf: JapanDate };

const READ_DATE = "2027-01-09";

/** For a page whose own date is unknown. Its name says that `asOf` is only the day it was read. */
export function createUndatedSource(name: string, url?: string): Source {
  return { name: `${name} · 작성일 미확인, 읽은 날`, url, asOf: READ_DATE };
}
