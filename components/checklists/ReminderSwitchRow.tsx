import type { ReactNode } from "react";

import { SwitchRow } from "@/components/ui/SwitchRow";
import { usePushPermission } from "@/hooks/notices/usePushPermission";
import { useDeadlineReminderStore } from "@/stores/checklists/reminders";

interface ReminderSwitchRowProps {
  title: string;
  detail: string;
  setting: "isStepReminderOn" | "isCardReminderOn";
}

export function ReminderSwitchRow({ setting, ...texts }: ReminderSwitchRowProps): ReactNode {
  const isReminderOn = useDeadlineReminderStore((state) => state[setting]);
  const { requestPermission } = usePushPermission();

  function setReminder(isOn: boolean): void {
    useDeadlineReminderStore.setState({ [setting]: isOn });
    if (isOn) requestPermission();
  }

  return <SwitchRow {...texts} isOn={isReminderOn} onChange={setReminder} />;
}
