import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import type { IconName } from "@/constants/icons";
import type { Ink } from "@/constants/palette";
import { RADIUS, TOUCH_TARGET } from "@/constants/spacing";
import { usePalette } from "@/hooks/ui/usePalette";

import type { Action } from "./Button";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps extends Action {
  icon: IconName;
  ink?: Ink;
  /** Draws the icon on a disc. */
  ground?: Ink;
  size?: number;
  busy?: boolean;
  disabled?: boolean;
  /** Accepts every tap of a quick series, as a stepper must. */
  repeatable?: boolean;
}

/** `label` is what a screen reader says. */
export function IconButton({
  icon,
  label,
  onPress,
  ink = "tint",
  ground,
  size = ground ? 22 : 26,
  busy,
  disabled,
  repeatable,
}: IconButtonProps): ReactNode {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled || busy}
      repeatable={repeatable}
      onPress={onPress}
      style={[
        styles.button,
        ground && { backgroundColor: palette[ground] },
        disabled && styles.disabled,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[ink]} />
      ) : (
        <Icon name={icon} size={size} ink={ink} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADIUS.capsule,
  },
  disabled: { opacity: 0.4 },
});
