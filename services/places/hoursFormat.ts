import { daysBetween, inJapan, type Instant, japanDate, WEEKDAY_NAMES } from "@/contract/japanTime";
import {
  DAY_MINUTES,
  getOpeningState,
  type OpeningHours,
  type OpeningState,
  type Period,
  WEEKDAYS,
} from "@/contract/openingHours";
import { formatDate } from "@/services/ui/format";

export const SPECIAL_DAYS = ["holiday", "year_end"] as const;

// prettier-ignore
export const DAY_LABELS = {
  mon: "월", tue: "화", wed: "수", thu: "목", fri: "금", sat: "토", sun: "일",
  holiday: "공휴일", year_end: "연말연시",
};

interface OpeningText {
  status: OpeningState["status"];
  label: string;
  detail?: string;
}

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

/** "10:00" today, then "내일 10:00", "일요일 10:00" and, from a week ahead, "1월 17일 10:00". */
function formatUpcomingTime(instant: Date, now: Instant): string {
  const dayCount = daysBetween(japanDate(now), japanDate(instant));
  const time = inJapan(instant).format("HH:mm");
  if (dayCount === 0) return time;
  if (dayCount === 1) return `내일 ${time}`;
  if (dayCount < WEEKDAYS.length) return `${WEEKDAY_NAMES[inJapan(instant).day()]}요일 ${time}`;
  return `${formatDate(japanDate(instant), now)} ${time}`;
}

/** Words the state of `hours` at `now`, in Japan time. */
export function formatOpeningState(hours: OpeningHours | null, now: Instant): OpeningText {
  const state = getOpeningState(hours, now);
  const { status } = state;
  if (status === "unknown") return { status, label: "영업시간 확인 필요" };
  if (status === "closed") {
    const detail = state.opensAt ? `${formatUpcomingTime(state.opensAt, now)}에 열어요` : undefined;
    return { status, label: "닫힘", detail };
  }
  const label = status === "open" ? "영업 중" : "곧 마감";
  if (!state.closesAt) return { status, label, detail: "24시간" };
  const closingTime = formatUpcomingTime(state.closesAt, now).replace("내일 00:00", "24:00");
  return { status, label, detail: `${closingTime}까지` };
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
