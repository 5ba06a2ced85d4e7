import { listDeadlineSteps } from "@/content/checklists/deadlines";
import type { StepPlace } from "@/content/checklists/step";
import type { ProfileType } from "@/contract/account";
import { daysBetween, type JapanDate } from "@/contract/japanTime";
import type { ScreenPath } from "@/services/notices/reminders";
import { formatDay } from "@/services/ui/format";

import { type BaseDates, type DueDate, getDueDate } from "./checklists";
import { formatClosureNotice } from "./officeClosure";

export interface Deadline extends DueDate {
  title: string;
  where: StepPlace;
  path: ScreenPath;
}

/** Returns the legal deadlines that have a base date and no tick, earliest first. */
export function listStepDeadlines(
  listId: ProfileType,
  baseDates: BaseDates,
  doneStepIds: ReadonlySet<string>,
  today: JapanDate,
): Deadline[] {
  return listDeadlineSteps(listId)
    .flatMap((step): Deadline[] => {
      const dueDate = getDueDate(step, baseDates, today);
      if (!dueDate || doneStepIds.has(step.id)) return [];
      return [{ ...dueDate, title: step.title, where: step.where, path: `/step/${step.id}` }];
    })
    .sort((first, second) => first.remainingDays - second.remainingDays);
}

export function createCardDeadline(expiryDate: JapanDate, today: JapanDate): Deadline {
  return {
    date: expiryDate,
    remainingDays: daysBetween(today, expiryDate),
    isLegal: true,
    title: "재류카드 만료",
    where: "immigration",
    path: "/deadlines",
  };
}

/** Replaces the deadlines that share a date and a place with one that names the first of them. */
export function mergeDeadlines(deadlines: Deadline[]): Deadline[] {
  return deadlines.flatMap((deadline): Deadline[] => {
    const [first, ...others] = deadlines.filter(
      ({ date, where }) => date === deadline.date && where === deadline.where,
    );
    if (first !== deadline) return [];
    if (others.length === 0) return [deadline];
    return [{ ...deadline, title: `${deadline.title} 외 ${others.length}건`, path: "/deadlines" }];
  });
}

/** Returns the date, and on a second line the office's closure if there is one. */
export function formatDeadlineDetail({ date, where }: Deadline, today: JapanDate): string {
  const closureNotice = formatClosureNotice(where, date, today);
  const dateLine = `${formatDay(date)}까지`;
  return closureNotice ? `${dateLine}\n${closureNotice}` : dateLine;
}
