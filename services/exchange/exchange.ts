import { type Currency, readAmount } from "@/contract/fields";
import { convertAmount, type Rate } from "@/contract/rate";
import { toPlainAscii } from "@/contract/text";
import { formatDate } from "@/services/ui/format";

export const CURRENCIES = {
  JPY: { name: "일본 엔", quickAmounts: [500, 1000, 5000, 10_000, 50_000, 100_000] },
  KRW: {
    name: "한국 원",
    quickAmounts: [5000, 10_000, 50_000, 100_000, 500_000, 1_000_000],
  },
} as const;

export const INVALID_AMOUNT_MESSAGE = "15000, 1만 5천처럼 입력해 주세요";

const MAX_AMOUNT = 1_000_000_000;

const rateFormat = new Intl.NumberFormat("ko-KR", {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});

export function formatWonPer100Yen(wonPerYen: number): string {
  const hundredthsOfWon = convertAmount(100 * 100, "JPY", wonPerYen);
  return rateFormat.format(hundredthsOfWon / 100);
}

/** The day of publication, which after holidays is well before `fetched_at`. */
export function formatRateDate({ date }: Rate, now = Date.now()): string {
  return date ? `${formatDate(date, now)} 기준` : "기준일 정보 없음";
}

/** Parses the amount field. Empty `text` is 0; invalid `text` gives an error for the user. */
export function parseAmount(
  text: string,
  currency: Currency,
): { amount: number | null; error?: string } {
  const amount = text.trim() === "" ? 0 : readAmount(text, currency);
  if (amount === null) return { amount, error: INVALID_AMOUNT_MESSAGE };
  if (amount > MAX_AMOUNT) return { amount: null, error: "10억까지 계산할 수 있어요" };
  return { amount };
}

/** Regroups the digits of `text` after an edit: "10,00" gives "1,000". Other text is unchanged. */
export function groupDigits(text: string): string {
  const digits = toPlainAscii(text).replaceAll(",", "");
  return /^\d{1,20}$/.test(digits) ? digits.replace(/\B(?=(\d{3})+$)/g, ",") : text;
}
