import { type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { rubyOf } from "@/services/japanese/ruby";
import { type Cell, phrasesOf } from "@/services/study/lineBreaks";
import { useReadingStore } from "@/stores/reading";

/** The system font size grows text up to this, so that a long run of kanji still fits a line. */
const LARGEST_SIZE = 40;

interface RubyTextProps {
  ja: string;
  reading: string;
  /** In points. */
  size?: number;
  bold?: boolean;
  centered?: boolean;
  /** Withholds the reading, whatever the setting. */
  concealed?: boolean;
}

/** Japanese with its reading over the kanji, when the furigana switch is on. */
export function RubyText({
  ja,
  reading,
  size = 20,
  bold,
  centered,
  concealed,
}: RubyTextProps): ReactNode {
  const hasRuby = useReadingStore((state) => state.furigana) && ja !== reading;
  const phrases = useMemo(() => phrasesOf(rubyOf(ja, reading)), [ja, reading]);
  const rubySize = Math.max(11, Math.round(size * 0.38));
  const rubyLook = { fontSize: rubySize, lineHeight: rubySize + 2, marginHorizontal: -size / 4 };
  const rubyRoom = hasRuby && { paddingTop: rubyLook.lineHeight };
  const look = { fontSize: size, lineHeight: Math.round(size * 1.3) };
  const type = { japanese: true, maxFontSizeMultiplier: Math.max(1, LARGEST_SIZE / size) };

  function drawCell({ text, ruby, tail }: Cell, index: number): ReactNode {
    if (!ruby || !hasRuby || concealed) {
      return (
        <AppText key={index} {...type} bold={bold} style={[look, rubyRoom]}>
          {text + tail}
        </AppText>
      );
    }
    return (
      <View key={index} style={styles.cell}>
        <View style={styles.stack}>
          <AppText {...type} aria-hidden ink="muted" style={rubyLook}>
            {ruby}
          </AppText>
          <AppText {...type} bold={bold} style={look}>
            {text}
          </AppText>
        </View>
        {!!tail && drawCell({ text: tail, tail: "" }, index)}
      </View>
    );
  }

  const line = [styles.cell, styles.wrap, centered && styles.centered];
  return (
    <View accessible role="group" aria-label={ja} accessibilityLanguage="ja" style={line}>
      {phrases.map((cells, index) => (
        <View key={index} style={line}>
          {cells.map(drawCell)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexDirection: "row", alignItems: "flex-end" },
  wrap: { flexWrap: "wrap", maxWidth: "100%" },
  centered: { justifyContent: "center" },
  stack: { alignItems: "center" },
});
