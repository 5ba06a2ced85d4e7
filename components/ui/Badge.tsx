import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { softInk, type Tone } from "@/constants/palette";
import { RADIUS } from "@/constants/spacing";
import { usePalette } from "@/hooks/ui/usePalette";

import { AppText } from "./AppText";

export function Badge({ label, tone = "tint" }: { label: string; tone?: Tone }): ReactNode {
  const backgroundColor = usePalette()[softInk(tone)];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <AppText variant="micro" ink={tone} bold>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 7, paddingVertical: 2, borderRadius: RADIUS.badge },
});
