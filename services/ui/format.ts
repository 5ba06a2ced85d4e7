import {
  daysBetween,
  HOUR_MS,
  inJapan,
  type Instant,
  japanDate,
  type JapanDate,
  MINUTE_MS,
  startOfDate,
  WEEKDAY_NAMES,
} from "@/contract/japanTime";
import { MAX_UNREAD_COUNT } from "@/contract/notices";

const numberFormat = new Intl.NumberFormat("ko-KR");

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Rounds to a whole percentage, but to 0% only for none of `total` and to 100% only for all. */
export function formatPercent(count: number, total: number): string {
  const percent = Math.round((100 * count) / total);
  return `${count > 0 && count < total ? Math.min(Math.max(percent, 1), 99) : percent}%`;
}

/** "3" or "99+". Returns undefined when there is nothing to count. */
export function formatBadgeCount(count: number | undefined): string | undefined {
  if (!count) return undefined;
  return count < MAX_UNREAD_COUNT ? String(count) : `${MAX_UNREAD_COUNT - 1}+`;
}

/** "1월 7일", with the year when it is not this one. */
export function formatDate(date: JapanDate, now: Instant = Date.now()): string {
  const isThisYear = date.startsWith(String(inJapan(now).year()));
  return startOfDate(date).format(isThisYear ? "M월 D일" : "YYYY년 M월 D일");
}

/** "1월 7일 (목)" */
export function formatDay(date: JapanDate): string {
  return `${formatDate(date)} (${WEEKDAY_NAMES[startOfDate(date).day()]})`;
}

/** "14:20" in Japan, with the date when it is not today. */
export function formatTime(instant: Instant, now: Instant = Date.now()): string {
  const date = japanDate(instant);
  const time = inJapan(instant).format("HH:mm");
  return date === japanDate(now) ? time : `${formatDate(date, now)} ${time}`;
}

/** Whether the phone's UTC offset equals Japan's, as it also does in Korea. */
export function isPhoneOnJapanTime(): boolean {
  const now = new Date();
  return -now.getTimezoneOffset() === inJapan(now).utcOffset();
}

export function formatAgo(instant: Instant, now: Instant = Date.now()): string {
  const elapsed = inJapan(now).diff(inJapan(instant));
  if (elapsed < MINUTE_MS) return "방금 전";
  if (elapsed < HOUR_MS) return `${Math.floor(elapsed / MINUTE_MS)}분 전`;
  const days = daysBetween(japanDate(instant), japanDate(now));
  if (days === 0) return `${Math.floor(elapsed / HOUR_MS)}시간 전`;
  return days === 1 ? "어제" : formatDate(japanDate(instant), now);
}

/** Joins the parts that are present: "맛집 · 주오구". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}
