import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Inline } from "@/components/ui/Inline";
import { Surface } from "@/components/ui/Surface";
import { GAP } from "@/constants/spacing";
import type { Word } from "@/content/learning/types";
import { usePalette } from "@/hooks/ui/usePalette";
import { getPitchAccent, type PitchAccent } from "@/services/learn/pitchAccent";

const LINE_WIDTH = 2.5;

function describeAccent({ morae, nucleus }: PitchAccent): string {
  if (nucleus === 0) return "낮게 시작해서 조사까지 높게 이어요";
  if (nucleus === 1) return "첫 박만 높고 바로 내려가요";
  if (nucleus === morae.length) return "끝까지 높다가 조사에서 내려가요";
  return `${nucleus}번째 박 다음에 내려가요`;
}

/** Draws the pitch over each mora of `word`, and over a particle, where a final fall is heard. */
export function PitchAccentChart({ word }: { word: Word }): ReactNode {
  const palette = usePalette();
  const accent = getPitchAccent(word);
  const morae = [...accent.morae, { kana: "が", isHigh: accent.nucleus === 0 }];
  return (
    <Surface style={styles.card}>
      <Inline
        accessible
        role="img"
        aria-label={word.reading}
        accessibilityLanguage="ja"
        gap={0}
        wrap
      >
        {morae.map(({ kana, isHigh }, index) => {
          const isParticle = index === accent.morae.length;
          const hasPitchChanged = morae[index - 1]?.isHigh === !isHigh;
          return (
            <View key={index}>
              <View
                style={[
                  styles.line,
                  isHigh ? styles.high : styles.low,
                  hasPitchChanged && styles.step,
                  { borderColor: palette[isParticle ? "muted" : "tint"] },
                ]}
              />
              <AppText japanese ink={isParticle ? "muted" : "text"} style={styles.kana}>
                {kana}
              </AppText>
            </View>
          );
        })}
      </Inline>
      <AppText variant="label" ink="muted" centered>
        {describeAccent(accent)}
      </AppText>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", paddingTop: GAP.xl },
  line: { height: 16, marginBottom: GAP.xs },
  high: { borderTopWidth: LINE_WIDTH },
  low: { borderBottomWidth: LINE_WIDTH },
  step: { borderLeftWidth: LINE_WIDTH },
  kana: { fontSize: 22, lineHeight: 30, paddingHorizontal: 2 },
});
