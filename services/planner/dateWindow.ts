import type { JapanDate } from "@/contract/japanTime";

import { formatDay } from "@/services/ui/format";

/** The dates on which a stop can be done, both inclusive. */
export interface DateWindow {
  start: JapanDate;
  end: JapanDate;
  /** Names the dates in the warning, as in "축제 기간: 7월 24일–25일". Null when they are only advice. */
  description: string | null;
}

/** Returns the first date of `dateWindow`, or `today` if that is later. */
export function suggestPlanDate(dateWindow: DateWindow | undefined, today: JapanDate): JapanDate {
  return dateWindow && dateWindow.start > today ? dateWindow.start : today;
}

/** Returns a message if `planDate` is outside a `dateWindow` that has a description. */
export function getDateWarning(
  dateWindow: DateWindow | undefined,
  planDate: JapanDate,
): string | undefined {
  if (!dateWindow?.description) return undefined;
  if (dateWindow.start <= planDate && planDate <= dateWindow.end) return undefined;
  return `${formatDay(planDate)} 일정과 날짜가 맞지 않아요.\n${dateWindow.description}`;
}
