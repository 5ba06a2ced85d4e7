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
import { GAP } from "@/constants/spacing";
import { UTTERANCES } from "@/content/learning/utterances";
import { clipNameOf } from "@/services/learn/clipName";
import { getFittingFontSize } from "@/services/learn/lineBreaks";
import { rubyOf } from "@/services/learn/ruby";

const MAX_FONT_SIZE = 40;
/** The page margin and the card's padding, on both sides. */
const HORIZONTAL_INSET = 4 * GAP.lg;

/** One sentence, large enough to be read across a counter. */
export default function ShowUtteranceScreen(): ReactNode {
  const { clip } = useLocalSearchParams();
  const [isFlipped, setIsFlipped] = useState(false);
  const lineWidth = useWindowDimensions().width - HORIZONTAL_INSET;
  const utterance = UTTERANCES.find((candidate) => clipNameOf(candidate) === clip);
  if (!utterance) return <NotFoundScreen />;

  const { ja, reading } = utterance;
  const fontSize = Math.min(MAX_FONT_SIZE, getFittingFontSize(rubyOf(ja, reading), lineWidth));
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
          <RubyText ja={ja} reading={reading} size={fontSize} allowFontScaling={false} bold />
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
