import { z } from "zod";

import { endpoint } from "./endpoint";

const sky = z.object({
  condition: z.string().describe("In Korean"),
  icon: z.enum([
    "clear_day",
    "clear_night",
    "partly_cloudy_day",
    "partly_cloudy_night",
    "cloudy",
    "fog",
    "rain",
    "snow",
    "thunderstorm",
    "unknown",
  ]),
});
export type Sky = z.infer<typeof sky>;

const hourForecast = sky.extend({
  time: z.iso.datetime({ offset: true }),
  temp_c: z.number(),
  rain_percent: z.number().nullable(),
});
export type HourForecast = z.infer<typeof hourForecast>;

const dayForecast = sky.extend({
  date: z.iso.date(),
  min_c: z.number(),
  max_c: z.number(),
  rain_percent: z.number().nullable(),
});
export type DayForecast = z.infer<typeof dayForecast>;

export const weatherValue = sky.extend({
  temp_c: z.number(),
  feels_like_c: z.number().nullable(),
  humidity_percent: z.number().nullable(),
  hours: z.array(hourForecast),
  days: z.array(dayForecast),
});
export type WeatherValue = z.infer<typeof weatherValue>;

export const getWeather = endpoint({
  method: "GET",
  url: "/weather",
  summary: "Read Osaka's current weather and forecast",
  access: "anyone",
  reply: weatherValue.extend({ fetched_at: z.iso.datetime({ offset: true }) }),
});
export type Weather = z.infer<typeof getWeather.reply>;
