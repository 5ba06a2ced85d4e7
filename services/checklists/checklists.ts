import { type Checklist, CHECKLISTS } from "@/content/checklists/lists";
import type { ChecklistStep } from "@/content/checklists/step";
import { IMMIGRATION_BUREAU, type Office, WARDS } from "@/content/wards";
import { addDays, daysBetween, type JapanDate } from "@/contract/japanTime";

/** Which date a checklist's due dates are relative to. */
export type BaseDateKind = NonNullable<Checklist["countsFrom"]>;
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

export function getBaseDateKind(step: ChecklistStep): BaseDateKind {
  return CHECKLISTS.leaving.steps.includes(step) ? "departure" : "move_in";
}

/** Returns null when `step` has no due date or its base date is not set. */
export function getDueDate(
  step: ChecklistStep,
  baseDates: BaseDates,
  today: JapanDate,
): DueDate | null {
  const baseDate = baseDates[getBaseDateKind(step)];
  if (!step.due || !baseDate) return null;
  const date = addDays(baseDate, step.due.days);
  return { date, remainingDays: daysBetween(today, date), isLegal: step.due.legal };
}

export function formatCountdown(remainingDays: number): string {
  if (remainingDays === 0) return "오늘까지";
  return remainingDays > 0 ? `D-${remainingDays}` : `${-remainingDays}일 지남`;
}

/** Returns undefined when `step` has no office, or needs a ward office and `wardId` is null. */
export function getStepOffice({ where }: ChecklistStep, wardId: string | null): Office | undefined {
  if (where === "immigration") return IMMIGRATION_BUREAU;
  if (where === "ward_office") return WARDS.find(({ id }) => id === wardId)?.office;
  return undefined;
}

export function formatStepLocation(step: ChecklistStep, wardId: string | null): string {
  if (typeof step.where === "object") return step.where.text;
  return getStepOffice(step, wardId)?.name_ko ?? "사는 곳의 구청";
}

export function countDoneSteps({ steps }: Checklist, doneStepIds: ReadonlySet<string>): number {
  return steps.filter(({ id }) => doneStepIds.has(id)).length;
}
