import type { ReactNode } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import type { IconName } from "@/constants/icons";
import type { Ink } from "@/constants/palette";
import { GAP, RADIUS, TOUCH_TARGET } from "@/constants/spacing";
import { usePalette } from "@/hooks/ui/usePalette";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

type Kind = "filled" | "soft" | "neutral" | "danger" | "plain";

const LOOKS: Record<Kind, { ink: Ink; ground?: Ink }> = {
  filled: { ink: "onSolid", ground: "solid" },
  soft: { ink: "tint", ground: "tintSoft" },
  neutral: { ink: "text", ground: "fill" },
  danger: { ink: "danger", ground: "dangerSoft" },
  plain: { ink: "tint" },
};

export interface Action {
  label: string;
  onPress(): void;
}

interface ButtonProps extends Action {
  kind?: Kind;
  icon?: IconName;
  small?: boolean;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  kind = "filled",
  icon,
  small,
  busy,
  disabled,
  style,
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const { ink, ground } = LOOKS[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[
        styles.button,
        small && styles.small,
        ground ? { backgroundColor: palette[ground] } : styles.plain,
        disabled && styles.disabled,
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={palette[ink]} />}
      {icon && !busy && <Icon name={icon} size={20} ink={ink} />}
      <AppText variant={small ? "label" : "body"} ink={ink} bold centered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: 50,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: 20,
    paddingVertical: GAP.sm,
    borderRadius: RADIUS.capsule,
  },
  small: { minHeight: TOUCH_TARGET, paddingHorizontal: GAP.lg },
  plain: { paddingHorizontal: 0 },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
});
