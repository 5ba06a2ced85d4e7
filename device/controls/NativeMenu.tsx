import { type MenuAction, type MenuComponentRef, MenuView } from "@expo/ui/community/menu";
import { type ReactNode, useRef } from "react";
import { Platform, View } from "react-native";

import { ICONS } from "@/constants/icons";
import type { MenuChoice, MenuProps } from "@/services/ui/controls";

/** Android's trigger has no click action of its own, which Switch Access and Voice Access need. */
const TRIGGER_ACTIONS = Platform.select({ android: [{ name: "activate" }] });

function createMenuAction({ label, icon, destructive }: MenuChoice, index: number): MenuAction {
  const [sfSymbol] = ICONS[icon];
  return { id: String(index), title: label, image: sfSymbol, attributes: { destructive } };
}

export function NativeMenu({ label, choices, children }: MenuProps): ReactNode {
  const menu = useRef<MenuComponentRef>(null);
  return (
    <MenuView
      ref={menu}
      actions={choices.map(createMenuAction)}
      onPressAction={({ nativeEvent }) => choices[Number(nativeEvent.event)]?.onPress()}
    >
      <View
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={TRIGGER_ACTIONS}
        onAccessibilityAction={() => menu.current?.show()}
      >
        {children}
      </View>
    </MenuView>
  );
}
