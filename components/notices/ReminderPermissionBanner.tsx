import type { ReactNode } from "react";

import { PermissionBanner } from "./PermissionBanner";

const MESSAGES = {
  undetermined: "휴대폰의 알림을 켜야 알려 드릴 수 있어요",
  denied: "휴대폰의 알림이 꺼져 있어서 알려 드릴 수 없어요",
};

/** Render it beside a reminder that is on. It is empty while notifications are permitted. */
export function ReminderPermissionBanner(): ReactNode {
  return <PermissionBanner messages={MESSAGES} />;
}
