import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Inline } from "@/components/ui/Inline";
import { RowGroup } from "@/components/ui/RowGroup";
import { Touchable } from "@/components/ui/Touchable";
import { GAP } from "@/constants/spacing";
import type { Word } from "@/content/learning/types";

import { PlayButton } from "./PlayButton";
import { UtteranceText } from "./UtteranceText";

/** A row that plays `word` or opens its page. */
export function WordRow({ word, badges }: { word: Word; badges?: ReactNode }): ReactNode {
  return (
    <Inline gap={0} style={styles.row}>
      <Touchable
        accessibilityHint="단어를 자세히 봐요"
        onPress={() => router.push(`/word/${word.id}`)}
        style={styles.body}
      >
        <UtteranceText utterance={word} size={22} />
        {!!badges && <View style={styles.badges}>{badges}</View>}
      </Touchable>
      <PlayButton utterance={word} />
    </Inline>
  );
}

export function WordRows({ words }: { words: readonly Word[] }): ReactNode {
  return (
    <RowGroup>
      {words.map((word) => (
        <WordRow key={word.id} word={word} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: GAP.lg },
  body: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: GAP.md,
    padding: GAP.md,
    paddingLeft: GAP.lg,
  },
  badges: { alignItems: "flex-end", gap: GAP.xs },
});
