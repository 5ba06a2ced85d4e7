import { Children, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Inline } from "@/components/ui/Inline";
import { GAP } from "@/constants/spacing";

/** Lays out a card's buttons at equal widths. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  return (
    <Inline gap={GAP.sm} style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: GAP.xs },
  cell: { flex: 1 },
});
