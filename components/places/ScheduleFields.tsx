import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { Labelled } from "@/components/ui/Field";
import { Footnote } from "@/components/ui/Footnote";
import { Inline } from "@/components/ui/Inline";
import { TimeField } from "@/components/ui/TimeField";
import { GAP } from "@/constants/spacing";
import { DAY_LABELS, formatPeriods } from "@/contract/hoursFormat";
import { MAX_PERIODS_PER_DAY } from "@/contract/openingHours";
import {
  insertBreak,
  type Schedule,
  SCHEDULE_DAYS,
  type ScheduleDay,
  type TimeRange,
  toPeriod,
} from "@/services/places/hoursDraft";

interface ScheduleFieldsProps {
  schedule: Schedule;
  onToggleDay(day: ScheduleDay): void;
  onChangeRanges(ranges: TimeRange[]): void;
  /** Omitted for the only schedule. */
  onRemove?(): void;
}

export function ScheduleFields({
  schedule: { days, ranges },
  onToggleDay,
  onChangeRanges,
  onRemove,
}: ScheduleFieldsProps): ReactNode {
  function changeRange(index: number, change: Partial<TimeRange>): void {
    onChangeRanges(
      ranges.map((range, rangeIndex) => (rangeIndex === index ? { ...range, ...change } : range)),
    );
  }

  function addBreak(): void {
    onChangeRanges([...ranges.slice(0, -1), ...ranges.slice(-1).flatMap(insertBreak)]);
  }

  function removeLastBreak(): void {
    const [before, after] = ranges.slice(-2);
    if (before && after)
      onChangeRanges([...ranges.slice(0, -2), { ...before, closes: after.closes }]);
  }

  return (
    <View style={styles.fields}>
      <Labelled label="여는 요일">
        <Inline wrap gap={GAP.xs}>
          {SCHEDULE_DAYS.map((day) => (
            <Chip
              key={day}
              label={DAY_LABELS[day]}
              selected={days.includes(day)}
              onPress={() => onToggleDay(day)}
            />
          ))}
        </Inline>
      </Labelled>
      {ranges.map((range, index) => (
        <View key={index} style={styles.range}>
          <View style={styles.time}>
            <TimeField
              label={index === 0 ? "여는 시간" : "다시 여는 시간"}
              hint=""
              value={range.opens}
              onChange={(opens) => changeRange(index, { opens })}
            />
          </View>
          <View style={styles.time}>
            <TimeField
              label={index === ranges.length - 1 ? "닫는 시간" : "쉬는 시간 시작"}
              hint=""
              value={range.closes}
              onChange={(closes) => changeRange(index, { closes })}
            />
          </View>
        </View>
      ))}
      <Footnote>{`일본 시간 ${formatPeriods(ranges.map(toPeriod))}`}</Footnote>
      <Inline wrap>
        {ranges.length < MAX_PERIODS_PER_DAY && (
          <Button small kind="soft" label="쉬는 시간 넣기" onPress={addBreak} />
        )}
        {ranges.length > 1 && (
          <Button small kind="soft" label="쉬는 시간 빼기" onPress={removeLastBreak} />
        )}
        {onRemove && <Button small kind="danger" label="이 시간 삭제" onPress={onRemove} />}
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: GAP.sm, marginBottom: GAP.sm },
  range: { flexDirection: "row", gap: GAP.sm },
  time: { flex: 1 },
});
