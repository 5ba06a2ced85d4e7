import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { Surface } from "@/components/ui/Surface";
import type { Kana } from "@/content/learning/kana";
import { usePlayback } from "@/hooks/learn/usePlayback";
import type { PracticeRound } from "@/hooks/learn/usePracticeRound";
import { getKanaHangul, type KanaQuestion } from "@/services/learn/kanaRound";

import { AnswerFeedback } from "./AnswerFeedback";
import { QuestionScreen } from "./QuestionScreen";
import { QuizOptions } from "./QuizOptions";

interface KanaQuestionScreenProps {
  round: PracticeRound<KanaQuestion>;
  question: KanaQuestion;
}

function formatKana(kana: Kana): string {
  return `${kana.text} (${getKanaHangul(kana)})`;
}

export function KanaQuestionScreen({
  round,
  question: { item: kana, prompt, options },
}: KanaQuestionScreenProps): ReactNode {
  const [selection, setSelection] = useState<Kana>();
  const { play } = usePlayback(kana.audio_file);
  const showsGlyph = prompt === "glyph";
  const isCorrect = selection === kana;

  function selectOption(option: Kana): void {
    setSelection(option);
    round.submitAnswer(option === kana);
  }

  return (
    <QuestionScreen
      round={round}
      feedback={
        selection && (
          <AnswerFeedback
            isCorrect={isCorrect}
            answer={formatKana(kana)}
            note={isCorrect ? undefined : `고른 답: ${formatKana(selection)}`}
          />
        )
      }
    >
      <Surface style={styles.card}>
        <AppText japanese={showsGlyph} maxFontSizeMultiplier={1} style={styles.prompt}>
          {showsGlyph ? kana.text : getKanaHangul(kana)}
        </AppText>
        {!selection && (
          <AppText variant="label" ink="muted">
            {showsGlyph ? "어떻게 읽을까요?" : "어느 글자일까요?"}
          </AppText>
        )}
        {(!showsGlyph || selection) && (
          <IconButton icon="speaker" label="듣기" ground="tintSoft" onPress={play} />
        )}
      </Surface>
      <QuizOptions
        options={options}
        answer={kana}
        selection={selection}
        getLabel={showsGlyph ? getKanaHangul : ({ text }) => text}
        kana={!showsGlyph}
        onSelect={selectOption}
      />
    </QuestionScreen>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 204, alignItems: "center", justifyContent: "center" },
  prompt: { fontSize: 72, lineHeight: 88 },
});
