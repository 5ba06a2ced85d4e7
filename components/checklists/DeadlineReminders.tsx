import { useMemo } from "react";

import { useDeadlines } from "@/hooks/checklists/useDeadlines";
import { useReminders } from "@/hooks/notices/useReminders";
import { buildCardReminders, buildStepReminders } from "@/services/checklists/deadlineReminders";
import { NO_REMINDERS } from "@/services/notices/reminders";
import { useDeadlineReminderStore } from "@/stores/checklists/reminders";

/**
 * Keeps the scheduled reminders equal to the deadlines. It is a component so that a tick does not
 * re-render the root stack.
 */
export function DeadlineReminders(): null {
  const { isStepReminderOn, isCardReminderOn } = useDeadlineReminderStore();
  const { stepDeadlines, cardDeadline } = useDeadlines();
  const stepReminders = useMemo(
    () => (isStepReminderOn ? buildStepReminders(stepDeadlines) : NO_REMINDERS),
    [isStepReminderOn, stepDeadlines],
  );
  const cardReminders = useMemo(
    () => (isCardReminderOn && cardDeadline ? buildCardReminders(cardDeadline) : NO_REMINDERS),
    [isCardReminderOn, cardDeadline],
  );
  useReminders("deadlines", stepReminders);
  useReminders("residenceCard", cardReminders);
  return null;
}
