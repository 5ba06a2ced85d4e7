import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { GAP } from "@/constants/spacing";

import { Touchable } from "./Touchable";

interface ContentRowProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  children: ReactNode;
  onPress(): void;
  onLongPress?(): void;
}

/** A tappable list row that stacks its children. For a title and a detail line, use `Row`. */
export function ContentRow({ leading, trailing, children, ...props }: ContentRowProps): ReactNode {
  return (
    <Touchable {...props} style={styles.row}>
      {leading}
      <View style={styles.content}>{children}</View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: GAP.md,
    paddingHorizontal: GAP.lg,
    paddingVertical: GAP.md,
  },
  content: { flex: 1, gap: 2 },
});
