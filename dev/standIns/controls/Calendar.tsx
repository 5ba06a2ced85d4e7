import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { Inline } from "@/components/ui/Inline";
import { Surface } from "@/components/ui/Surface";
import { Touchable } from "@/components/ui/Touchable";
import { GAP, RADIUS, TOUCH_TARGET } from "@/constants/spacing";
import {
  addDays,
  japanDate,
  type JapanDate,
  startOfDate,
  WEEKDAY_NAMES,
} from "@/contract/japanTime";
import { usePalette } from "@/hooks/ui/usePalette";
import { useToday } from "@/hooks/ui/useToday";
import { formatDay } from "@/services/ui/format";

/** Every month gets six, so that the arrows stay under the thumb. */
const WEEKS = [0, 1, 2, 3, 4, 5];

interface CalendarProps {
  value: JapanDate;
  earliest?: JapanDate;
  latest?: JapanDate;
  onChange(date: JapanDate): void;
}

export function Calendar({ value, earliest = "", latest, onChange }: CalendarProps): ReactNode {
  const palette = usePalette();
  const today = useToday();
  const [month, setMonth] = useState(() => startOfDate(value).startOf("month"));
  const firstSunday = addDays(japanDate(month.valueOf()), -month.day());
  const turn = (months: number): void => setMonth(month.clone().add(months, "months"));

  function renderDay(date: JapanDate): ReactNode {
    if (!date.startsWith(month.format("YYYY-MM"))) return <View key={date} style={styles.cell} />;
    const selected = date === value;
    const disabled = date < earliest || (!!latest && date > latest);
    return (
      <Touchable
        key={date}
        role="radio"
        aria-label={formatDay(date)}
        aria-checked={selected}
        disabled={disabled}
        onPress={() => onChange(date)}
        style={[
          styles.cell,
          selected && { backgroundColor: palette.solid },
          disabled && styles.past,
        ]}
      >
        <AppText
          ink={selected ? "onSolid" : date === today ? "tint" : "text"}
          bold={selected || date === today}
          maxFontSizeMultiplier={1.4}
        >
          {Number(date.slice(-2))}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Surface style={styles.calendar}>
      <Inline spread>
        <IconButton repeatable icon="left" label="이전 달" onPress={() => turn(-1)} />
        <AppText bold>{month.format("YYYY년 M월")}</AppText>
        <IconButton repeatable icon="forward" label="다음 달" onPress={() => turn(1)} />
      </Inline>
      <Inline gap={0} aria-hidden style={styles.weekdays}>
        {WEEKDAY_NAMES.map((name) => (
          <AppText key={name} variant="caption" ink="muted" centered style={styles.weekday}>
            {name}
          </AppText>
        ))}
      </Inline>
      {WEEKS.map((week) => (
        <Inline key={week} gap={0}>
          {WEEKDAY_NAMES.map((_, day) => renderDay(addDays(firstSunday, week * 7 + day)))}
        </Inline>
      ))}
    </Surface>
  );
}

const styles = StyleSheet.create({
  calendar: { gap: 0, padding: GAP.sm },
  weekdays: { paddingVertical: GAP.xs },
  weekday: { flex: 1 },
  cell: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    height: TOUCH_TARGET,
    borderRadius: RADIUS.control,
  },
  past: { opacity: 0.3 },
});
