import { type PropsWithChildren, type ReactNode, use } from "react";
import { StyleSheet, View } from "react-native";

import { GAP } from "@/constants/spacing";
import { HeaderInsetContext } from "@/providers/HeaderInsetContext";

/** Holds the segments, search field or filters that stay fixed above a scrolling list. */
export function ListControls({ children }: PropsWithChildren): ReactNode {
  const marginTop = use(HeaderInsetContext);
  return <View style={[styles.controls, { marginTop }]}>{children}</View>;
}

const styles = StyleSheet.create({
  controls: { gap: GAP.md, paddingHorizontal: GAP.lg, paddingTop: GAP.xs, paddingBottom: GAP.sm },
});
