import { daysBetween, inJapan, type Instant, japanDate, WEEKDAY_NAMES } from "@/contract/japanTime";
import {
  getOpeningState,
  type OpeningHours,
  type OpeningState,
  WEEKDAYS,
} from "@/contract/openingHours";
import { formatDate } from "@/services/ui/format";

interface OpeningText {
  status: OpeningState["status"];
  label: string;
  detail?: string;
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
