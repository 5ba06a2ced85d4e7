import { addDays, daysBetween, startOfDate } from "@/contract/japanTime";
import type { Reminder } from "@/services/notices/reminders";

import { formatCountdown } from "./checklists";
import { type Deadline, formatDeadlineDetail, mergeDeadlines } from "./deadlines";
import { findOpenDate } from "./officeClosure";

/** In Japan time, an hour before the offices open. */
export const REMINDER_HOUR = 8;
const STEP_LEAD_DAYS = [7, 2, 0];
/** Applications open about three months before the expiry. */
const CARD_LEAD_DAYS = [90, 60, 30, 7, 0];

/** `leadDays` count back from the last date on which the office is open. */
function buildReminders(deadline: Deadline, leadDays: number[]): Reminder[] {
  const lastOpenDate = findOpenDate(deadline.where, deadline.date, -1);
  return leadDays.map((dayCount) => {
    const date = addDays(lastOpenDate, -dayCount);
    return {
      occursAt: startOfDate(date).hour(REMINDER_HOUR).toDate(),
      title: `${deadline.title} · ${formatCountdown(daysBetween(date, deadline.date))}`,
      body: formatDeadlineDetail(deadline, date),
      path: deadline.path,
    };
  });
}

export function buildStepReminders(deadlines: Deadline[]): Reminder[] {
  return mergeDeadlines(deadlines).flatMap((deadline) => buildReminders(deadline, STEP_LEAD_DAYS));
}

export function buildCardReminders(deadline: Deadline): Reminder[] {
  return buildReminders(deadline, CARD_LEAD_DAYS);
}
