import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { useDevice } from "@/providers/DeviceContext";
import { buildCollectionReminders } from "@/services/waste/collectionDays";
import { useCollectionDayStore } from "@/stores/waste/collectionDays";
import { showToast } from "@/stores/ui/toast";

import { useToday } from "@/hooks/ui/useToday";

/** Keeps the scheduled reminders equal to the settings. The daily rerun follows time zone changes. */
export function useCollectionReminders(): void {
  const { reminderScheduler, crashReporter } = useDevice();
  const { weekdaysByStream, isReminderOn } = useCollectionDayStore();
  const today = useToday();
  const { mutate: replaceReminders } = useMutation({
    mutationFn: reminderScheduler.replaceReminders,
    // Mutations in one scope run serially, so quick changes cannot leave duplicate reminders.
    scope: { id: "reminders" },
    onError(error) {
      crashReporter.report(error);
      showToast("수거일 알림을 예약하지 못했어요");
    },
  });

  useEffect(() => {
    replaceReminders(isReminderOn ? buildCollectionReminders(weekdaysByStream, today) : []);
  }, [replaceReminders, isReminderOn, weekdaysByStream, today]);
}
