import type { Currency } from "./fields";
import type { Totals } from "./settlement";
import { formatDayNumber } from "./trips";

export const CURRENCY_UNITS: Record<Currency, string> = { JPY: "엔", KRW: "원" };

const numberFormat = new Intl.NumberFormat("ko-KR");

export function formatMoney(amount: number, currency: Currency): string {
  return numberFormat.format(amount) + CURRENCY_UNITS[currency];
}

/** "12,000엔 · 111,480원", without a total that is unknown. */
export function formatTotals({ JPY, KRW }: Totals): string {
  return [JPY !== null && formatMoney(JPY, "JPY"), KRW !== null && formatMoney(KRW, "KRW")]
    .filter(Boolean)
    .join(" · ");
}

export function formatExpenseDay(dayIndex: number | null): string {
  return dayIndex === null ? "여행 준비" : formatDayNumber(dayIndex);
}
