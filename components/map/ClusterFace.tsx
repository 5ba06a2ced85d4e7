import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { RADIUS, TOUCH_TARGET } from "@/constants/spacing";
import { usePalette } from "@/hooks/ui/usePalette";

interface ClusterSize {
  count: number;
  /** `count` is a lower bound. */
  partial?: boolean;
}

export function formatClusterLabel({ count, partial }: ClusterSize): string {
  return `${count}곳${partial ? " 이상" : ""} 확대해서 보기`;
}

export function ClusterFace({ count, partial }: ClusterSize): ReactNode {
  const { solid, onSolid } = usePalette();
  return (
    <View style={[styles.disc, { backgroundColor: solid, borderColor: onSolid }]}>
      <AppText bold ink="onSolid" allowFontScaling={false}>
        {partial ? `${count}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADIUS.capsule,
    borderWidth: 3,
  },
});
