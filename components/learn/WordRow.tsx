import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Inline } from "@/components/ui/Inline";
import { GAP } from "@/constants/spacing";
import type { Word } from "@/content/learning/types";

import { PlayButton } from "./PlayButton";
import { UtteranceText } from "./UtteranceText";

export function WordRow({ word, badges }: { word: Word; badges?: ReactNode }): ReactNode {
  return (
    <Inline gap={GAP.md} style={styles.row}>
      <UtteranceText utterance={word} size={22} />
      {!!badges && <View style={styles.badges}>{badges}</View>}
      <PlayButton utterance={word} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: GAP.lg, paddingVertical: GAP.md },
  badges: { alignItems: "flex-end", gap: GAP.xs },
});
