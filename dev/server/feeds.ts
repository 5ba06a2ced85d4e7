import { addDays, inJapan, japanDate } from "@/contract/japanTime";
import { weatherValue } from "@/contract/weather";
import type { ServerDependencies } from "@/server/dependencies";
import type { Clock } from "@/server/infrastructure/clock";

import fixture from "./feeds.json";

const SUNRISE_HOUR = 6;
const SUNSET_HOUR = 18;

/** Returns the night variant of `dayIcon`, if it has one and `hour` in Japan is at night. */
function getIconAtHour(dayIcon: string, hour: number): string {
  const isDay = hour >= SUNRISE_HOUR && hour < SUNSET_HOUR;
  return isDay ? dayIcon : dayIcon.replace(/_day$/, "_night");
}

/** Stand-ins that serve feeds.json, with the forecast dated from the current hour of `clock`. */
export function createFixedFeeds(
  clock: Clock,
): Pick<ServerDependencies, "fetchRate" | "fetchWeather"> {
  return {
    fetchRate: async () => ({ rate: fixture.rate, date: japanDate(clock.now()) }),
    async fetchWeather() {
      const now = clock.now();
      const startTime = inJapan(now).startOf("hour");
      return weatherValue.parse({
        ...fixture.current,
        icon: getIconAtHour(fixture.current.icon, startTime.hour()),
        hours: fixture.hours.map((forecast, index) => {
          const time = startTime.clone().add(index, "hours");
          return {
            ...forecast,
            icon: getIconAtHour(forecast.icon, time.hour()),
            time: time.toISOString(),
          };
        }),
        days: fixture.days.map((day, index) => ({ ...day, date: addDays(japanDate(now), index) })),
      });
    },
  };
}
