import { MINUTE_MS } from "@/contract/japanTime";
import { getRate, rateValue } from "@/contract/rate";
import { getWeather, weatherValue } from "@/contract/weather";
import type { Context } from "@/server/context";

import { createFeedReader } from "./cache";

export function registerFeedRoutes(context: Context): void {
  const readRate = createFeedReader(context, {
    name: "rate",
    schema: rateValue,
    maxAgeMs: 30 * MINUTE_MS,
    fetchValue: context.fetchRate,
  });
  const readWeather = createFeedReader(context, {
    name: "weather",
    schema: weatherValue,
    maxAgeMs: 10 * MINUTE_MS,
    fetchValue: context.fetchWeather,
  });

  context.route(getRate, readRate);
  context.route(getWeather, readWeather);
}
