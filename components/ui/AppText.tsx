import type { ReactNode } from "react";
import { Platform, StyleSheet, Text, type TextProps } from "react-native";

import type { Ink } from "@/constants/palette";
import { TYPE_SCALE, type TypeStyle } from "@/constants/typeScale";
import { usePalette } from "@/hooks/usePalette";

export interface AppTextProps extends TextProps {
  variant?: TypeStyle;
  ink?: Ink;
  bold?: boolean;
  centered?: boolean;
  /** Draws kanji in their Japanese forms, which a Korean phone would not. */
  japanese?: boolean;
}

export function AppText({
  variant = "body",
  ink = "text",
  bold,
  centered,
  japanese,
  style,
  ...props
}: AppTextProps): ReactNode {
  const palette = usePalette();
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      {...(japanese && { lang: "ja", accessibilityLanguage: "ja" })}
      {...props}
      style={[
        styles[variant],
        { color: palette[ink] },
        bold && styles.bold,
        centered && styles.centered,
        japanese && styles.japanese,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPE_SCALE,
  bold: { fontWeight: "700" },
  centered: { textAlign: "center" },
  japanese: { fontFamily: Platform.select({ ios: "Hiragino Sans", android: "M PLUS 1p" }) },
});
