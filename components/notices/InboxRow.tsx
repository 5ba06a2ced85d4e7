import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { Badge } from "@/components/ui/Badge";
import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import { useUnreadBadge } from "@/hooks/useUnreadBadge";

/** The My tab's link to the inbox, with the unread count. */
export function InboxRow(): ReactNode {
  const router = useRouter();
  const unreadBadge = useUnreadBadge();
  return (
    <Row
      title="알림함"
      leading={<IconTile icon="bell" hue="red" size={30} />}
      badge={!!unreadBadge && <Badge tone="danger" label={`새 알림 ${unreadBadge}`} />}
      onPress={() => router.navigate("/inbox")}
    />
  );
}
