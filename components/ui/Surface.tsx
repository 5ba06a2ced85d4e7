import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { GAP, RADIUS } from "@/constants/spacing";
import { usePalette } from "@/hooks/ui/usePalette";

import { Touchable } from "./Touchable";

interface SurfaceProps extends ViewProps {
  onPress?(): void;
}

/** The rounded card that content sits on. */
export function Surface({ style, onPress, ...props }: SurfaceProps): ReactNode {
  const look = [styles.surface, { backgroundColor: usePalette().card }, style];
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={look} />
  ) : (
    <View {...props} style={look} />
  );
}

const styles = StyleSheet.create({
  surface: { gap: GAP.sm, padding: GAP.lg, borderRadius: RADIUS.card, borderCurve: "continuous" },
});
