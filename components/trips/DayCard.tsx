import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { RefusalBadge } from "@/components/planner/RefusalBadge";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Inline } from "@/components/ui/Inline";
import { Surface } from "@/components/ui/Surface";
import { WeatherIcon } from "@/components/weather/WeatherIcon";
import { GAP } from "@/constants/spacing";
import { formatDayNumber } from "@/contract/trips";
import type { DayForecast } from "@/contract/weather";
import { prepareDay } from "@/hooks/planner/addStops";
import type { ScheduledDay } from "@/hooks/trips/useTripSchedule";
import { formatPlanSummary } from "@/services/planner/plans";
import { describeForecast, formatTemperature } from "@/services/weather/forecast";

export function DayCard({
  day,
  forecast,
}: {
  day: ScheduledDay;
  forecast?: DayForecast;
}): ReactNode {
  const router = useRouter();
  const route = day.plan.stops.map(({ name }) => name).join(" → ");

  function openDay(): void {
    if (prepareDay(day)) router.navigate(`/plan/${day.planId}`);
  }

  return (
    <Surface onPress={openDay}>
      <Inline>
        <Inline wrap gap={GAP.sm} style={styles.filling}>
          <AppText variant="heading">{formatDayNumber(day.dayIndex)}</AppText>
          <AppText variant="label" ink="muted">
            {formatPlanSummary(day.plan)}
          </AppText>
          <RefusalBadge planIds={[day.planId]} />
        </Inline>
        <Icon name="forward" size={22} ink="muted" />
      </Inline>
      <AppText variant="label" ink={route ? "text" : "tint"} numberOfLines={3}>
        {route || "갈 곳 담기"}
      </AppText>
      {forecast && (
        <Inline>
          <WeatherIcon sky={forecast} size={18} />
          <AppText variant="caption" ink="muted" style={styles.filling}>
            {describeForecast(
              forecast,
              `${formatTemperature(forecast.min_c)} / ${formatTemperature(forecast.max_c)}`,
            )}
          </AppText>
        </Inline>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  filling: { flex: 1 },
});
