import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { RADIUS } from "@/constants/spacing";
import { usePalette } from "@/hooks/ui/usePalette";

/** A stop's number in a list, matching its pin on the map. */
export function StopNumber({ value, soft }: { value: number; soft?: boolean }): ReactNode {
  const backgroundColor = usePalette()[soft ? "tintSoft" : "solid"];
  return (
    <View style={[styles.circle, { backgroundColor }]}>
      <AppText variant="label" ink={soft ? "tint" : "onSolid"} bold maxFontSizeMultiplier={1.3}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    width: 30,
    height: 30,
    borderRadius: RADIUS.capsule,
  },
});
