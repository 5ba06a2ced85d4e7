import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { GAP } from "@/constants/spacing";
import { usePalette } from "@/hooks/ui/usePalette";

export function Hairline({ inset }: { inset?: boolean }): ReactNode {
  const backgroundColor = usePalette().separator;
  return <View style={[styles.line, inset && styles.inset, { backgroundColor }]} />;
}

const styles = StyleSheet.create({
  line: { height: StyleSheet.hairlineWidth },
  inset: { marginHorizontal: GAP.lg },
});
