import type { OfficeKind, StepPlace } from "@/content/checklists/step";
import { OFFICES } from "@/content/places/offices";
import { addDays, type JapanDate, startOfDate } from "@/contract/japanTime";
import { getPeriodsOnDate, isOpenOnDate, type OpeningHours } from "@/contract/openingHours";
import { formatDay } from "@/services/ui/format";

const OFFICE_NAMES: Record<OfficeKind, string> = {
  ward_office: "구청",
  immigration: "출입국재류관리국",
  consulate: "총영사관",
};

/** Null when `where` is no office. All ward offices have the same hours. */
function getOfficeHours(where: StepPlace): OpeningHours | null {
  return OFFICES.find(({ kind }) => kind === where)?.hours ?? null;
}

/** Searches from `start`, inclusive, in steps of `dayStep`. A place without hours is always open. */
export function findOpenDate(where: StepPlace, start: JapanDate, dayStep: 1 | -1): JapanDate {
  const hours = getOfficeHours(where);
  let date = start;
  while (hours && !isOpenOnDate(hours, date)) date = addDays(date, dayStep);
  return date;
}

function isFourthSunday(date: JapanDate): boolean {
  const midnight = startOfDate(date);
  return midnight.day() === 0 && Math.ceil(midnight.date() / 7) === 4;
}

function formatClosure(kind: OfficeKind, date: JapanDate): string {
  if (getPeriodsOnDate(getOfficeHours(kind), date) === null) return "쉴 수 있어요";
  return kind === "ward_office" && isFourthSunday(date) ? "일부 창구만 열어요" : "쉬어요";
}

/** Says when to go instead. Undefined if the office is open on `dueDate`, or that has passed. */
export function formatClosureNotice(
  where: StepPlace,
  dueDate: JapanDate,
  today: JapanDate,
): string | undefined {
  if (typeof where === "object" || dueDate < today) return undefined;
  const lastOpenDate = findOpenDate(where, dueDate, -1);
  if (lastOpenDate === dueDate) return undefined;
  const advice =
    lastOpenDate >= today
      ? `${formatDay(lastOpenDate)}까지 다녀오세요.`
      : `${formatDay(findOpenDate(where, dueDate, 1))}에 다시 열어요.`;
  return `마지막 날에는 ${OFFICE_NAMES[where]}이 ${formatClosure(where, dueDate)}. ${advice}`;
}
