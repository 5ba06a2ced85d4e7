import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Inline } from "@/components/ui/Inline";
import { Surface } from "@/components/ui/Surface";
import { Touchable } from "@/components/ui/Touchable";
import { GAP, RADIUS, TOUCH_TARGET } from "@/constants/spacing";
import type { WasteStream } from "@/content/waste/streams";
import { WEEKDAY_NAMES } from "@/contract/japanTime";
import { usePalette } from "@/hooks/ui/usePalette";
import { toggleCollectionWeekday, useCollectionDayStore } from "@/stores/waste/collectionDays";

const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

export function WeekdayPicker({ stream }: { stream: WasteStream }): ReactNode {
  const palette = usePalette();
  const weekdays = useCollectionDayStore((state) => state.weekdaysByStream[stream.id]);
  return (
    <Surface>
      <Inline wrap spread>
        <AppText bold>{stream.name_ko}</AppText>
        <AppText variant="caption" ink="muted">
          <AppText variant="caption" ink="muted" japanese>
            {stream.name_ja}
          </AppText>
          {` · 보통 주 ${stream.daysAWeek}회`}
        </AppText>
      </Inline>
      <Inline gap={0} style={styles.week}>
        {WEEKDAYS_FROM_MONDAY.map((weekday) => {
          const isSelected = weekdays?.includes(weekday) ?? false;
          const backgroundColor = isSelected ? palette.solid : palette.fill;
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-checked={isSelected}
              aria-label={`${stream.name_ko} ${WEEKDAY_NAMES[weekday]}요일`}
              onPress={() => toggleCollectionWeekday(stream.id, weekday)}
              style={styles.target}
            >
              <View style={[styles.circle, { backgroundColor }]}>
                <AppText
                  variant="label"
                  ink={isSelected ? "onSolid" : "text"}
                  bold={isSelected}
                  maxFontSizeMultiplier={1.4}
                >
                  {WEEKDAY_NAMES[weekday]}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </Inline>
    </Surface>
  );
}

const styles = StyleSheet.create({
  week: { marginHorizontal: -GAP.sm },
  target: { flex: 1, alignItems: "center", justifyContent: "center", minHeight: TOUCH_TARGET },
  circle: {
    alignItems: "center",
    justifyContent: "center",
    width: 36,
    height: 36,
    borderRadius: RADIUS.capsule,
  },
});
