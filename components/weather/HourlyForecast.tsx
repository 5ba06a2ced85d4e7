import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Section } from "@/components/ui/Section";
import { Surface } from "@/components/ui/Surface";
import { GAP } from "@/constants/spacing";
import { inJapan } from "@/contract/japanTime";
import type { HourForecast } from "@/contract/weather";
import { describeForecast, formatTemperature } from "@/services/weather/forecast";

import { WeatherIcon } from "./WeatherIcon";

function HourColumn({ hour }: { hour: HourForecast }): ReactNode {
  const time = inJapan(hour.time).format("H시");
  const temperature = formatTemperature(hour.temp_c);
  return (
    <View
      accessible
      role="img"
      aria-label={describeForecast(hour, time, temperature)}
      style={styles.column}
    >
      <AppText variant="caption" ink="muted">
        {time}
      </AppText>
      <WeatherIcon sky={hour} size={28} />
      <AppText bold>{temperature}</AppText>
      {hour.rain_percent !== null && (
        <AppText variant="caption" ink={hour.rain_percent > 0 ? "tint" : "muted"}>
          {hour.rain_percent}%
        </AppText>
      )}
    </View>
  );
}

export function HourlyForecast({ hours }: { hours: HourForecast[] }): ReactNode {
  if (hours.length === 0) return null;
  return (
    <Section title="시간별 예보" note="%는 강수 확률">
      <Surface style={styles.card}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.columns}
        >
          {hours.map((hour) => (
            <HourColumn key={hour.time} hour={hour} />
          ))}
        </ScrollView>
      </Surface>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0 },
  columns: { paddingHorizontal: GAP.sm },
  column: { alignItems: "center", gap: 6, minWidth: 54, paddingHorizontal: GAP.xs },
});
