import { useRouter } from "expo-router";
import { useEffect } from "react";

import { useDevice } from "@/providers/DeviceContext";
import { closeDialogs } from "@/stores/ui/dialogs";

/** Opens the screen of each tapped reminder. Mount it once. */
export function useReminderTaps(): void {
  const { reminderScheduler } = useDevice();
  const router = useRouter();
  useEffect(
    () =>
      reminderScheduler.onOpen((path) => {
        closeDialogs();
        router.navigate(path);
      }),
    [reminderScheduler, router],
  );
}
