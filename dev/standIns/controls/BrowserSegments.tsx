import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Touchable } from "@/components/ui/Touchable";
import { GAP, RADIUS, TOUCH_TARGET } from "@/constants/spacing";
import { usePalette } from "@/hooks/ui/usePalette";
import type { SegmentedControlProps } from "@/services/ui/controls";

const RIM = 3;

export function BrowserSegments({
  labels,
  selectedIndex,
  onSelect,
}: SegmentedControlProps): ReactNode {
  const palette = usePalette();
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: palette.card }]}>
      {labels.map((label, index) => {
        const selected = index === selectedIndex;
        return (
          <Touchable
            key={label}
            role="tab"
            aria-selected={selected}
            onPress={() => onSelect(index)}
            style={styles.target}
          >
            <View style={[styles.segment, selected && { backgroundColor: palette.solid }]}>
              <AppText
                variant="label"
                ink={selected ? "onSolid" : "muted"}
                bold={selected}
                centered
              >
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: RADIUS.control },
  target: { flexGrow: 1, flexShrink: 1, minHeight: TOUCH_TARGET, padding: RIM },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    padding: GAP.xs,
    borderRadius: RADIUS.control - RIM,
  },
});
