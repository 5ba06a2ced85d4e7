import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Inline } from "@/components/ui/Inline";
import { Touchable } from "@/components/ui/Touchable";
import { GAP } from "@/constants/spacing";
import type { Utterance } from "@/content/learning/types";

import { PlayButton } from "./PlayButton";
import { UtteranceText } from "./UtteranceText";

interface UtteranceLinkRowProps {
  utterance: Utterance;
  href: Href;
  size?: number;
  /** Beside the text, or below it when both don't fit. */
  badges?: ReactNode;
}

/** A word or sentence that plays, or opens `href` on a tap. */
export function UtteranceLinkRow({
  utterance,
  href,
  size,
  badges,
}: UtteranceLinkRowProps): ReactNode {
  return (
    <Inline gap={0} style={styles.row}>
      <Touchable
        accessibilityHint="자세히 봐요"
        onPress={() => router.push(href)}
        style={styles.body}
      >
        <UtteranceText utterance={utterance} size={size} />
        {!!badges && <View style={styles.badges}>{badges}</View>}
      </Touchable>
      <PlayButton utterance={utterance} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: GAP.lg },
  body: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: GAP.md,
    rowGap: GAP.xs,
    padding: GAP.md,
    paddingLeft: GAP.lg,
  },
  // Without `flexShrink` the text is the only flexible child: Yoga gives it basis 0 and never wraps.
  badges: { flexShrink: 1, alignItems: "flex-start", gap: GAP.xs },
});
