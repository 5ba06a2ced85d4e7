import { z } from "zod";

import type { DayForecast, HourForecast, WeatherValue } from "@/contract/weather";
import type { FeedClient } from "@/server/dependencies";
import { requestJson, type Upstream } from "@/server/infrastructure/http/client";

import { describeSky } from "./weatherCodes";

const FORECAST_PARAMS = {
  latitude: 34.6937,
  longitude: 135.5023,
  timezone: "Asia/Tokyo",
  current: "temperature_2m,apparent_temperature,relative_humidity_2m,weather_code,is_day",
  hourly: "temperature_2m,precipitation_probability,weather_code,is_day",
  daily: "weather_code,temperature_2m_max,temperature_2m_min,precipitation_probability_max",
  forecast_hours: 24,
  forecast_days: 7,
};

// A variable that the Open-Meteo instance has not synced is null inside a 200 response.
const variable = z.number().nullable().default(null);
const series = z.array(variable).default([]);

const forecastResponse = z.object({
  current: z.object({
    temperature_2m: z.number(),
    apparent_temperature: variable,
    relative_humidity_2m: variable,
    weather_code: variable,
    is_day: variable,
  }),
  hourly: z.object({
    time: z.array(z.iso.datetime({ local: true })),
    temperature_2m: series,
    precipitation_probability: series,
    weather_code: series,
    is_day: series,
  }),
  daily: z.object({
    time: z.array(z.iso.date()),
    weather_code: series,
    temperature_2m_max: series,
    temperature_2m_min: series,
    precipitation_probability_max: series,
  }),
});
type ForecastResponse = z.infer<typeof forecastResponse>;

function convertHours(hourly: ForecastResponse["hourly"]): HourForecast[] {
  return hourly.time.flatMap((localTime, index) => {
    const temp_c = hourly.temperature_2m[index] ?? null;
    if (temp_c === null) return [];
    return {
      ...describeSky(hourly.weather_code[index], hourly.is_day[index] === 0),
      // `localTime` is in the requested time zone and carries no offset.
      time: new Date(`${localTime}+09:00`).toISOString(),
      temp_c,
      rain_percent: hourly.precipitation_probability[index] ?? null,
    };
  });
}

function convertDays(daily: ForecastResponse["daily"]): DayForecast[] {
  return daily.time.flatMap((date, index) => {
    const min_c = daily.temperature_2m_min[index] ?? null;
    const max_c = daily.temperature_2m_max[index] ?? null;
    if (min_c === null || max_c === null) return [];
    const rain_percent = daily.precipitation_probability_max[index] ?? null;
    return { ...describeSky(daily.weather_code[index]), date, min_c, max_c, rain_percent };
  });
}

export function createOpenMeteoClient(upstream: Upstream): FeedClient<WeatherValue> {
  return async () => {
    const response = await requestJson(upstream, { url: "/v1/forecast", params: FORECAST_PARAMS });
    const { current, hourly, daily } = forecastResponse.parse(response);
    return {
      ...describeSky(current.weather_code, current.is_day === 0),
      temp_c: current.temperature_2m,
      feels_like_c: current.apparent_temperature,
      humidity_percent: current.relative_humidity_2m,
      hours: convertHours(hourly),
      days: convertDays(daily),
    };
  };
}
