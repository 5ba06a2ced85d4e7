import { z } from "zod";

import { rateValue, type RateValue } from "@/contract/rate";
import type { FeedClient } from "@/server/dependencies";
import { requestJson, type Upstream } from "@/server/infrastructure/http/client";

const rateResponse = rateValue
  .required()
  .extend({ base: z.literal("JPY"), quote: z.literal("KRW") });

export function createFrankfurterClient(upstream: Upstream): FeedClient<RateValue> {
  return async () => {
    const { rate, date } = rateResponse.parse(
      await requestJson(upstream, { url: "/v2/rate/JPY/KRW" }),
    );
    return { rate, date };
  };
}
