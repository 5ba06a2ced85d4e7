import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { usePushPermission } from "@/hooks/notices/usePushPermission";

/** Render it beside a reminder that is on. It is empty while notifications are permitted. */
export function ReminderPermissionBanner(): ReactNode {
  const { permission, requestPermission, openSettings } = usePushPermission();
  if (permission === undefined || permission === "granted") return null;
  return (
    <Banner
      tone="warning"
      icon="bellOff"
      message="휴대폰의 알림이 꺼져 있어서 알려 드릴 수 없어요"
      action={{
        label: "알림 켜기",
        onPress: permission === "denied" ? openSettings : requestPermission,
      }}
    />
  );
}
