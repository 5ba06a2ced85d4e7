import type { Checklist } from "@/content/checklists/lists";
import type { BaseDateKind, ChecklistStep } from "@/content/checklists/step";
import { findOffice } from "@/content/places/offices";
import type { PublicPlace } from "@/content/places/types";
import { addDays, daysBetween, type JapanDate } from "@/contract/japanTime";

export type BaseDates = Record<BaseDateKind, JapanDate | null>;

export const BASE_DATE_LABELS: Record<BaseDateKind, string> = {
  move_in: "입주일",
  departure: "출국일",
};

export interface DueDate {
  date: JapanDate;
  /** Negative once `date` has passed. */
  remainingDays: number;
  /** False for a date that is only advice. */
  isLegal: boolean;
}

/** Returns null when the step has no due date or its base date is not set. */
export function getDueDate(
  { due }: Pick<ChecklistStep, "due">,
  baseDates: BaseDates,
  today: JapanDate,
): DueDate | null {
  const baseDate = due && baseDates[due.from];
  if (!baseDate) return null;
  const date = addDays(baseDate, due.days);
  return { date, remainingDays: daysBetween(today, date), isLegal: due.legal };
}

export function formatCountdown(remainingDays: number): string {
  if (remainingDays === 0) return "오늘까지";
  return remainingDays > 0 ? `D-${remainingDays}` : `${-remainingDays}일 지남`;
}

/** Returns undefined when `step` has no office, or needs a ward office and `wardId` is null. */
export function getStepOffice(
  { where }: ChecklistStep,
  wardId: string | null,
): PublicPlace | undefined {
  return typeof where === "object" ? undefined : findOffice(where, wardId);
}

export function formatStepLocation(step: ChecklistStep, wardId: string | null): string {
  if (typeof step.where === "object") return step.where.text;
  return getStepOffice(step, wardId)?.name_ko ?? "사는 곳의 구청";
}

export function countDoneSteps({ steps }: Checklist, doneStepIds: ReadonlySet<string>): number {
  return steps.filter(({ id }) => doneStepIds.has(id)).length;
}
