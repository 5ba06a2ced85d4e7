import type { ReactNode } from "react";

import { FeedBody } from "@/components/home/FeedBody";
import { Screen } from "@/components/ui/Screen";
import { PendingState } from "@/components/ui/States";
import { CurrentWeather } from "@/components/weather/CurrentWeather";
import { DailyForecast } from "@/components/weather/DailyForecast";
import { HourlyForecast } from "@/components/weather/HourlyForecast";
import { WeatherCredit } from "@/components/weather/WeatherCredit";
import { useFeed } from "@/hooks/api/useFeed";
import { getUpcomingForecast } from "@/services/weather/forecast";

function WeatherDetail(): ReactNode {
  const { value: weather, query } = useFeed("weather");
  if (!weather) return <PendingState query={query} />;
  const { hours, days } = getUpcomingForecast(weather);
  return (
    <FeedBody query={query}>
      <CurrentWeather weather={weather} />
      <HourlyForecast hours={hours} />
      <DailyForecast days={days} />
      <WeatherCredit />
    </FeedBody>
  );
}

export default function WeatherScreen(): ReactNode {
  return (
    <Screen title="오사카 날씨">
      <WeatherDetail />
    </Screen>
  );
}
