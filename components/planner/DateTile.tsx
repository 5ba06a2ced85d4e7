import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { softInk } from "@/constants/palette";
import { RADIUS } from "@/constants/spacing";
import { type JapanDate, startOfDate } from "@/contract/japanTime";
import { usePalette } from "@/hooks/ui/usePalette";

export function DateTile({ date, isPast }: { date: JapanDate; isPast: boolean }): ReactNode {
  const tone = isPast ? "muted" : "tint";
  const backgroundColor = usePalette()[softInk(tone)];
  const day = startOfDate(date);
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor }]}>
      <AppText variant="micro" ink={tone} bold allowFontScaling={false}>
        {day.format("M월")}
      </AppText>
      <AppText variant="heading" ink={tone} allowFontScaling={false}>
        {day.date()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    width: 48,
    height: 48,
    borderRadius: RADIUS.control,
  },
});
