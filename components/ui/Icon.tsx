import { SymbolView } from "expo-symbols";
import { memo, type ReactNode } from "react";
import { Platform, StyleSheet, Text, View } from "react-native";

import { type IconName, ICONS } from "@/constants/icons";
import { type Hue, HUES, type Ink } from "@/constants/palette";
import { usePalette } from "@/hooks/ui/usePalette";

/** Material's filled font, to match the filled SF Symbols. app.config.ts embeds it. */
export const MATERIAL_FONT_FAMILY = "Material Icons";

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
  const [sfSymbol, material] = ICONS[name];
  const color = hue ? HUES[hue] : palette[ink];
  return (
    <View aria-hidden style={[styles.box, { width: size, height: size }]}>
      {Platform.OS === "ios" ? (
        <SymbolView
          name={sfSymbol}
          size={size * SF_SYMBOL_SCALE}
          weight="medium"
          tintColor={color}
        />
      ) : (
        // `SymbolView` is blank at each mount until it has loaded its font. The embedded font draws
        // `material` as a ligature, and the extra width keeps that from wrapping into letters.
        <Text
          allowFontScaling={false}
          style={[
            styles.glyph,
            {
              color,
              fontFamily: MATERIAL_FONT_FAMILY,
              fontSize: size,
              lineHeight: size,
              width: size * 2,
            },
          ]}
        >
          {material}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  box: { alignItems: "center", justifyContent: "center", pointerEvents: "none" },
  glyph: { includeFontPadding: false, textAlign: "center" },
});
