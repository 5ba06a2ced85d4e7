import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { RADIUS, TOUCH_TARGET } from "@/constants/spacing";
import { usePalette } from "@/hooks/ui/usePalette";

export function clusterLabel(count: number): string {
  return `${count}곳 확대해서 보기`;
}

export function ClusterFace({ count }: { count: number }): ReactNode {
  const { solid, onSolid } = usePalette();
  return (
    <View style={[styles.disc, { backgroundColor: solid, borderColor: onSolid }]}>
      <AppText bold ink="onSolid" allowFontScaling={false}>
        {count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: "center",
    justifyContent: "center",
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADIUS.capsule,
    borderWidth: 3,
  },
});
