import { HOUR_MS, japanDate } from "@/contract/japanTime";
import type { DayForecast, HourForecast, Weather, WeatherValue } from "@/contract/weather";

import { joinDetails } from "@/services/ui/format";

type Forecast = Pick<WeatherValue, "hours" | "days">;

const MAX_WEATHER_AGE_MS = 3 * HOUR_MS;

/** A successful request can return stale weather: the server keeps its last value in an outage. */
export function isWeatherStale({ fetched_at }: Pick<Weather, "fetched_at">, now: number): boolean {
  return now - Date.parse(fetched_at) > MAX_WEATHER_AGE_MS;
}

export function formatTemperature(celsius: number): string {
  return `${Math.round(celsius)}°`;
}

/** Drops the hours and days that ended before `now`, which a cached forecast still holds. */
export function getUpcomingForecast({ hours, days }: Forecast, now = Date.now()): Forecast {
  return {
    hours: hours.filter(({ time }) => Date.parse(time) + HOUR_MS > now),
    days: days.filter(({ date }) => date >= japanDate(now)),
  };
}

/** The screen reader label of one forecast entry: `details`, its condition and its rain chance. */
export function describeForecast(entry: HourForecast | DayForecast, ...details: string[]): string {
  const rainChance = entry.rain_percent !== null && `강수 확률 ${entry.rain_percent}%`;
  return joinDetails(...details, entry.condition, rainChance);
}
