import { DAY_MINUTES, type OpeningHours, type Period, WEEKDAYS } from "./openingHours";

export const SPECIAL_DAYS = ["holiday", "year_end"] as const;

// prettier-ignore
export const DAY_LABELS = {
  mon: "월", tue: "화", wed: "수", thu: "목", fri: "금", sat: "토", sun: "일",
  holiday: "공휴일", year_end: "연말연시",
};

/** Formats minutes from midnight as HH:mm. A value on the next day wraps around. */
export function formatMinutes(minutes: number): string {
  const parts = [Math.floor(minutes / 60) % 24, minutes % 60];
  return parts.map((part) => String(part).padStart(2, "0")).join(":");
}

function formatPeriod({ opens, closes }: Period): string {
  if (closes === DAY_MINUTES) return opens === 0 ? "24시간" : `${formatMinutes(opens)}–24:00`;
  return `${formatMinutes(opens)}–${closes > DAY_MINUTES ? "다음 날 " : ""}${formatMinutes(closes)}`;
}

export function formatPeriods(periods: OpeningHours["holiday"]): string {
  if (periods === null) return "확인 필요";
  if (periods === "regular") return "평소와 같아요";
  return periods.map(formatPeriod).join(", ") || "휴무";
}

function formatDayRange(labels: string[]): string {
  if (labels.length === WEEKDAYS.length) return "매일";
  return labels.length > 2 ? `${labels[0]}–${labels.at(-1)}` : labels.join("·");
}

/** One line for each run of weekdays with equal periods, then one for each special day. */
export function listHoursLines(hours: OpeningHours): { days: string; periods: string }[] {
  const runs: { labels: string[]; periods: string }[] = [];
  for (const weekday of WEEKDAYS) {
    const periods = formatPeriods(hours[weekday]);
    const lastRun = runs.at(-1);
    if (lastRun?.periods === periods) lastRun.labels.push(DAY_LABELS[weekday]);
    else runs.push({ labels: [DAY_LABELS[weekday]], periods });
  }
  return [
    ...runs.map(({ labels, periods }) => ({ days: formatDayRange(labels), periods })),
    ...SPECIAL_DAYS.map((day) => ({ days: DAY_LABELS[day], periods: formatPeriods(hours[day]) })),
  ];
}

export function formatHours(hours: OpeningHours): string {
  return listHoursLines(hours)
    .map(({ days, periods }) => `${days} ${periods}`)
    .join("\n");
}
