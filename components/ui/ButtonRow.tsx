import { Children, type ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { GAP } from "@/constants/spacing";

import { Inline } from "./Inline";

/** Lays out its buttons at equal widths. */
export function ButtonRow({ children, style }: Pick<ViewProps, "children" | "style">): ReactNode {
  return (
    <Inline gap={GAP.sm} style={style}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </Inline>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
});
