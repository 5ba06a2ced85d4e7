import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS } from "@/constants/spacing";
import { usePalette } from "@/hooks/ui/usePalette";

import { AppText } from "./AppText";

interface CountBadgeProps {
  /** Without it, nothing is drawn. */
  text?: string;
  /** Places the badge on the corner of a sibling `IconButton`. */
  overlaid?: boolean;
}

/** Hidden from screen readers, so the label of its control must include the count. */
export function CountBadge({ text, overlaid }: CountBadgeProps): ReactNode {
  const { danger: backgroundColor, page: borderColor } = usePalette();
  if (!text) return null;
  return (
    <View
      aria-hidden
      style={[
        styles.badge,
        overlaid ? styles.overlaid : styles.inline,
        { backgroundColor, borderColor },
      ]}
    >
      <AppText variant="micro" ink="card" bold centered maxFontSizeMultiplier={1.3}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 19, borderRadius: RADIUS.capsule, pointerEvents: "none" },
  inline: { paddingHorizontal: 6, paddingVertical: 2 },
  overlaid: { position: "absolute", top: 3, right: 2, paddingHorizontal: 4, borderWidth: 2 },
});
