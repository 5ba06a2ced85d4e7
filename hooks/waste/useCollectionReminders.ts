import { useMemo } from "react";

import { useReminders } from "@/hooks/notices/useReminders";
import { useToday } from "@/hooks/ui/useToday";
import { buildCollectionReminders } from "@/services/waste/collectionDays";
import { useCollectionDayStore } from "@/stores/waste/collectionDays";

/** Keeps the scheduled waste reminders equal to the settings. */
export function useCollectionReminders(): void {
  const { weekdaysByStream, isReminderOn } = useCollectionDayStore();
  const today = useToday();
  const reminders = useMemo(
    () => (isReminderOn ? buildCollectionReminders(weekdaysByStream, today) : []),
    [isReminderOn, weekdaysByStream, today],
  );
  useReminders("waste", reminders);
}
