import { MINIMUM_WAGE } from "@/content/work";
import { readAmount } from "@/contract/fields";
import { formatNumber } from "@/services/ui/format";

const AMOUNT = String.raw`((?:[\d천千백百만万]|,(?=\d{3}))+)`;
/** A smaller amount is a supplement, as in "주말 시급 100엔 추가". */
const MIN_PLAUSIBLE_HOURLY_YEN = 500;
/** Bounds the work on a draft, whose length is not validated yet. */
const MAX_TEXT_LENGTH = 200;

const HOURLY_WAGE_PATTERNS = [
  String.raw`(?:시급|시간 ?당|時給)[은는이は]?[\s:¥약約]*(?:기본|최소|최저)?\s*${AMOUNT}(?![\d,천千백百만万]*\s*원)`,
  String.raw`${AMOUNT}\s*(?:엔|円|yen)?\s*(?:/\s*1?(?:시간?|時間?|h)|\((?:시급|時給)\))`,
  // The wage of a training period, after an hourly wage.
  String.raw`(?:시급|時給).*(?:수습|연수|研修|試用)[^\d,/]{0,8}${AMOUNT}\s*[엔円]`,
  String.raw`^¥?${AMOUNT}\s*[엔円]?\s*(?:부터|[~〜])?$`,
].map((pattern) => new RegExp(pattern, "gi"));

/** Returns the lowest hourly wage in yen that `wageText` states, or null if it states none. */
export function parseHourlyWage(wageText: string): number | null {
  const text = wageText.slice(0, MAX_TEXT_LENGTH).normalize("NFKC").trim();
  const amounts = HOURLY_WAGE_PATTERNS.flatMap((pattern) => [...text.matchAll(pattern)])
    .map(([, amountText = ""]) => readAmount(amountText, "JPY") ?? 0)
    .filter((amount) => amount >= MIN_PLAUSIBLE_HOURLY_YEN);
  return amounts.length > 0 ? Math.min(...amounts) : null;
}

/** Returns a message if `wageText` states an hourly wage below Osaka's minimum. */
export function getWageWarning(wageText: string | null): string | undefined {
  const hourlyWage = wageText ? parseHourlyWage(wageText) : null;
  if (hourlyWage === null || hourlyWage >= MINIMUM_WAGE.yenPerHour) return undefined;
  return `시급 ${formatNumber(hourlyWage)}엔은 현재 오사카부 최저임금 ${formatNumber(MINIMUM_WAGE.yenPerHour)}엔보다 낮아요`;
}
