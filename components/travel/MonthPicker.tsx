import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Surface } from "@/components/ui/Surface";
import { Touchable } from "@/components/ui/Touchable";
import { GAP, RADIUS, TOUCH_TARGET } from "@/constants/spacing";
import { usePalette } from "@/hooks/ui/usePalette";
import { useToday } from "@/hooks/ui/useToday";
import { getMonth, MONTHS } from "@/services/travel/festivalCalendar";

interface MonthPickerProps {
  value: number;
  onChange(month: number): void;
}

export function MonthPicker({ value, onChange }: MonthPickerProps): ReactNode {
  const palette = usePalette();
  const currentMonth = getMonth(useToday());
  return (
    <Surface role="radiogroup" aria-label="달 선택" style={styles.grid}>
      {MONTHS.map((month) => {
        const selected = month === value;
        const unselectedInk = month === currentMonth ? "tint" : "text";
        return (
          <Touchable
            key={month}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(month)}
            style={[styles.cell, selected && { backgroundColor: palette.solid }]}
          >
            <AppText
              variant="label"
              ink={selected ? "onSolid" : unselectedInk}
              bold={selected || month === currentMonth}
              maxFontSizeMultiplier={1.3}
            >
              {month}월
            </AppText>
          </Touchable>
        );
      })}
    </Surface>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 0, padding: GAP.sm },
  cell: {
    // Six columns.
    flexBasis: "16%",
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: TOUCH_TARGET,
    borderRadius: RADIUS.card - GAP.sm,
  },
});
