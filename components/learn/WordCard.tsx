import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Inline } from "@/components/ui/Inline";
import { Surface } from "@/components/ui/Surface";
import { GAP } from "@/constants/spacing";
import type { Word } from "@/content/learning/types";
import { getEpochDay } from "@/contract/epochDay";
import { useToday } from "@/hooks/ui/useToday";
import { formatReviewDay } from "@/services/learn/review";
import { getWordSchedule } from "@/services/learn/schedule";
import { getWordLevel } from "@/services/learn/wordLevel";
import { useStudyStore } from "@/stores/learn/study";

import { HangulLine } from "./HangulLine";
import { PlayButton } from "./PlayButton";
import { RubyText } from "./RubyText";
import { WordLevelBadge } from "./WordLevelBadge";

/** The header of a word's page: its text, audio, level and next review. */
export function WordCard({ word }: { word: Word }): ReactNode {
  const stats = useStudyStore((state) => state.progress.words[word.id]);
  const today = getEpochDay(useToday());
  return (
    <Surface>
      <Inline spread wrap>
        <WordLevelBadge level={getWordLevel(stats)} />
        {stats && (
          <AppText variant="caption" ink="muted">
            {`${formatReviewDay(getWordSchedule(stats).dueDay - today)} 복습해요`}
          </AppText>
        )}
      </Inline>
      <RubyText ja={word.ja} reading={word.reading} size={46} bold centered />
      <HangulLine spoken={word.spoken} variant="label" centered />
      <AppText variant="title" centered>
        {word.ko}
      </AppText>
      <ButtonRow style={styles.buttons}>
        <PlayButton utterance={word} wide />
        <PlayButton utterance={word} wide slow />
      </ButtonRow>
    </Surface>
  );
}

const styles = StyleSheet.create({
  buttons: { marginTop: GAP.sm },
});
