import type { ReactNode } from "react";

import { ReminderPermissionBanner } from "@/components/notices/ReminderPermissionBanner";
import { RowGroup } from "@/components/ui/RowGroup";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { usePushPermission } from "@/hooks/notices/usePushPermission";
import { hasCollectionWeekday, REMINDER_HOUR } from "@/services/waste/collectionDays";
import { showToast } from "@/stores/ui/toast";
import { useCollectionDayStore } from "@/stores/waste/collectionDays";

export function ReminderSwitch(): ReactNode {
  const hasWeekday = useCollectionDayStore((state) => hasCollectionWeekday(state.weekdaysByStream));
  const isReminderOn = useCollectionDayStore((state) => state.isReminderOn) && hasWeekday;
  // The system has one permission for push and local notifications.
  const { requestPermission } = usePushPermission();

  function setReminder(isOn: boolean): void {
    if (!hasWeekday) {
      showToast("수거 요일을 먼저 골라 주세요");
      return;
    }
    useCollectionDayStore.setState({ isReminderOn: isOn });
    if (isOn) requestPermission();
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          title="전날 저녁에 알림 받기"
          detail={`수거 전날 ${REMINDER_HOUR}:00에 알려 드려요`}
          isOn={isReminderOn}
          onChange={setReminder}
        />
      </RowGroup>
      {isReminderOn && <ReminderPermissionBanner />}
    </>
  );
}
