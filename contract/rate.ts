import { z } from "zod";

import { endpoint } from "./endpoint";
import type { Currency } from "./fields";

export const rateValue = z.object({
  rate: z.number().positive().describe("Won per 1 yen"),
  date: z.iso.date().optional().describe("The day of publication. A rate stored by 1.0.0 has none"),
});
export type RateValue = z.infer<typeof rateValue>;

export const getRate = endpoint({
  method: "GET",
  url: "/rate",
  summary: "Read the yen-to-won exchange rate",
  access: "anyone",
  query: z.object({ base: z.literal("JPY").optional(), quote: z.literal("KRW").optional() }),
  reply: rateValue.extend({ fetched_at: z.iso.datetime({ offset: true }) }),
});
export type Rate = z.infer<typeof getRate.reply>;

/** A rate with up to 8 decimals becomes an integer when multiplied by this. */
const RATE_SCALE = 1e8;

function divideHalfUp(dividend: bigint, divisor: bigint): number {
  return Number((2n * dividend + divisor) / (2n * divisor));
}

/** Converts a whole `amount` of `source` in integer arithmetic: in floats, 50 × 9.29 is 464.49…. */
export function convertAmount(amount: number, source: Currency, wonPerYen: number): number {
  const scale = BigInt(RATE_SCALE);
  const scaledRate = BigInt(Math.round(wonPerYen * RATE_SCALE));
  return source === "JPY"
    ? divideHalfUp(BigInt(amount) * scaledRate, scale)
    : divideHalfUp(BigInt(amount) * scale, scaledRate);
}
