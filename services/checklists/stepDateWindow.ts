import type { ChecklistStep } from "@/content/checklists/step";
import { addDays } from "@/contract/japanTime";

import type { DateWindow } from "@/services/planner/dateWindow";
import { formatDay } from "@/services/ui/format";

import type { BaseDates } from "./checklists";
import { findOpenDate } from "./officeClosure";

/** Returns undefined when the step has no due date or its base date is not set. */
export function getStepDateWindow(
  { title, where, due }: ChecklistStep,
  baseDates: BaseDates,
): DateWindow | undefined {
  const baseDate = due && baseDates[due.from];
  if (!baseDate) return undefined;
  const { days, earliestDays = Math.min(days, 0), legal } = due;
  const end = addDays(baseDate, days);
  const earliestDate = addDays(baseDate, earliestDays);
  const firstOpenDate = findOpenDate(where, earliestDate, 1);
  const start = firstOpenDate <= end ? firstOpenDate : earliestDate;
  const dates = start === end ? formatDay(end) : `${formatDay(start)}–${formatDay(end)}`;
  return { start, end, description: legal ? `${title}: ${dates}` : null };
}
