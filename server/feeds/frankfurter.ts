import { z } from "zod";

import { type RateValue, rateValue } from "@/contract/rate";

import { type FeedClient, fetchJson, type Upstream } from "./upstream";

const rateResponse = rateValue.extend({ base: z.literal("JPY"), quote: z.literal("KRW") });

export function createFrankfurterClient(upstream: Upstream): FeedClient<RateValue> {
  return async () => {
    const { rate } = rateResponse.parse(await fetchJson(upstream, "/v2/rate/JPY/KRW"));
    return { rate };
  };
}
