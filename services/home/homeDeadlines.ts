import { type Deadline, mergeDeadlines } from "@/services/checklists/deadlines";

const STEP_LEAD_DAYS = 14;
const CARD_LEAD_DAYS = 60;
/** After this, the user has most likely done the errand without ticking it. */
const MAX_OVERDUE_DAYS = 14;

function isWithinLead({ remainingDays }: Deadline, leadDays: number): boolean {
  return remainingDays <= leadDays && remainingDays >= -MAX_OVERDUE_DAYS;
}

/** Returns the earliest errand and the residence card, each only while its date is near. */
export function selectHomeDeadlines(
  stepDeadlines: Deadline[],
  cardDeadline?: Deadline,
): Deadline[] {
  const nearSteps = stepDeadlines.filter((deadline) => isWithinLead(deadline, STEP_LEAD_DAYS));
  const nearCards =
    cardDeadline && isWithinLead(cardDeadline, CARD_LEAD_DAYS) ? [cardDeadline] : [];
  return [...mergeDeadlines(nearSteps).slice(0, 1), ...nearCards];
}
