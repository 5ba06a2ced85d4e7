import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { PlayButton } from "@/components/learn/PlayButton";
import { UtteranceText } from "@/components/learn/UtteranceText";
import { Inline } from "@/components/ui/Inline";
import { Touchable } from "@/components/ui/Touchable";
import type { ScreenPath } from "@/constants/searchScreens";
import { GAP } from "@/constants/spacing";
import type { Utterance } from "@/content/learning/types";

interface UtteranceResultRowProps {
  utterance: Utterance;
  href: ScreenPath;
}

/** A word or sentence that plays, or opens `href` on a tap. */
export function UtteranceResultRow({ utterance, href }: UtteranceResultRowProps): ReactNode {
  return (
    <Inline gap={0} style={styles.row}>
      <Touchable onPress={() => router.navigate(href)} style={styles.body}>
        <UtteranceText utterance={utterance} />
      </Touchable>
      <PlayButton utterance={utterance} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: GAP.lg },
  body: { flex: 1, padding: GAP.md, paddingLeft: GAP.lg },
});
