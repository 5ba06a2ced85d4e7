import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Surface } from "@/components/ui/Surface";
import type { Weather } from "@/contract/weather";
import { useCurrentMinute } from "@/hooks/ui/useCurrentMinute";
import { formatTemperature, isWeatherStale } from "@/services/weather/forecast";
import { formatTime, joinDetails } from "@/services/ui/format";

import { WeatherIcon } from "./WeatherIcon";

export function CurrentWeather({ weather }: { weather: Weather }): ReactNode {
  const { temp_c, condition, feels_like_c, humidity_percent, fetched_at } = weather;
  const isStale = isWeatherStale(weather, useCurrentMinute());
  return (
    <Surface style={styles.card}>
      <View style={styles.texts}>
        <AppText variant="caption" ink="muted">
          {formatTime(fetched_at)} 기준
        </AppText>
        {isStale && (
          <AppText variant="label" ink="warning" bold>
            지난 날씨라 지금과 다를 수 있어요
          </AppText>
        )}
        <AppText
          bold
          ink={isStale ? "muted" : "text"}
          maxFontSizeMultiplier={1.3}
          style={styles.temperature}
        >
          {formatTemperature(temp_c)}
        </AppText>
        <AppText variant="heading">{condition}</AppText>
        <AppText variant="label" ink="muted">
          {joinDetails(
            feels_like_c !== null && `체감 ${formatTemperature(feels_like_c)}`,
            humidity_percent !== null && `습도 ${humidity_percent}%`,
          )}
        </AppText>
      </View>
      <WeatherIcon sky={weather} size={88} isStale={isStale} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  texts: { flex: 1, gap: 2 },
  temperature: { fontSize: 56, lineHeight: 66 },
});
