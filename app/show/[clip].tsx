import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { HangulLine } from "@/components/learn/HangulLine";
import { PlayButton } from "@/components/learn/PlayButton";
import { RubyText } from "@/components/learn/RubyText";
import { NotFoundScreen } from "@/components/navigation/NotFoundScreen";
import { AppText } from "@/components/ui/AppText";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Surface } from "@/components/ui/Surface";
import { UTTERANCES } from "@/content/learning/utterances";
import { clipNameOf } from "@/services/learn/clipName";

/** Below this window width, 40-point text breaks lines inside words. */
const NARROW_WINDOW_WIDTH = 360;

/** One sentence, large enough to be read across a counter. */
export default function ShowUtteranceScreen(): ReactNode {
  const { clip } = useLocalSearchParams();
  const [isFlipped, setIsFlipped] = useState(false);
  const fontSize = useWindowDimensions().width < NARROW_WINDOW_WIDTH ? 32 : 40;
  const utterance = UTTERANCES.find((candidate) => clipNameOf(candidate) === clip);
  if (!utterance) return <NotFoundScreen />;
  return (
    <Screen
      title="보여 주기"
      actions={
        <IconButton
          icon="swap"
          label={isFlipped ? "내 쪽으로 돌리기" : "상대 쪽으로 돌리기"}
          onPress={() => setIsFlipped(!isFlipped)}
        />
      }
      footer={
        <ButtonRow>
          <PlayButton utterance={utterance} wide />
          <PlayButton utterance={utterance} wide slow />
        </ButtonRow>
      }
    >
      <ScrollBody>
        <Surface style={[styles.sign, isFlipped && styles.flipped]}>
          <RubyText ja={utterance.ja} reading={utterance.reading} size={fontSize} bold />
        </Surface>
        <HangulLine spoken={utterance.spoken} variant="label" centered />
        <AppText variant="heading" centered>
          {utterance.ko}
        </AppText>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sign: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
  flipped: { transform: [{ rotate: "180deg" }] },
});
