import { ICalCalendar, type ICalEventData } from "ical-generator";

import { addDays, HOUR_MS, type JapanDate } from "@/contract/japanTime";
import { getLocationPoint, type Stop } from "@/contract/plans";
import type { SharedPlan } from "@/contract/planShares";
import { truncateText } from "@/contract/text";
import { formatDayNumber } from "@/contract/trips";
import { digest } from "@/server/infrastructure/digest";

/** These bound the file, which anyone with the link can request. */
const MAX_STOP_EVENTS = 100;
const MAX_DESCRIPTION_CODE_POINTS = 300;
const LIMIT_NOTICE = `시간을 정한 장소는 ${MAX_STOP_EVENTS}개까지만 담았어요. 나머지는 공유 링크에서 봐 주세요.\n`;

/** Each timed stop lasts an hour, or until the next one starts. */
function createStopEvents(date: JapanDate, stops: Stop[]): ICalEventData[] {
  const timedStops = stops.flatMap((stop) =>
    stop.time ? { stop, start: Date.parse(`${date}T${stop.time}+09:00`) } : [],
  );
  return timedStops.map(({ stop, start }) => {
    const laterStarts = timedStops.map((other) => other.start).filter((time) => time > start);
    const point = getLocationPoint(stop);
    return {
      id: `${stop.id}@maido`,
      summary: stop.name,
      description: truncateText(stop.memo, MAX_DESCRIPTION_CODE_POINTS),
      location: { title: stop.name, ...(point && { geo: { lat: point.lat, lon: point.lng } }) },
      start: new Date(start),
      end: new Date(Math.min(start + HOUR_MS, ...laterStarts)),
    };
  });
}

/** An all-day event for each day, followed by the events of the timed stops. */
function listCalendarEvents({ kind, title, days }: SharedPlan, token: string): ICalEventData[] {
  const stopEvents = days.flatMap(({ date, stops }) => createStopEvents(date, stops));
  const notice = stopEvents.length > MAX_STOP_EVENTS ? LIMIT_NOTICE : "";
  const dayEvents = days.map(({ date, stops }, dayIndex) => ({
    // A digest, so that a forwarded file does not reveal the link.
    id: `${digest(`${token}/${dayIndex}`)}@maido`,
    summary: kind === "trip" ? `${title} ${formatDayNumber(dayIndex)}` : title,
    description: truncateText(
      notice + stops.map(({ name }) => name).join(" → "),
      MAX_DESCRIPTION_CODE_POINTS,
    ),
    allDay: true,
    start: new Date(date),
    end: new Date(addDays(date, 1)),
  }));
  return [...dayEvents, ...stopEvents.slice(0, MAX_STOP_EVENTS)];
}

export function formatCalendar(plan: SharedPlan, token: string): string {
  const events = listCalendarEvents(plan, token);
  return `${new ICalCalendar({ prodId: "//Maido//Maido//KO", events }).toString()}\r\n`;
}
