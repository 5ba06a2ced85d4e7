import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Inline } from "@/components/ui/Inline";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { GAP } from "@/constants/spacing";
import type { DayForecast } from "@/contract/weather";
import { useToday } from "@/hooks/ui/useToday";
import { describeForecast, formatTemperature } from "@/services/weather/forecast";
import { formatDay } from "@/services/ui/format";

import { WeatherIcon } from "./WeatherIcon";

function DayRow({ day, title }: { day: DayForecast; title: string }): ReactNode {
  const min = formatTemperature(day.min_c);
  const max = formatTemperature(day.max_c);
  const label = describeForecast(day, title, `최저 ${min}`, `최고 ${max}`);
  return (
    <Inline accessible role="img" aria-label={label} gap={GAP.xs} style={styles.row}>
      <AppText style={styles.title}>{title}</AppText>
      {!!day.rain_percent && (
        <AppText variant="caption" ink="tint">
          {day.rain_percent}%
        </AppText>
      )}
      <WeatherIcon sky={day} size={26} />
      <AppText ink="muted" maxFontSizeMultiplier={1.3} style={styles.temperature}>
        {min}
      </AppText>
      <AppText bold maxFontSizeMultiplier={1.3} style={styles.temperature}>
        {max}
      </AppText>
    </Inline>
  );
}

export function DailyForecast({ days }: { days: DayForecast[] }): ReactNode {
  const today = useToday();
  if (days.length === 0) return null;
  return (
    <Section title="주간 예보" note="최저 · 최고">
      <RowGroup>
        {days.map((day) => (
          <DayRow
            key={day.date}
            day={day}
            title={day.date === today ? "오늘" : formatDay(day.date)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: GAP.lg, paddingVertical: GAP.md },
  title: { flex: 1 },
  temperature: { minWidth: 38, textAlign: "right" },
});
