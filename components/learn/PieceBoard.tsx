import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { AppText } from "@/components/ui/AppText";
import { Touchable } from "@/components/ui/Touchable";
import { GAP, RADIUS, TOUCH_TARGET } from "@/constants/spacing";
import { usePalette } from "@/hooks/ui/usePalette";
import type { Piece } from "@/services/learn/sentenceRound";

import { HangulLine } from "./HangulLine";
import { RubyText } from "./RubyText";

const ENTERING = FadeIn.duration(120);
const TILE_ROW_HEIGHT = 74;
/** In a shorter window, a second empty row would push the pieces out of view. */
const MIN_TWO_ROW_WINDOW_HEIGHT = 700;

interface PieceTileProps {
  piece: Piece;
  disabled: boolean;
  onPress(): void;
}

function PieceTile({ piece, ...props }: PieceTileProps): ReactNode {
  const { card, separator } = usePalette();
  return (
    <Touchable
      accessibilityLanguage="ja"
      style={[styles.tile, { backgroundColor: card, borderColor: separator }]}
      {...props}
    >
      <RubyText ja={piece.ja} reading={piece.reading} size={19} />
      <HangulLine spoken={piece.spoken} aria-hidden />
    </Touchable>
  );
}

interface PieceBoardProps {
  pieces: Piece[];
  selection: Piece[];
  /** Locks `selection` and hides the remaining pieces. */
  isAnswered: boolean;
  onChange(selection: Piece[]): void;
}

/** A tap moves a piece to the end of the sentence being built, or back out of it. */
export function PieceBoard({
  pieces,
  selection,
  isAnswered,
  onChange,
}: PieceBoardProps): ReactNode {
  const backgroundColor = usePalette().fill;
  const reservedRowCount = useWindowDimensions().height < MIN_TWO_ROW_WINDOW_HEIGHT ? 1 : 2;
  const minHeight = reservedRowCount * TILE_ROW_HEIGHT + GAP.sm;
  return (
    <>
      <View
        role="group"
        aria-label="내 문장"
        style={[styles.tiles, styles.sentence, { backgroundColor, minHeight }]}
      >
        {selection.length === 0 && (
          <AppText variant="label" ink="muted" style={styles.hint}>
            필요한 조각만 순서대로 눌러 주세요
          </AppText>
        )}
        {selection.map((piece) => (
          <Animated.View key={piece.ja} entering={ENTERING} style={styles.slot}>
            <PieceTile
              piece={piece}
              disabled={isAnswered}
              onPress={() => onChange(selection.filter((selected) => selected !== piece))}
            />
          </Animated.View>
        ))}
      </View>
      {!isAnswered && (
        <View role="group" aria-label="조각" style={[styles.tiles, styles.bank]}>
          {pieces.map((piece) => {
            const isSelected = selection.includes(piece);
            // A selected piece leaves an empty slot, so that the others stay where they are.
            return (
              <View key={piece.ja} style={[styles.slot, { backgroundColor }]}>
                <View
                  aria-hidden={isSelected}
                  style={[styles.slotContent, isSelected && styles.hidden]}
                >
                  <PieceTile
                    piece={piece}
                    disabled={isSelected}
                    onPress={() => onChange([...selection, piece])}
                  />
                </View>
              </View>
            );
          })}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", alignContent: "flex-start", gap: GAP.sm },
  sentence: { padding: GAP.sm, borderRadius: RADIUS.card },
  bank: { justifyContent: "center" },
  hint: { padding: GAP.sm },
  slot: { maxWidth: "100%", borderRadius: RADIUS.control },
  slotContent: { flexGrow: 1 },
  hidden: { opacity: 0 },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: GAP.md,
    paddingVertical: GAP.xs,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
