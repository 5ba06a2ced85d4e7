import type { ReactNode } from "react";

import { ReminderPermissionBanner } from "@/components/notices/ReminderPermissionBanner";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { TimeField } from "@/components/ui/TimeField";
import { usePushPermission } from "@/hooks/notices/usePushPermission";
import { useStudyReminderStore } from "@/stores/learn/reminder";

export default function StudyReminderScreen(): ReactNode {
  const settings = useStudyReminderStore();
  const { requestPermission } = usePushPermission();

  function setReminder(isOn: boolean): void {
    useStudyReminderStore.setState({ isOn });
    if (isOn) requestPermission();
  }

  return (
    <Screen title="복습 알림">
      <ScrollBody>
        <RowGroup>
          <SwitchRow
            title="매일 알림 받기"
            detail="복습을 마친 날에는 울리지 않아요"
            isOn={settings.isOn}
            onChange={setReminder}
          />
        </RowGroup>
        {settings.isOn && (
          <>
            <ReminderPermissionBanner />
            <TimeField
              label="알림 시간"
              value={settings.time}
              onChange={(time) => useStudyReminderStore.setState({ time })}
            />
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
