import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";

import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { type Action, Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Icon } from "@/components/ui/Icon";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Surface } from "@/components/ui/Surface";
import { GAP } from "@/constants/spacing";
import { useGoBack } from "@/hooks/navigation/useGoBack";
import { useToday } from "@/hooks/ui/useToday";
import { getCurrentStreak } from "@/services/learn/stats";
import { formatNumber } from "@/services/ui/format";
import { useStudyStore } from "@/stores/learn/study";

interface ResultScreenProps extends PropsWithChildren {
  questionCount: number;
  correctCount: number;
  message: string;
  /** Starts the next round. Without it, the only action is to finish. */
  nextAction?: Action;
}

/** The result of a word, sentence or kana round. */
export function ResultScreen({
  questionCount,
  correctCount,
  message,
  nextAction,
  children,
}: ResultScreenProps): ReactNode {
  const goBack = useGoBack();
  const days = useStudyStore((state) => state.progress.days);
  const streak = getCurrentStreak(days, useToday());
  return (
    <Screen
      title="퀴즈 결과"
      footer={
        <ButtonRow>
          <Button kind={nextAction ? "soft" : "filled"} label="끝내기" onPress={goBack} />
          {nextAction && <Button {...nextAction} />}
        </ButtonRow>
      }
    >
      <ScrollBody>
        <Surface style={styles.score}>
          <Animated.View entering={ZoomIn}>
            <Icon
              name={correctCount === questionCount ? "trophy" : "flame"}
              size={48}
              hue="orange"
            />
          </Animated.View>
          <AppText variant="figure" centered>
            {questionCount}문제 중 {correctCount}개 정답
          </AppText>
          <AppText variant="label" ink="muted" centered>
            {message}
          </AppText>
          <Badge tone="warning" label={`${formatNumber(streak)}일 연속 학습`} />
        </Surface>
        {children}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  score: { alignItems: "center", paddingVertical: GAP.xl },
});
