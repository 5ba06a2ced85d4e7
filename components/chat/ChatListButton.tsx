import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { CountBadge } from "@/components/ui/CountBadge";
import { IconButton } from "@/components/ui/IconButton";
import { useUnreadChatBadge } from "@/hooks/chat/useUnreadChatBadge";

/** Header button that opens the chat list and shows the unread count as a badge. */
export function ChatListButton(): ReactNode {
  const router = useRouter();
  const unreadBadge = useUnreadChatBadge();
  return (
    <View>
      <IconButton
        icon="message"
        label={unreadBadge ? `채팅, 읽지 않은 메시지 ${unreadBadge}개` : "채팅"}
        onPress={() => router.navigate("/chats")}
      />
      <CountBadge text={unreadBadge} overlaid />
    </View>
  );
}
