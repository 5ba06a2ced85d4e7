import type { ChecklistStep } from "@/content/checklists/step";
import { addDays, type JapanDate } from "@/contract/japanTime";

import type { DateWindow } from "@/services/planner/dateWindow";
import { formatDay } from "@/services/ui/format";

import type { BaseDates } from "./checklists";
import { findOpenDate } from "./officeClosure";

/**
 * Returns the dates that remain for the step, from the first on which its office is open.
 * Without a due date, or after it, that first date is only advice.
 */
export function getStepDateWindow(
  { title, where, due }: ChecklistStep,
  baseDates: BaseDates,
  today: JapanDate,
): DateWindow {
  const baseDate = due && baseDates[due.from];
  if (!baseDate || addDays(baseDate, due.days) < today) {
    const nextOpenDate = findOpenDate(where, today, 1);
    return { start: nextOpenDate, end: nextOpenDate, description: null };
  }
  const { days, earliestDays = Math.min(days, 0), legal } = due;
  const end = addDays(baseDate, days);
  const earliestDate = addDays(baseDate, earliestDays);
  const firstOpenDate = findOpenDate(where, earliestDate > today ? earliestDate : today, 1);
  const start = firstOpenDate <= end ? firstOpenDate : earliestDate;
  const dates = start === end ? formatDay(end) : `${formatDay(start)}–${formatDay(end)}`;
  return { start, end, description: legal ? `${title}: ${dates}` : null };
}
