import { createEvents, type DateArray, type EventAttributes } from "ics";

import { addDays, HOUR_MS, type JapanDate, startOfDate } from "@/contract/japanTime";
import { getLocationPoint, type Stop } from "@/contract/plans";
import type { SharedPlan } from "@/contract/planShares";
import { truncateText } from "@/contract/text";
import { formatDayNumber } from "@/contract/trips";
import { digest } from "@/server/infrastructure/digest";

/** `ics` validates each event in about a millisecond, and folds a line in quadratic time. */
const MAX_STOP_EVENTS = 100;
const MAX_DESCRIPTION_CODE_POINTS = 300;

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
      description: truncateText(stop.memo, MAX_DESCRIPTION_CODE_POINTS),
      location: stop.name,
      ...(point && { geo: { lat: point.lat, lon: point.lng } }),
      start,
      end: Math.min(start + HOUR_MS, ...laterStarts),
    };
  });
}

/** An all-day event for each day, followed by the events of the timed stops. */
export function listCalendarEvents(
  { kind, title, days }: SharedPlan,
  token: string,
): EventAttributes[] {
  const dayEvents = days.map(({ date, stops }, dayIndex) => ({
    // A digest, so that a forwarded file does not reveal the link.
    uid: `${digest(`${token}/${dayIndex}`)}@maido`,
    title: kind === "trip" ? `${title} ${formatDayNumber(dayIndex)}` : title,
    description: truncateText(
      stops.map(({ name }) => name).join(" → "),
      MAX_DESCRIPTION_CODE_POINTS,
    ),
    start: toDateArray(date),
    end: toDateArray(addDays(date, 1)),
  }));
  const stopEvents = days.flatMap(({ date, stops }) => createStopEvents(date, stops));
  return [...dayEvents, ...stopEvents.slice(0, MAX_STOP_EVENTS)];
}

export function formatCalendar(events: EventAttributes[]): string {
  const { error, value } = createEvents(events, { productId: "maido" });
  if (value === null) throw error;
  return value;
}
