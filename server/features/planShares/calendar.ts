import { createEvents, type DateArray, type EventAttributes } from "ics";

import { addDays, HOUR_MS, type JapanDate, startOfDate } from "@/contract/japanTime";
import { getLocationPoint, type Stop } from "@/contract/plans";
import type { SharedPlan } from "@/contract/planShares";
import { formatStopLines } from "@/contract/planText";
import { formatDayNumber } from "@/contract/trips";
import { digest } from "@/server/infrastructure/digest";

function toDateArray(date: JapanDate): DateArray {
  const day = startOfDate(date);
  return [day.year(), day.month() + 1, day.date()];
}

/** Each timed stop lasts an hour, or until the next one starts. */
function createStopEvents(date: JapanDate, stops: Stop[]): EventAttributes[] {
  const timedStops = stops.flatMap((stop) =>
    stop.time ? { stop, start: Date.parse(`${date}T${stop.time}+09:00`) } : [],
  );
  return timedStops.map(({ stop, start }) => {
    const laterStarts = timedStops.map((other) => other.start).filter((time) => time > start);
    const point = getLocationPoint(stop);
    return {
      uid: `${stop.id}@maido`,
      title: stop.name,
      description: stop.memo,
      location: stop.name,
      ...(point && { geo: { lat: point.lat, lon: point.lng } }),
      start,
      end: Math.min(start + HOUR_MS, ...laterStarts),
    };
  });
}

/** An iCalendar file with an all-day event for each day, and an event for each timed stop. */
export function createCalendar({ kind, title, days }: SharedPlan, token: string): string {
  const events = days.flatMap(({ date, stops }, dayIndex) => [
    {
      // A digest, so that a forwarded file does not reveal the link.
      uid: `${digest(`${token}/${dayIndex}`)}@maido`,
      title: kind === "trip" ? `${title} ${formatDayNumber(dayIndex)}` : title,
      description: formatStopLines(stops).join("\n"),
      start: toDateArray(date),
      end: toDateArray(addDays(date, 1)),
    },
    ...createStopEvents(date, stops),
  ]);
  const { error, value } = createEvents(events, { productId: "maido" });
  if (value === null) throw error;
  return value;
}
