import type { ReactNode } from "react";

import { Footnote } from "@/components/ui/Footnote";
import { WeatherCredit } from "@/components/weather/WeatherCredit";
import { useFeed } from "@/hooks/api/useFeed";
import type { ScheduledDay } from "@/hooks/trips/useTripSchedule";
import { useToday } from "@/hooks/ui/useToday";
import { formatTime } from "@/services/ui/format";
import { getUpcomingForecast } from "@/services/weather/forecast";

import { DayCard } from "./DayCard";

/** The days of a trip, each with Osaka's forecast once there is one. */
export function DayCards({ days }: { days: ScheduledDay[] }): ReactNode {
  const today = useToday();
  const weather = useFeed("weather").value;
  const upcomingDays = weather ? getUpcomingForecast(weather).days : [];
  const forecasts = days.map(({ header }) => upcomingDays.find(({ date }) => date === header.date));
  const hasForecast = !!weather && forecasts.some(Boolean);
  return (
    <>
      {days.map((day, index) => (
        <DayCard key={day.planId} day={day} forecast={forecasts[index]} />
      ))}
      {hasForecast && (
        <>
          <Footnote>{`${formatTime(weather.fetched_at)}에 받은 오사카시 예보예요.`}</Footnote>
          <WeatherCredit />
        </>
      )}
      {weather && !hasForecast && days.some(({ header }) => header.date > today) && (
        <Footnote>날씨는 일주일 전부터 보여 드려요.</Footnote>
      )}
    </>
  );
}
