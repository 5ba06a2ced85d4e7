import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { getConfig } from "@/contract/config";
import { HOUR_MS, MINUTE_MS } from "@/contract/japanTime";
import { getRate } from "@/contract/rate";
import { getWeather } from "@/contract/weather";
import { useConnection } from "@/providers/ConnectionProvider";
import type { Api } from "@/services/api/client";
import { type FeedCache, feedCacheSchema, useFeedStore } from "@/stores/api/feeds";

import { useDeferredFocus } from "@/hooks/navigation/useDeferredFocus";

type FeedName = keyof FeedCache;

const FEEDS: Record<FeedName, { maxAgeMs: number; fetchValue(api: Api): Promise<object> }> = {
  rate: {
    maxAgeMs: HOUR_MS,
    fetchValue: (api) => api.call(getRate, { query: { base: "JPY", quote: "KRW" } }),
  },
  weather: { maxAgeMs: 30 * MINUTE_MS, fetchValue: (api) => api.call(getWeather, {}) },
  config: { maxAgeMs: HOUR_MS, fetchValue: (api) => api.call(getConfig, {}) },
};

export interface Feed<Value> {
  /** The last value received, however old. */
  value: Value;
  /** The state of the request that refreshes `value`. */
  query: UseQueryResult;
}

/** Reads a feed from the phone's cache, and refreshes it on expiry while the screen has focus. */
export function useFeed<Name extends FeedName>(name: Name): Feed<FeedCache[Name]> {
  const { api } = useConnection();
  const { maxAgeMs, fetchValue } = FEEDS[name];
  const value = useFeedStore((cache) => cache[name]);

  const query = useQuery<object>({
    queryKey: ["feed", name],
    async queryFn() {
      const entry = { ...(await fetchValue(api)), receivedAt: Date.now() };
      // Parsing keeps an invalid response from replacing the cached value.
      useFeedStore.setState(feedCacheSchema.parse({ [name]: entry }));
      return entry;
    },
    enabled: useDeferredFocus(),
    initialData: value,
    // A `receivedAt` in the future means that the clock was set back, and counts as expired.
    initialDataUpdatedAt: () => (value && value.receivedAt <= Date.now() ? value.receivedAt : 0),
    staleTime: maxAgeMs,
    refetchInterval: ({ state }) =>
      Math.max(MINUTE_MS, state.dataUpdatedAt + maxAgeMs - Date.now()),
  });

  return { value, query };
}
