import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Inline } from "@/components/ui/Inline";
import { Surface } from "@/components/ui/Surface";
import { Touchable } from "@/components/ui/Touchable";
import { GAP, RADIUS } from "@/constants/spacing";
import type { Kana } from "@/content/learning/kana";
import { usePlayback } from "@/hooks/learn/usePlayback";
import { useRecords } from "@/hooks/sync/useRecords";
import { usePalette } from "@/hooks/ui/usePalette";
import { getKanaHangul } from "@/services/learn/kanaRound";
import { isKnown } from "@/services/learn/practice";

/** Five columns must fit a 320-point screen. */
const MAX_GLYPH_FONT_SCALE = 1.2;
const LIST_COLUMN_COUNT = 4;

const KanaCell = memo(function KanaCell({
  kana,
  known,
}: {
  kana: Kana;
  known: boolean;
}): ReactNode {
  const palette = usePalette();
  const { isPlaying, play } = usePlayback(kana.audio_file);
  const hangul = getKanaHangul(kana);
  return (
    <Touchable
      repeatable
      aria-label={`${kana.text}, ${hangul}${known ? ", 익혔어요" : ""}`}
      onPress={play}
      style={[
        styles.cell,
        known && { backgroundColor: palette.successSoft },
        isPlaying && { backgroundColor: palette.tintSoft },
      ]}
    >
      <AppText
        japanese
        ink={isPlaying ? "tint" : "text"}
        maxFontSizeMultiplier={MAX_GLYPH_FONT_SCALE}
        style={styles.glyph}
      >
        {kana.text}
      </AppText>
      <AppText variant="caption" ink="muted">
        {hangul}
      </AppText>
    </Touchable>
  );
});

/** A card of kana that play when tapped. A null in `rows` is an empty cell. */
export function KanaGrid({ rows }: { rows: (Kana | null)[][] }): ReactNode {
  const results = useRecords("practice_results");
  return (
    <Surface style={styles.grid}>
      {rows.map((row, rowIndex) => (
        <Inline key={rowIndex} gap={GAP.xs}>
          {row.map((kana, columnIndex) =>
            kana ? (
              <KanaCell key={columnIndex} kana={kana} known={isKnown(kana, results)} />
            ) : (
              <View key={columnIndex} style={styles.cell} />
            ),
          )}
        </Inline>
      ))}
    </Surface>
  );
}

export function KanaList({ kana }: { kana: Kana[] }): ReactNode {
  const rows = Array.from({ length: Math.ceil(kana.length / LIST_COLUMN_COUNT) }, (_, rowIndex) =>
    Array.from(
      { length: LIST_COLUMN_COUNT },
      (_, columnIndex) => kana[rowIndex * LIST_COLUMN_COUNT + columnIndex] ?? null,
    ),
  );
  return <KanaGrid rows={rows} />;
}

const styles = StyleSheet.create({
  grid: { gap: GAP.xs, padding: GAP.sm },
  cell: { flex: 1, alignItems: "center", paddingVertical: 6, borderRadius: RADIUS.control },
  glyph: { fontSize: 26, lineHeight: 34 },
});
