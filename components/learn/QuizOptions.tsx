import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import type { ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { GAP, RADIUS } from "@/constants/spacing";
import type { Word } from "@/content/learning/types";
import { usePalette } from "@/hooks/ui/usePalette";
import type { QuizQuestion } from "@/services/learn/round";

const CORRECT_MARK = { ink: "success", icon: "checkCircle", label: "정답" } as const;
const INCORRECT_MARK = { ink: "danger", icon: "closeCircle", label: "오답" } as const;

interface QuizOptionsProps {
  question: QuizQuestion;
  selection: Word | undefined;
  onSelect(option: Word): void;
}

export function QuizOptions({ question, selection, onSelect }: QuizOptionsProps): ReactNode {
  const palette = usePalette();
  const { word, options } = question;

  function handleSelect(option: Word): void {
    const isCorrect = option.id === word.id;
    onSelect(option);
    void notificationAsync(
      isCorrect ? NotificationFeedbackType.Success : NotificationFeedbackType.Error,
    );
    AccessibilityInfo.announceForAccessibility(
      isCorrect ? "정답이에요" : `틀렸어요. 정답: ${word.ko}`,
    );
  }

  function getMark(option: Word): typeof CORRECT_MARK | typeof INCORRECT_MARK | undefined {
    if (!selection) return undefined;
    if (option.id === word.id) return CORRECT_MARK;
    return option.id === selection.id ? INCORRECT_MARK : undefined;
  }

  return (
    <View role="group" aria-label="보기" style={styles.options}>
      {options.map((option) => {
        const mark = getMark(option);
        const colors = { backgroundColor: palette.card, borderColor: palette[mark?.ink ?? "card"] };
        return (
          <Touchable
            key={option.id}
            aria-label={mark ? `${option.ko}, ${mark.label}` : option.ko}
            disabled={!!selection}
            onPress={() => handleSelect(option)}
            style={[styles.option, colors]}
          >
            <AppText bold ink={mark?.ink} style={styles.meaning}>
              {option.ko}
            </AppText>
            {mark && <Icon name={mark.icon} ink={mark.ink} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: GAP.sm },
  option: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 54,
    paddingHorizontal: GAP.lg,
    paddingVertical: GAP.sm,
    borderWidth: 2,
    borderRadius: RADIUS.card,
  },
  meaning: { flex: 1 },
});
