import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { HUES } from "@/constants/palette";
import { RADIUS, TOUCH_TARGET } from "@/constants/spacing";
import { usePalette } from "@/hooks/ui/usePalette";
import type { MapPin } from "@/services/map/map";

const SELECTED_SIZE = 56;
const TIP_HEIGHT = 6;

/** The side of a pin's square. Its tip is at the middle of the bottom edge. */
export function pinSize(selected: boolean): number {
  return selected ? SELECTED_SIZE : TOUCH_TARGET;
}

interface PinFaceProps extends Pick<MapPin, "mark" | "hue"> {
  selected: boolean;
}

export const PinFace = memo(function PinFace({ mark, hue, selected }: PinFaceProps): ReactNode {
  const { solid, onSolid } = usePalette();
  const size = pinSize(selected);
  const head = size - TIP_HEIGHT;
  // The system colours are too pale to carry a number.
  const backgroundColor = typeof mark === "number" ? solid : HUES[hue];
  return (
    <View style={[styles.pin, { width: size, height: size }]}>
      <View style={[styles.tip, { backgroundColor, borderColor: onSolid }]} />
      <View style={[styles.head, { width: head, backgroundColor, borderColor: onSolid }]}>
        {typeof mark === "number" ? (
          <AppText bold ink="onSolid" allowFontScaling={false}>
            {mark}
          </AppText>
        ) : (
          <Icon name={mark} size={Math.round(head * 0.52)} ink="onSolid" />
        )}
      </View>
      <View style={[styles.neck, { backgroundColor }]} />
    </View>
  );
});

const diamond = { position: "absolute", aspectRatio: 1, transform: "rotate(45deg)" } as const;

const styles = StyleSheet.create({
  pin: { alignItems: "center" },
  head: {
    alignItems: "center",
    justifyContent: "center",
    aspectRatio: 1,
    borderRadius: RADIUS.capsule,
    borderWidth: 2,
  },
  tip: { ...diamond, bottom: 2, width: 14, borderWidth: 2, borderRadius: 3 },
  // Covers the head's outline where the tip joins it.
  neck: { ...diamond, bottom: 4, width: 10, borderRadius: 1 },
});
