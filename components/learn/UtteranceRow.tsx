import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Inline } from "@/components/ui/Inline";
import { Touchable } from "@/components/ui/Touchable";
import { GAP, TOUCH_TARGET } from "@/constants/spacing";
import { isSentence, type Utterance } from "@/content/learning/types";
import { clipNameOf } from "@/services/learn/clipName";

import { PlayButton } from "./PlayButton";
import { StarButton } from "./StarButton";
import { UtteranceText } from "./UtteranceText";

interface UtteranceRowProps {
  utterance: Utterance;
  /** Stands above the Japanese. */
  header?: ReactNode;
  /** Small print under the meaning. */
  note?: string;
}

/** Something to say, as a row of a RowGroup or GroupedList: read it, hear it, or show it. */
export function UtteranceRow({ utterance, header, note }: UtteranceRowProps): ReactNode {
  const router = useRouter();
  return (
    <View style={styles.row}>
      {header}
      <UtteranceText utterance={utterance} />
      {!!note && (
        <AppText variant="label" ink="muted">
          {note}
        </AppText>
      )}
      <Inline gap={GAP.sm} wrap>
        <PlayButton utterance={utterance} />
        <PlayButton utterance={utterance} slow />
        {isSentence(utterance) && <StarButton sentence={utterance} />}
        <Touchable
          aria-label={`크게 보여 주기: ${utterance.ko}`}
          onPress={() => router.navigate(`/show/${clipNameOf(utterance)}`)}
          style={styles.show}
        >
          <Icon name="expand" size={18} />
          <AppText variant="label" ink="tint">
            보여 주기
          </AppText>
        </Touchable>
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: GAP.sm, paddingHorizontal: GAP.lg, paddingVertical: 14 },
  show: {
    flexDirection: "row",
    alignItems: "center",
    gap: GAP.xs,
    minHeight: TOUCH_TARGET,
    marginLeft: "auto",
  },
});
