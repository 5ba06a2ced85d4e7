import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { RADIUS } from "@/constants/spacing";
import { usePalette } from "@/hooks/ui/usePalette";
import { useUnreadBadge } from "@/hooks/notices/useUnreadBadge";

/** Header button that opens the inbox and shows the unread count as a badge. */
export function InboxButton(): ReactNode {
  const router = useRouter();
  const palette = usePalette();
  const unreadBadge = useUnreadBadge();
  return (
    <View>
      <IconButton
        icon="bell"
        label={unreadBadge ? `알림함, 읽지 않은 알림 ${unreadBadge}개` : "알림함"}
        onPress={() => router.navigate("/inbox")}
      />
      {!!unreadBadge && (
        <View
          aria-hidden
          style={[styles.badge, { backgroundColor: palette.danger, borderColor: palette.page }]}
        >
          <AppText variant="micro" ink="card" bold centered maxFontSizeMultiplier={1.3}>
            {unreadBadge}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    top: 3,
    right: 2,
    minWidth: 19,
    paddingHorizontal: 4,
    borderWidth: 2,
    borderRadius: RADIUS.capsule,
    pointerEvents: "none",
  },
});
