import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { GAP, RADIUS, TOUCH_TARGET } from "@/constants/spacing";
import { usePalette } from "@/hooks/ui/usePalette";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

const RIM = 3;

interface SegmentsProps<Value extends string> {
  /** The label of each value, in the order shown. */
  labels: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
}

export function Segments<Value extends string>({
  labels,
  value,
  onChange,
}: SegmentsProps<Value>): ReactNode {
  const palette = usePalette();
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: palette.card }]}>
      {(Object.keys(labels) as Value[]).map((option) => {
        const selected = option === value;
        return (
          <Touchable
            key={option}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option)}
            style={styles.target}
          >
            <View style={[styles.segment, selected && { backgroundColor: palette.solid }]}>
              <AppText
                variant="label"
                ink={selected ? "onSolid" : "muted"}
                bold={selected}
                centered
              >
                {labels[option]}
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
