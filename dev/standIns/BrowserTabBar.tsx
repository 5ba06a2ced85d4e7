import { useIsFocused } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import type { PropsWithChildren, ReactNode } from "react";

import { Icon } from "@/components/ui/Icon";
import { TABS } from "@/constants/tabs";
import { useUnreadChatBadge } from "@/hooks/chat/useUnreadChatBadge";
import { usePalette } from "@/hooks/ui/usePalette";

/** Keeps a tab that is not shown laid out but out of reach, as native tabs do. */
function TabPage({ children }: PropsWithChildren): ReactNode {
  const visibility = useIsFocused() ? undefined : "hidden";
  return <div style={{ display: "flex", flex: 1, minHeight: 0, visibility }}>{children}</div>;
}

/** Stands in for the native tabs, and like them mounts all five screens at start. */
export function BrowserTabBar(): ReactNode {
  const palette = usePalette();
  const chatBadge = useUnreadChatBadge();
  return (
    <Tabs
      screenLayout={({ children }) => <TabPage>{children}</TabPage>}
      screenOptions={{
        lazy: false,
        headerShown: false,
        tabBarBadgeStyle: { color: palette.card, backgroundColor: palette.danger },
        tabBarInactiveTintColor: palette.muted,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: { fontSize: 11, lineHeight: 16 },
        tabBarStyle: { height: 58, backgroundColor: palette.card },
      }}
    >
      {TABS.map(({ folder, label, icon }) => {
        const badge = folder === "community" ? chatBadge : undefined;
        return (
          <Tabs.Screen
            key={folder}
            name={folder}
            options={{
              title: label,
              // An accessible name has the visible text in its visible order: badge, then label.
              tabBarAccessibilityLabel: badge ? `읽지 않은 메시지 ${badge}, ${label}` : label,
              tabBarBadge: badge,
              tabBarIcon: ({ focused }) => <Icon name={icon} ink={focused ? "tint" : "muted"} />,
            }}
          />
        );
      })}
    </Tabs>
  );
}
