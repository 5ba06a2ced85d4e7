import { type ReactNode, useEffect, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { GAP, RADIUS } from "@/constants/spacing";
import { usePalette } from "@/hooks/ui/usePalette";

/** A faster response shows no spinner, which would flash on each keystroke. */
const SHOW_DELAY_MS = 200;

/** A spinner in the middle of its parent, above content that is about to be replaced. */
export function LoadingOverlay(): ReactNode {
  const { fill, muted } = usePalette();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SHOW_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isVisible) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={[styles.badge, { backgroundColor: fill }]}>
        <ActivityIndicator accessible accessibilityLabel="불러오는 중" color={muted} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: "center", justifyContent: "center", pointerEvents: "none" },
  badge: { padding: GAP.lg, borderRadius: RADIUS.control },
});
