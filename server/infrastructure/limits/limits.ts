import type { Pool } from "pg";

import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/contract/japanTime";
import { digest } from "@/server/infrastructure/digest";

import { createCounters } from "./counters";
import { createQuotaError } from "./refusals";

export const LONG_CODE_INTERVAL_MINUTES = 5;

const QUOTAS = {
  codesForEmailFromNetwork: { points: 5, durationMs: HOUR_MS },
  codesForEmail: { points: 25, durationMs: DAY_MS },
  longCodesForEmail: { points: 1, durationMs: LONG_CODE_INTERVAL_MINUTES * MINUTE_MS },
  // The window is short because strangers share a network, and any of them can use this up.
  codesFromNetwork: { points: 50, durationMs: 5 * MINUTE_MS },
  sharedItemsFromNetwork: { points: 20_000, durationMs: 5 * MINUTE_MS },
  posts: { points: 30, durationMs: HOUR_MS },
  chats: { points: 20, durationMs: HOUR_MS },
  reports: { points: 30, durationMs: HOUR_MS },
  places: { points: 10, durationMs: HOUR_MS },
  photos: { points: 150, durationMs: HOUR_MS },
  // Both exceed the largest request, so a phone with a longer backlog sends it over several days.
  syncChanges: { points: 5000, durationMs: DAY_MS },
  studyItems: { points: 10_000, durationMs: DAY_MS },
};
export type QuotaName = keyof typeof QUOTAS;

export interface Limits {
  /**
   * Counts one request under the key made of `keyParts`. Throws rate_limited when the quota is used
   * up. It checks out its own connection, so call it before opening a transaction.
   */
  consumeQuota(name: QuotaName, ...keyParts: string[]): Promise<void>;
  /** Reverts one `consumeQuota` with the same arguments. */
  refundQuota(name: QuotaName, ...keyParts: string[]): Promise<void>;
  /** Like `consumeQuota`, for a request that counts as `points` items. It takes all or none. */
  consumePoints(name: QuotaName, points: number, ...keyParts: string[]): Promise<void>;
  refundPoints(name: QuotaName, points: number, ...keyParts: string[]): Promise<void>;
  resetQuota(name: QuotaName, ...keyParts: string[]): Promise<void>;
  deleteExpiredCounters(): Promise<void>;
}

function getCounterKey(name: QuotaName, keyParts: string[]): string {
  return `${name}:${digest(...keyParts)}`;
}

/** The counters are in PostgreSQL, so all servers share them. Their keys are stored hashed. */
export function createLimits(pool: Pool): Limits {
  const { addPoints, subtractPoints, deleteCounter, deleteExpiredCounters } = createCounters(pool);

  async function consumePoints(
    name: QuotaName,
    points: number,
    ...keyParts: string[]
  ): Promise<void> {
    const usage = await addPoints(getCounterKey(name, keyParts), points, QUOTAS[name].durationMs);
    if (usage.points <= QUOTAS[name].points) return;
    await refundPoints(name, points, ...keyParts);
    throw createQuotaError(usage.remainingMs);
  }

  async function refundPoints(
    name: QuotaName,
    points: number,
    ...keyParts: string[]
  ): Promise<void> {
    if (points > 0) await subtractPoints(getCounterKey(name, keyParts), points);
  }

  return {
    consumeQuota: (name, ...keyParts) => consumePoints(name, 1, ...keyParts),
    refundQuota: (name, ...keyParts) => refundPoints(name, 1, ...keyParts),
    consumePoints,
    refundPoints,
    resetQuota: (name, ...keyParts) => deleteCounter(getCounterKey(name, keyParts)),
    deleteExpiredCounters,
  };
}
