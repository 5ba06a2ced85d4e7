import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Inline } from "@/components/ui/Inline";
import { HUES } from "@/constants/palette";
import { GAP, RADIUS } from "@/constants/spacing";
import { type JapanDate, startOfDate, WEEKDAY_NAMES } from "@/contract/japanTime";
import type { Progress } from "@/contract/studyProgress";
import { usePalette } from "@/hooks/ui/usePalette";
import { listWeekDates } from "@/services/learn/stats";

interface WeekStripProps {
  days: Progress["days"];
  today: JapanDate;
}

export function WeekStrip({ days, today }: WeekStripProps): ReactNode {
  const { fill } = usePalette();
  return (
    <Inline spread>
      {listWeekDates(today).map((date) => {
        const weekday = WEEKDAY_NAMES[startOfDate(date).day()];
        const hasStudied = date in days;
        const isToday = date === today;
        return (
          <View
            key={date}
            accessible
            role="img"
            aria-label={`${weekday}요일, ${hasStudied ? "학습했어요" : "기록이 없어요"}`}
            style={styles.day}
          >
            <View style={[styles.marker, { backgroundColor: hasStudied ? HUES.orange : fill }]}>
              {hasStudied && <Icon name="check" size={18} ink="card" />}
            </View>
            <AppText variant="caption" ink={isToday ? "text" : "muted"} bold={isToday}>
              {weekday}
            </AppText>
          </View>
        );
      })}
    </Inline>
  );
}

const styles = StyleSheet.create({
  day: { alignItems: "center", gap: GAP.xs },
  marker: {
    alignItems: "center",
    justifyContent: "center",
    width: 28,
    height: 28,
    borderRadius: RADIUS.capsule,
  },
});
