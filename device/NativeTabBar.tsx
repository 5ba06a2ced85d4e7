import { NativeTabs } from "expo-router/unstable-native-tabs";
import type { ReactNode } from "react";
import { Platform } from "react-native";

import { ICONS } from "@/constants/icons";
import { TABS } from "@/constants/tabs";
import { useUnreadChatBadge } from "@/hooks/chat/useUnreadChatBadge";
import { usePalette } from "@/hooks/ui/usePalette";

export function NativeTabBar(): ReactNode {
  const palette = usePalette();
  const chatBadge = useUnreadChatBadge();
  return (
    <NativeTabs
      tintColor={palette.tint}
      indicatorColor={palette.tintSoft}
      backgroundColor={palette.card}
      labelVisibilityMode="labeled"
      disableTransparentOnScrollEdge
    >
      {TABS.map(({ folder, label, icon }) => (
        // On iOS the screens run under the bar, and pad themselves by the safe-area insets.
        <NativeTabs.Trigger
          key={folder}
          name={folder}
          disableAutomaticContentInsets={Platform.OS === "ios"}
        >
          <NativeTabs.Trigger.Icon sf={ICONS[icon][0]} md={ICONS[icon][1]} />
          <NativeTabs.Trigger.Label>{label}</NativeTabs.Trigger.Label>
          {folder === "community" && (
            <NativeTabs.Trigger.Badge hidden={!chatBadge}>{chatBadge}</NativeTabs.Trigger.Badge>
          )}
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
