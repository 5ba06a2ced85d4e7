import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { GAP, RADIUS, TOUCH_TARGET } from "@/constants/spacing";
import { usePalette } from "@/hooks/ui/usePalette";

/** Looks like a search field. It opens the search screen, which loads the indexes. */
export function SearchButton(): ReactNode {
  const backgroundColor = usePalette().fill;
  return (
    <Touchable
      onPress={() => router.navigate("/search")}
      style={[styles.capsule, { backgroundColor }]}
    >
      <Icon name="search" size={22} ink="muted" />
      <AppText ink="muted">검색</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  capsule: {
    flexDirection: "row",
    alignItems: "center",
    gap: GAP.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: GAP.md,
    borderRadius: RADIUS.capsule,
  },
});
