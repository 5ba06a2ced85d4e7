import type { ReactNode } from "react";

import { LinkRow } from "@/components/navigation/LinkRow";
import { Badge } from "@/components/ui/Badge";
import { useUnreadBadge } from "@/hooks/notices/useUnreadBadge";

/** The My tab's link to the inbox, with the unread count. */
export function InboxRow(): ReactNode {
  const unreadBadge = useUnreadBadge();
  return (
    <LinkRow
      title="알림함"
      badge={!!unreadBadge && <Badge tone="danger" label={`새 알림 ${unreadBadge}`} />}
      icon="bell"
      hue="red"
      href="/inbox"
      small
    />
  );
}
