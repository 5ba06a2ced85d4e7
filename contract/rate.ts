import { z } from "zod";

import { endpoint } from "./endpoint";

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
