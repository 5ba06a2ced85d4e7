import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { GAP } from "@/constants/spacing";

/** Holds the segments, search field or filters that stay fixed above a scrolling list. */
export function ListControls({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.controls}>{children}</View>;
}

const styles = StyleSheet.create({
  controls: { gap: GAP.md, paddingHorizontal: GAP.lg, paddingTop: GAP.xs, paddingBottom: GAP.sm },
});
