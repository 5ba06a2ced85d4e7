import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { usePushPermission } from "@/hooks/notices/usePushPermission";

const NOTICE_MESSAGES = {
  undetermined: "알림을 켜면 새 글과 댓글을 바로 알려 드려요",
  denied: "알림이 꺼져 있어요. 새 소식은 알림함에서만 볼 수 있어요",
};

/** Rendered while push permission is missing. Its action opens the system prompt or Settings. */
export function PermissionBanner({
  messages = NOTICE_MESSAGES,
}: {
  messages?: typeof NOTICE_MESSAGES;
}): ReactNode {
  const { permission, requestPermission, openSettings } = usePushPermission();
  if (permission === "undetermined") {
    return (
      <Banner
        icon="bell"
        message={messages.undetermined}
        action={{ label: "알림 켜기", onPress: requestPermission }}
      />
    );
  }
  if (permission !== "denied") return null;
  return (
    <Banner
      tone="warning"
      icon="bellOff"
      message={messages.denied}
      action={{ label: "설정 열기", onPress: openSettings }}
    />
  );
}
