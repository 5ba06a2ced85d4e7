import { type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { rubyOf } from "@/services/learn/ruby";
import { splitSegments, type TextUnit } from "@/services/learn/lineBreaks";
import { useReadingStore } from "@/stores/learn/reading";

/** Caps system font scaling, so that a long kanji run still fits one line. */
const MAX_SCALED_SIZE = 40;

interface RubyTextProps {
  ja: string;
  reading: string;
  /** In points. */
  size?: number;
  bold?: boolean;
  centered?: boolean;
  /** Hides `reading` regardless of the furigana setting. */
  concealed?: boolean;
  allowFontScaling?: boolean;
}

/** Japanese with its reading over the kanji, when the furigana switch is on. */
export function RubyText({
  ja,
  reading,
  size = 20,
  bold,
  centered,
  concealed,
  allowFontScaling = true,
}: RubyTextProps): ReactNode {
  const hasRuby = useReadingStore((state) => state.furigana) && ja !== reading;
  const segments = useMemo(() => splitSegments(rubyOf(ja, reading)), [ja, reading]);
  const rubySize = Math.max(11, Math.round(size * 0.38));
  const rubyStyle = { fontSize: rubySize, lineHeight: rubySize + 2, marginHorizontal: -size / 4 };
  const rubyPadding = hasRuby && { paddingTop: rubyStyle.lineHeight };
  const textStyle = { fontSize: size, lineHeight: Math.round(size * 1.3) };
  const textProps = {
    japanese: true,
    allowFontScaling,
    maxFontSizeMultiplier: Math.max(1, MAX_SCALED_SIZE / size),
  };

  function renderUnit({ text, ruby, suffix }: TextUnit, index: number): ReactNode {
    if (!ruby || !hasRuby || concealed) {
      return (
        <AppText key={index} {...textProps} bold={bold} style={[textStyle, rubyPadding]}>
          {text + suffix}
        </AppText>
      );
    }
    return (
      <View key={index} style={styles.unit}>
        <View style={styles.stack}>
          <AppText {...textProps} aria-hidden ink="muted" style={rubyStyle}>
            {ruby}
          </AppText>
          <AppText {...textProps} bold={bold} style={textStyle}>
            {text}
          </AppText>
        </View>
        {!!suffix && renderUnit({ text: suffix, suffix: "" }, index)}
      </View>
    );
  }

  const lineStyle = [styles.unit, styles.wrap, centered && styles.centered];
  return (
    <View accessible role="group" aria-label={ja} accessibilityLanguage="ja" style={lineStyle}>
      {segments.map((units, index) => (
        <View key={index} style={lineStyle}>
          {units.map(renderUnit)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  unit: { flexDirection: "row", alignItems: "flex-end" },
  wrap: { flexWrap: "wrap", maxWidth: "100%" },
  centered: { justifyContent: "center" },
  stack: { alignItems: "center" },
});
