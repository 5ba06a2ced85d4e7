import { MaterialIcons_400Regular } from "@expo-google-fonts/material-icons/400Regular";
import { SymbolView } from "expo-symbols";
import { memo, type ReactNode } from "react";
import { PixelRatio, Platform, View } from "react-native";

import { type IconName, ICONS } from "@/constants/icons";
import { type Hue, HUES, type Ink } from "@/constants/palette";
import { usePalette } from "@/hooks/ui/usePalette";

/** Material's filled font, to match the filled SF Symbols. */
const WEIGHT = {
  ios: "medium",
  android: { name: "MaterialIcons", font: MaterialIcons_400Regular },
} as const;

/** SF Symbols fill their box, while Material icons leave a margin inside it. */
const SF_SYMBOL_SCALE = 0.85;

interface IconProps {
  name: IconName;
  size?: number;
  ink?: Ink;
  /** A system colour, in place of `ink`. */
  hue?: Hue;
}

/** A decorative symbol: the control or text beside it carries the label. */
export const Icon = memo(function Icon({
  name,
  size = 24,
  ink = "tint",
  hue,
}: IconProps): ReactNode {
  const palette = usePalette();
  const [ios, material] = ICONS[name];
  // Android draws the symbol as text, which a large system font would grow past its box.
  const scale = Platform.select({
    ios: SF_SYMBOL_SCALE,
    android: 1 / PixelRatio.getFontScale(),
    default: 1,
  });
  const box = { width: size, height: size };
  return (
    <View aria-hidden style={[box, { alignItems: "center", justifyContent: "center" }]}>
      <SymbolView
        name={{ ios, android: material, web: material }}
        size={size * scale}
        weight={WEIGHT}
        tintColor={hue ? HUES[hue] : palette[ink]}
        style={Platform.OS === "android" && box}
      />
    </View>
  );
});
