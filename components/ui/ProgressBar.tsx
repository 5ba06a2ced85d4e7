import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS } from "@/constants/spacing";
import { usePalette } from "@/hooks/ui/usePalette";

interface ProgressBarProps {
  label: string;
  done: number;
  total: number;
}

export const ProgressBar = memo(function ProgressBar({
  label,
  done,
  total,
}: ProgressBarProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={Math.round(done)}
      style={[styles.bar, { backgroundColor: palette.fill }]}
    >
      <View
        style={[styles.bar, { width: `${(100 * done) / total}%`, backgroundColor: palette.tint }]}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: RADIUS.capsule },
});
