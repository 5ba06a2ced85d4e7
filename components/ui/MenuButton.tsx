import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { TOUCH_TARGET } from "@/constants/spacing";
import { useAssertOutsideSheet } from "@/hooks/ui/useAssertOutsideSheet";
import { useDevice } from "@/providers/DeviceContext";
import type { MenuChoices } from "@/stores/ui/dialogs";

import { Icon } from "./Icon";

interface MenuButtonProps {
  /** The accessibility label. */
  label: string;
  choices: MenuChoices;
  /** Draws a small grey icon, for a line of secondary text. */
  small?: boolean;
}

/** A "…" button that opens the system's menu. */
export function MenuButton({ label, choices, small }: MenuButtonProps): ReactNode {
  useAssertOutsideSheet("MenuButton");
  const { Menu } = useDevice().controls;
  return (
    <Menu label={label} choices={choices.filter((choice) => !!choice)}>
      <View style={styles.trigger}>
        <Icon name="more" size={small ? 20 : 26} ink={small ? "muted" : "tint"} />
      </View>
    </Menu>
  );
}

const styles = StyleSheet.create({
  trigger: {
    alignItems: "center",
    justifyContent: "center",
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
  },
});
