import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "@/constants/icons";
import { type Hue, HUES } from "@/constants/palette";

import { Icon } from "./Icon";

export interface Tile {
  icon: IconName;
  hue: Hue;
}

export function IconTile({ icon, hue, size = 44 }: Tile & { size?: number }): ReactNode {
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: HUES[hue] }]}>
      <Icon name={icon} size={Math.round(size * 0.55)} ink="onSolid" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", borderCurve: "continuous" },
});
