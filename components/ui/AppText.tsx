import { Children, createContext, type ReactNode, use } from "react";
import { Platform, StyleSheet, Text, type TextProps } from "react-native";

import type { Ink } from "@/constants/palette";
import { MAX_FONT_SCALE, TYPE_SCALE, type TypeStyle } from "@/constants/typeScale";
import { usePalette } from "@/hooks/ui/usePalette";
import { insertWordJoiners } from "@/services/ui/wordJoiners";

const JAPANESE_FONT_FAMILY = Platform.OS === "android" ? "M PLUS 1p" : "Hiragino Sans";

/** True inside selectable text, where word joiners would be copied with the selection. */
const SelectableContext = createContext(false);

/** Android has no equivalent of `lineBreakStrategyIOS`, and breaks lines between any syllables. */
function keepWordsWhole(children: ReactNode): ReactNode {
  if (Platform.OS !== "android") return children;
  if (typeof children === "string") return insertWordJoiners(children);
  return Children.map(children, (child) =>
    typeof child === "string" ? insertWordJoiners(child) : child,
  );
}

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
  children,
  ...props
}: AppTextProps): ReactNode {
  const palette = usePalette();
  const isSelectable = use(SelectableContext) || props.selectable;
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      accessibilityLanguage={japanese ? "ja" : undefined}
      {...props}
      style={[
        styles[variant],
        { color: palette[ink] },
        bold && styles.bold,
        centered && styles.centered,
        japanese && { fontFamily: JAPANESE_FONT_FAMILY },
        style,
      ]}
    >
      {isSelectable ? (
        <SelectableContext value>{children}</SelectableContext>
      ) : (
        keepWordsWhole(children)
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  ...TYPE_SCALE,
  bold: { fontWeight: "700" },
  centered: { textAlign: "center" },
});
