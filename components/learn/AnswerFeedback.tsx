import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { softInk } from "@/constants/palette";
import { GAP, RADIUS } from "@/constants/spacing";
import { usePalette } from "@/hooks/ui/usePalette";

const ENTERING = FadeIn.duration(150);

interface AnswerFeedbackProps {
  isCorrect: boolean;
  /** The correct answer, which is named after a miss. Omit one that is too long for the footer. */
  answer?: string;
  note?: string;
}

/** Shows the result of an answer, and reports it by haptics and to screen readers. */
export function AnswerFeedback({ isCorrect, answer, note }: AnswerFeedbackProps): ReactNode {
  const tone = isCorrect ? "success" : "danger";
  const backgroundColor = usePalette()[softInk(tone)];
  const result = isCorrect ? "정답이에요" : "틀렸어요";
  const correction = !isCorrect && answer ? `정답: ${answer}` : undefined;

  useEffect(() => {
    void notificationAsync(
      isCorrect ? NotificationFeedbackType.Success : NotificationFeedbackType.Error,
    );
    AccessibilityInfo.announceForAccessibility(correction ? `${result}. ${correction}` : result);
  }, [isCorrect, result, correction]);

  return (
    <Animated.View entering={ENTERING} style={[styles.card, { backgroundColor }]}>
      <Icon name={isCorrect ? "checkCircle" : "closeCircle"} ink={tone} size={28} />
      <View style={styles.texts}>
        <AppText bold ink={tone}>
          {correction ?? result}
        </AppText>
        {!!note && <AppText variant="caption">{note}</AppText>}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: GAP.md,
    paddingHorizontal: GAP.lg,
    paddingVertical: GAP.md,
    borderRadius: RADIUS.card,
  },
  texts: { flex: 1, gap: 2 },
});
