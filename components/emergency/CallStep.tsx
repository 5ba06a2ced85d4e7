import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { PlayButton } from "@/components/learn/PlayButton";
import { AppText } from "@/components/ui/AppText";
import { Inline } from "@/components/ui/Inline";
import { Surface } from "@/components/ui/Surface";
import { GAP } from "@/constants/spacing";
import type { HelpCard } from "@/content/learning/types";
import { hangulOf } from "@/services/learn/hangul";

/** One line of the 119 script. It is read aloud, so its Hangul ignores the reading settings. */
export function CallStep({ card }: { card: HelpCard }): ReactNode {
  return (
    <Surface>
      <AppText variant="caption" ink="tint" bold>
        {card.cue}
      </AppText>
      <Inline gap={GAP.sm}>
        <View style={styles.texts}>
          <AppText variant="title">{hangulOf(card.spoken)}</AppText>
          <AppText japanese>{card.ja}</AppText>
          <AppText variant="label" ink="muted">
            {card.ko}
          </AppText>
        </View>
        <PlayButton utterance={card} />
      </Inline>
    </Surface>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: GAP.xs },
});
