import { type ReactNode, useMemo } from "react";

import { addDays } from "@/contract/japanTime";
import { useDailyReview } from "@/hooks/learn/useDailyReview";
import { useReminders } from "@/hooks/notices/useReminders";
import { useToday } from "@/hooks/ui/useToday";
import { buildStudyReminders } from "@/services/learn/reminders";
import { NO_REMINDERS, type Reminder } from "@/services/notices/reminders";
import { useStudyReminderStore } from "@/stores/learn/reminder";

function ScheduledReminders({ reminders }: { reminders: Reminder[] }): null {
  useReminders("study", reminders);
  return null;
}

function ReviewReminders({ time }: { time: string }): ReactNode {
  const today = useToday();
  const daysUntilNextReview = useDailyReview()?.daysUntilNextReview;
  const reminders = useMemo(
    () =>
      daysUntilNextReview !== undefined &&
      buildStudyReminders(addDays(today, daysUntilNextReview), time),
    [today, daysUntilNextReview, time],
  );
  return reminders && <ScheduledReminders reminders={reminders} />;
}

/**
 * Keeps the scheduled study reminders current. It is a component and not a hook, so that an answer
 * does not re-render the root layout, and no schedule is computed while the reminder is off.
 */
export function StudyReminders(): ReactNode {
  const { isOn, time } = useStudyReminderStore();
  return isOn ? <ReviewReminders time={time} /> : <ScheduledReminders reminders={NO_REMINDERS} />;
}
