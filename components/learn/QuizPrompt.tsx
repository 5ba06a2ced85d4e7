import { memo, type ReactNode, useCallback, useState } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Inline } from "@/components/ui/Inline";
import { Surface } from "@/components/ui/Surface";
import { GAP } from "@/constants/spacing";
import type { Word } from "@/content/learning/types";
import type { QuizMode } from "@/contract/study";

import { HangulLine } from "./HangulLine";
import { PlayButton } from "./PlayButton";
import { RubyText } from "./RubyText";

interface QuizPromptProps {
  word: Word;
  mode: QuizMode;
  isAnswered: boolean;
}

/** Presents `word` as text or audio. Readings stay hidden until `isAnswered`. */
export const QuizPrompt = memo(function QuizPrompt({
  word,
  mode,
  isAnswered,
}: QuizPromptProps): ReactNode {
  const [hasClipFailed, setHasClipFailed] = useState(false);
  const isListening = mode === "listening";
  const handleFailure = useCallback(() => setHasClipFailed(true), []);
  return (
    <Surface style={styles.card}>
      {isListening && !isAnswered && !hasClipFailed ? (
        <Icon name="headphones" size={64} hue="purple" />
      ) : (
        <RubyText
          ja={word.ja}
          reading={word.reading}
          size={46}
          bold
          centered
          concealed={!isAnswered}
        />
      )}
      {isAnswered ? (
        <HangulLine spoken={word.spoken} variant="label" centered />
      ) : (
        <AppText variant="label" ink="muted" centered>
          무슨 뜻일까요?
        </AppText>
      )}
      <Inline gap={GAP.md}>
        <PlayButton
          utterance={word}
          label={isListening ? "다시 듣기" : "듣기"}
          autoPlay={isListening}
          onFailure={handleFailure}
        />
        <PlayButton utterance={word} label="천천히 듣기" slow onFailure={handleFailure} />
      </Inline>
    </Surface>
  );
});

const styles = StyleSheet.create({
  // `minHeight` fits the answered state, so the options don't shift on answer.
  card: { minHeight: 192, alignItems: "center", justifyContent: "center" },
});
