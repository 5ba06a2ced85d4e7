import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import type { IconName } from "@/constants/icons";
import { GAP, RADIUS, TOUCH_TARGET } from "@/constants/spacing";
import { usePalette } from "@/hooks/ui/usePalette";

import { AppText } from "./AppText";
import type { Action } from "./Button";
import { Icon } from "./Icon";
import { Inline } from "./Inline";
import { Touchable } from "./Touchable";

interface ChipProps extends Action {
  /** Left out, the chip is a plain button. */
  selected?: boolean;
  icon?: IconName;
  japanese?: boolean;
}

export function Chip({ label, onPress, selected, icon, japanese }: ChipProps): ReactNode {
  const backgroundColor = usePalette()[selected ? "tintSoft" : "card"];
  const ink = selected ? "tint" : "text";
  return (
    <Touchable
      role={selected === undefined ? "button" : "checkbox"}
      aria-checked={selected}
      onPress={onPress}
      style={styles.target}
    >
      <Inline gap={GAP.xs} style={[styles.capsule, { backgroundColor }]}>
        {icon && <Icon name={icon} size={16} ink={ink} />}
        <AppText variant="label" ink={ink} bold={selected} japanese={japanese} style={styles.label}>
          {label}
        </AppText>
      </Inline>
    </Touchable>
  );
}

/** One line of chips that scrolls out to the edges of the screen. */
export function ChipBar({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: "center",
    minHeight: TOUCH_TARGET,
    maxWidth: "100%",
    borderRadius: RADIUS.capsule,
  },
  capsule: { paddingHorizontal: 14, paddingVertical: GAP.sm, borderRadius: RADIUS.capsule },
  label: { flexShrink: 1 },
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GAP.lg, marginVertical: -GAP.xs },
  chips: { gap: GAP.sm, paddingHorizontal: GAP.lg },
});
