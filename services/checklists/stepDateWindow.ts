import type { ChecklistStep } from "@/content/checklists/step";
import { OFFICES } from "@/content/places/offices";
import { addDays, type JapanDate } from "@/contract/japanTime";
import { isOpenOnDate } from "@/contract/openingHours";

import type { DateWindow } from "@/services/planner/dateWindow";
import { formatDay } from "@/services/ui/format";

import { type BaseDates, getBaseDateKind } from "./checklists";

/** Returns the first date from `start` to `end` on which the step's office is open, else `start`. */
function findFirstOpenDate({ where }: ChecklistStep, start: JapanDate, end: JapanDate): JapanDate {
  const hours = OFFICES.find(({ kind }) => kind === where)?.hours;
  for (let date = start; hours && date <= end; date = addDays(date, 1)) {
    if (isOpenOnDate(hours, date)) return date;
  }
  return start;
}

/** Returns undefined when `step` has no due date or its base date is not set. */
export function getStepDateWindow(
  step: ChecklistStep,
  baseDates: BaseDates,
): DateWindow | undefined {
  const baseDate = baseDates[getBaseDateKind(step)];
  if (!step.due || !baseDate) return undefined;
  const { days, earliestDays = Math.min(days, 0), legal } = step.due;
  const end = addDays(baseDate, days);
  const start = findFirstOpenDate(step, addDays(baseDate, earliestDays), end);
  const dates = start === end ? formatDay(end) : `${formatDay(start)}–${formatDay(end)}`;
  return { start, end, description: legal ? `${step.title}: ${dates}` : null };
}
