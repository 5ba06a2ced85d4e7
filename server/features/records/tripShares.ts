import { listDayPlanIds, type Trip } from "@/contract/trips";
import type { Database } from "@/server/infrastructure/database/connection";
import { endShares } from "@/server/services/shareLinks/endShares";

import type { RowUpdate } from "./batch";

/** Calls `endShares` for each deleted or restored trip, and each plan that joins or leaves a trip. */
export async function endTripShares(
  tx: Database,
  userId: string,
  updates: RowUpdate[],
): Promise<boolean> {
  const tripIds = [];
  const planIds = [];
  for (const { previous, next } of updates.filter(({ next }) => next.collection === "trips")) {
    const dayCounts = [previous, next].map(({ value }) => (value as Trip | null)?.day_count ?? 0);
    if (dayCounts.includes(0)) tripIds.push(next.key);
    planIds.push(...listDayPlanIds(next.key, Math.max(...dayCounts)).slice(Math.min(...dayCounts)));
  }
  const hasEndedTripShare = await endShares(tx, userId, "trip", tripIds);
  const hasEndedPlanShare = await endShares(tx, userId, "plan", planIds);
  return hasEndedTripShare || hasEndedPlanShare;
}
