import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

interface InlineProps extends ViewProps {
  gap?: number;
  wrap?: boolean;
  /** Pushes the first and last child to the two ends. */
  spread?: boolean;
}

/** Lays its children side by side. */
export function Inline({ gap = 6, wrap, spread, style, ...props }: InlineProps): ReactNode {
  return (
    <View
      {...props}
      style={[
        styles.inline,
        { columnGap: gap },
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap", rowGap: 2 },
  spread: { justifyContent: "space-between" },
});
