import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { CountBadge } from "@/components/ui/CountBadge";
import { IconButton } from "@/components/ui/IconButton";
import { useUnreadBadge } from "@/hooks/notices/useUnreadBadge";

/** Header button that opens the inbox and shows the unread count as a badge. */
export function InboxButton(): ReactNode {
  const router = useRouter();
  const unreadBadge = useUnreadBadge();
  return (
    <View>
      <IconButton
        icon="bell"
        label={unreadBadge ? `알림함, 읽지 않은 알림 ${unreadBadge}개` : "알림함"}
        onPress={() => router.navigate("/inbox")}
      />
      <CountBadge text={unreadBadge} overlaid />
    </View>
  );
}
