import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { GAP, RADIUS } from "@/constants/spacing";
import { usePalette } from "@/hooks/ui/usePalette";

const CORRECT_MARK = { ink: "success", icon: "checkCircle", label: "정답" } as const;
const INCORRECT_MARK = { ink: "danger", icon: "closeCircle", label: "오답" } as const;

interface QuizOptionsProps<Option> {
  options: Option[];
  answer: Option;
  selection: Option | undefined;
  getLabel(option: Option): string;
  /** Draws the labels as large Japanese glyphs. */
  kana?: boolean;
  onSelect(option: Option): void;
}

export function QuizOptions<Option>({
  options,
  answer,
  selection,
  getLabel,
  kana,
  onSelect,
}: QuizOptionsProps<Option>): ReactNode {
  const palette = usePalette();

  function getMark(option: Option): typeof CORRECT_MARK | typeof INCORRECT_MARK | undefined {
    if (!selection) return undefined;
    if (option === answer) return CORRECT_MARK;
    return option === selection ? INCORRECT_MARK : undefined;
  }

  return (
    <View role="group" aria-label="보기" style={styles.options}>
      {options.map((option) => {
        const label = getLabel(option);
        const mark = getMark(option);
        const colors = { backgroundColor: palette.card, borderColor: palette[mark?.ink ?? "card"] };
        return (
          <Touchable
            key={label}
            aria-label={mark ? `${label}, ${mark.label}` : label}
            disabled={!!selection}
            onPress={() => onSelect(option)}
            style={[styles.option, colors]}
          >
            <AppText
              bold={!kana}
              japanese={kana}
              ink={mark?.ink}
              style={[styles.label, kana && styles.kana]}
            >
              {label}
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
  label: { flex: 1 },
  kana: { fontSize: 28, lineHeight: 34 },
});
