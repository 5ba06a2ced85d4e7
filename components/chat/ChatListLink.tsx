import type { ReactNode } from "react";

import { LinkRow } from "@/components/navigation/LinkRow";
import { Badge } from "@/components/ui/Badge";
import { useUnreadChatBadge } from "@/hooks/chat/useUnreadChatBadge";

/** The My tab's link to the chat list, with the unread count. */
export function ChatListLink(): ReactNode {
  const unreadBadge = useUnreadChatBadge();
  return (
    <LinkRow
      title="채팅"
      badge={!!unreadBadge && <Badge tone="danger" label={`새 메시지 ${unreadBadge}`} />}
      icon="message"
      hue="teal"
      href="/chats"
      small
    />
  );
}
