import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { useToday } from "@/hooks/ui/useToday";
import { useDevice } from "@/providers/DeviceContext";
import { type Reminder, REMINDER_GROUPS, type ReminderGroup } from "@/services/notices/reminders";
import { showToast } from "@/stores/ui/toast";

import { usePushPermission } from "./usePushPermission";

/**
 * Keeps the pending reminders of `group` equal to `reminders`, which must be memoized and may hold
 * past dates or more than the group's limit. Mount it once for each group, in the root layout.
 */
export function useReminders(group: ReminderGroup, reminders: Reminder[]): void {
  const { reminderScheduler, crashReporter } = useDevice();
  const { permission } = usePushPermission();
  const today = useToday();
  const { mutate: replaceGroup } = useMutation({
    mutationFn: (replacements: Reminder[]) => reminderScheduler.replaceGroup(group, replacements),
    // Mutations in one scope run serially, so quick changes cannot leave duplicate reminders.
    scope: { id: `reminders.${group}` },
    onError(error) {
      crashReporter.report(error);
      showToast(`${REMINDER_GROUPS[group].channelName}을 예약하지 못했어요`);
    },
  });

  // A new `today` refills the group from the reminders that were past its limit.
  useEffect(() => {
    if (permission === undefined) return;
    // iOS can reject a notification that is scheduled without the permission.
    replaceGroup(permission === "granted" ? reminders : []);
  }, [replaceGroup, reminders, permission, today]);
}
