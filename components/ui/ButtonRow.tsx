import { Children, type ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { GAP } from "@/constants/spacing";

import { Inline } from "./Inline";

/** Stretches its buttons across the row. A button that does not fit wraps to the next line. */
export function ButtonRow({ children, style }: Pick<ViewProps, "children" | "style">): ReactNode {
  return (
    <Inline wrap gap={GAP.sm} style={[styles.row, style]}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: GAP.sm },
  cell: { flexGrow: 1, maxWidth: "100%" },
});
