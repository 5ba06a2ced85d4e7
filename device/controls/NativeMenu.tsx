import { type MenuAction, MenuView } from "@expo/ui/community/menu";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ICONS } from "@/constants/icons";
import type { MenuChoice, MenuProps } from "@/services/ui/controls";

function createMenuAction({ label, icon, destructive }: MenuChoice, index: number): MenuAction {
  const [sfSymbol] = ICONS[icon];
  return { id: String(index), title: label, image: sfSymbol, attributes: { destructive } };
}

export function NativeMenu({ label, choices, children }: MenuProps): ReactNode {
  return (
    <MenuView
      actions={choices.map(createMenuAction)}
      onPressAction={({ nativeEvent }) => choices[Number(nativeEvent.event)]?.onPress()}
    >
      <View accessible role="button" aria-label={label}>
        {children}
      </View>
    </MenuView>
  );
}
