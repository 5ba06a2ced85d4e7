import { z } from "zod";

import { getConfig } from "@/contract/config";
import { getRate } from "@/contract/rate";
import { getWeather } from "@/contract/weather";
import { isOlderVersion } from "@/services/api/appVersion";

import { createPersistedStore } from "@/stores/storage/persisted";

/** `receivedAt` is on the phone's clock, so expiry does not depend on its offset from the server's. */
const cacheEntry = { receivedAt: z.number() };

export const feedCacheSchema = z.object({
  rate: getRate.reply.extend(cacheEntry).optional(),
  weather: getWeather.reply.extend(cacheEntry).optional(),
  // A response stored by 1.0.0 lacks these fields.
  config: getConfig.reply
    .partial({ min_app_version: true, store_urls: true, public_url: true })
    .extend(cacheEntry)
    .optional(),
});
export type FeedCache = z.infer<typeof feedCacheSchema>;

/** The last response of each feed, kept across restarts for offline use. */
export const useFeedStore = createPersistedStore({
  name: "feeds",
  scope: "device",
  version: 1,
  schema: feedCacheSchema,
  initial: {},
});

export function isAppOutdated({ config }: FeedCache, appVersion: string | undefined): boolean {
  const minVersion = config?.min_app_version;
  return !!appVersion && !!minVersion && isOlderVersion(appVersion, minVersion);
}
