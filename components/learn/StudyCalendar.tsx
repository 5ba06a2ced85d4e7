import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { Inline } from "@/components/ui/Inline";
import { Surface } from "@/components/ui/Surface";
import { GAP, RADIUS } from "@/constants/spacing";
import { type JapanDate, japanDate, startOfDate, WEEKDAY_NAMES } from "@/contract/japanTime";
import type { Progress } from "@/contract/studyProgress";
import { usePalette } from "@/hooks/ui/usePalette";
import { useToday } from "@/hooks/ui/useToday";
import { listMonthWeeks, listWeekDates } from "@/services/learn/stats";
import { formatDate } from "@/services/ui/format";

/** Seven columns must fit a 320-point screen. */
const MAX_DAY_FONT_SCALE = 1.3;

/** One month of study days, back to the month of the first one. */
export function StudyCalendar({ days }: { days: Progress["days"] }): ReactNode {
  const palette = usePalette();
  const today = useToday();
  const [monthOffset, setMonthOffset] = useState(0);
  const month = startOfDate(today).startOf("month").add(monthOffset, "months");
  const monthStart = japanDate(month.valueOf());
  const weeks = listMonthWeeks(monthStart);
  const studyDayCount = weeks.flat().filter((date) => date && days[date]).length;

  function renderDay(date: JapanDate): ReactNode {
    const day = days[date];
    return (
      <View
        accessible
        role="img"
        aria-label={`${formatDate(date)}, ${day ? `${day.questions}문제` : "기록이 없어요"}`}
        style={[
          styles.day,
          day && { backgroundColor: palette.warningSoft },
          date === today && { borderColor: palette.warning },
        ]}
      >
        <AppText
          variant="label"
          ink={day ? "warning" : "muted"}
          bold={!!day}
          maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
        >
          {startOfDate(date).date()}
        </AppText>
      </View>
    );
  }

  return (
    <Surface style={styles.calendar}>
      <Inline spread>
        <IconButton
          repeatable
          icon="left"
          label="이전 달"
          disabled={Object.keys(days).every((date) => date >= monthStart)}
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <View style={styles.cell}>
          <AppText bold>{month.format("YYYY년 M월")}</AppText>
          <AppText variant="caption" ink="muted">
            {studyDayCount > 0 ? `${studyDayCount}일 공부했어요` : "기록이 없어요"}
          </AppText>
        </View>
        <IconButton
          repeatable
          icon="forward"
          label="다음 달"
          disabled={monthOffset === 0}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </Inline>
      <Inline gap={0} aria-hidden style={styles.weekdays}>
        {listWeekDates(today).map((date) => (
          <AppText key={date} variant="caption" ink="muted" centered style={styles.cell}>
            {WEEKDAY_NAMES[startOfDate(date).day()]}
          </AppText>
        ))}
      </Inline>
      {weeks.map((dates, weekIndex) => (
        <Inline key={weekIndex} gap={0}>
          {dates.map((date, dayIndex) => (
            <View key={dayIndex} style={styles.cell}>
              {date && renderDay(date)}
            </View>
          ))}
        </Inline>
      ))}
    </Surface>
  );
}

const styles = StyleSheet.create({
  calendar: { gap: GAP.xs },
  weekdays: { marginTop: GAP.sm },
  cell: { flex: 1, alignItems: "center" },
  day: {
    alignItems: "center",
    justifyContent: "center",
    width: 34,
    height: 34,
    borderWidth: 2,
    borderColor: "transparent",
    borderRadius: RADIUS.capsule,
  },
});
