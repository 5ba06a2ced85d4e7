import { splitGraphemes } from "unicode-segmenter/grapheme";

import type { JapanDate } from "@/contract/japanTime";
import { type Plan, PLAN_LIMITS, planHeaderSchema, type Stop } from "@/contract/plans";
import { formatDay, formatNumber, joinDetails } from "@/services/ui/format";

export const PLAN_LIMIT_MESSAGE = `일정은 ${formatNumber(PLAN_LIMITS.plans)}개까지 만들 수 있어요. 지난 일정을 지워 주세요`;
export const STOP_LIMIT_MESSAGE = `한 일정에는 ${PLAN_LIMITS.stops}곳까지 담을 수 있어요`;

const COPY_SUFFIX = " (사본)";

export function canAddStops(plan: Plan | undefined, stopCount: number): boolean {
  return (plan?.stops.length ?? 0) + stopCount <= PLAN_LIMITS.stops;
}

/** Marks a title or stop name as a conflict copy, within the length limit that they share. */
export function addCopySuffix(text: string): string {
  const graphemes = [...splitGraphemes(text)];
  while (!planHeaderSchema.shape.title.safeParse(graphemes.join("") + COPY_SUFFIX).success)
    graphemes.pop();
  return graphemes.join("") + COPY_SUFFIX;
}

/** The stop after the last one whose time is before `currentTime` (HH:mm). */
export function findNextStop({ stops }: Plan, currentTime: string): Stop | undefined {
  return stops[stops.findLastIndex(({ time }) => time !== null && time < currentTime) + 1];
}

function compareDates(first: { date: JapanDate }, second: { date: JapanDate }): number {
  if (first.date === second.date) return 0;
  return first.date < second.date ? -1 : 1;
}

/** Items from `today` on, soonest first, followed by past items, most recent first. */
export function sortByDate<Item extends { date: JapanDate }>(
  items: readonly Item[],
  today: JapanDate,
): Item[] {
  const sorted = [...items].sort(compareDates);
  const upcoming = sorted.filter(({ date }) => date >= today);
  const past = sorted.filter(({ date }) => date < today);
  return [...upcoming, ...past.reverse()];
}

/** "1월 9일 (토) · 3곳" */
export function formatPlanSummary({ date, stops }: Plan): string {
  return joinDetails(formatDay(date), stops.length > 0 && `${stops.length}곳`);
}

/** The meeting place, with the meetup's time unless it is the stop's, and then the memo. */
export function formatStopDetail({ time, meetup, memo }: Stop): string {
  const meetupLine =
    meetup && joinDetails(meetup.time !== time && `${meetup.time} 모임`, meetup.place);
  return [meetupLine, memo].filter(Boolean).join("\n");
}

/** The plan as plain text for the share sheet. */
export function formatPlanText({ title, date, stops }: Plan): string {
  const stopLines = stops.flatMap((stop, index) => {
    const { name, time } = stop;
    const detail = formatStopDetail(stop);
    const heading = time ? `${index + 1}. ${time} ${name}` : `${index + 1}. ${name}`;
    const detailLines = detail ? detail.split("\n").map((line) => `   ${line}`) : [];
    return [heading, ...detailLines];
  });
  return [title, formatDay(date), "", ...stopLines].join("\n").trim();
}
