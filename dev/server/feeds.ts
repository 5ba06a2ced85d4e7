import { addDays, inJapan, japanDate } from "@/contract/japanTime";
import { weatherValue } from "@/contract/weather";
import type { ServerDependencies } from "@/server/dependencies";
import type { Clock } from "@/server/infrastructure/clock";

import fixture from "./feeds.json";

/** Stand-ins that serve feeds.json, with the forecast dated from the current hour of `clock`. */
export function createFixedFeeds(
  clock: Clock,
): Pick<ServerDependencies, "fetchRate" | "fetchWeather"> {
  return {
    fetchRate: async () => ({ rate: fixture.rate, date: japanDate(clock.now()) }),
    async fetchWeather() {
      const now = clock.now();
      return weatherValue.parse({
        ...fixture.current,
        hours: fixture.hours.map((hour, index) => ({
          ...hour,
          time: inJapan(now).startOf("hour").add(index, "hours").toISOString(),
        })),
        days: fixture.days.map((day, index) => ({ ...day, date: addDays(japanDate(now), index) })),
      });
    },
  };
}
