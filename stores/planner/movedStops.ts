import { hasChanges } from "@/contract/changedFields";
import type { Plan, Stop } from "@/contract/plans";
import { belongsToTrip, listDayPlanIds, TRIP_LIMITS } from "@/contract/trips";
import { addCopySuffix } from "@/services/planner/plans";
import { mergeStopFields } from "@/services/planner/threeWayMerge";
import { getRecords } from "@/stores/sync/records";

import { addStop, deleteStop, findPlan, saveStop } from "./planner";

/** The stops that this phone changed, each with its earlier version if it had one. */
type ChangedStops = ReadonlyMap<string, Stop | undefined>;

interface PlacedStop {
  planId: string;
  stop: Stop;
}

export interface LocalEdit {
  base?: Plan;
  plan: Plan | null;
}

export function findChangedStops(edits: LocalEdit[]): ChangedStops {
  const changedStops = new Map<string, Stop | undefined>();
  for (const { base, plan } of edits) {
    for (const { id } of plan?.stops ?? []) {
      const isAdded = !base?.stops.some((stop) => stop.id === id);
      if (isAdded && !changedStops.has(id)) changedStops.set(id, undefined);
    }
    for (const baseStop of base?.stops ?? []) {
      const stop = plan?.stops.find(({ id }) => id === baseStop.id);
      if (!stop || hasChanges(baseStop, stop)) changedStops.set(baseStop.id, baseStop);
    }
  }
  return changedStops;
}

function mergeDuplicate(kept: PlacedStop, duplicate: PlacedStop, changedStops: ChangedStops): void {
  const { id, name } = duplicate.stop;
  const duplicateStop = { ...duplicate.stop, move_count: kept.stop.move_count };
  const { merged, hasConflict } = mergeStopFields(changedStops.get(id), duplicateStop, kept.stop);
  // Only the phone that changed the stop knows the version that both copies derive from.
  if (hasConflict && !changedStops.has(id)) return;
  // Saved first, so that an interrupted write loses no edit of the duplicate.
  if (hasChanges(kept.stop, merged)) saveStop(kept.planId, kept.stop, merged);
  deleteStop(duplicate.planId, id);
  if (hasConflict) addStop(duplicate.planId, { ...duplicate.stop, name: addCopySuffix(name) });
  kept.stop = merged;
}

function mergeTripStops(tripId: string, changedStops: ChangedStops): void {
  // Every phone keeps the same copy: the most often moved, and of those the earliest.
  const placedStops = listDayPlanIds(tripId, TRIP_LIMITS.days)
    .flatMap((planId) => findPlan(planId)?.stops.map((stop) => ({ planId, stop })) ?? [])
    .sort((first, second) => (second.stop.move_count ?? 0) - (first.stop.move_count ?? 0));
  const keptStops = new Map<string, PlacedStop>();
  for (const placed of placedStops) {
    const kept = keptStops.get(placed.stop.id);
    if (kept) mergeDuplicate(kept, placed, changedStops);
    else keptStops.set(placed.stop.id, placed);
  }
}

/**
 * Plans merge one at a time, so a stop that one phone moved to another day while a second phone
 * edited or moved it is left in two days. This merges such copies, in the trips of `planIds`.
 * That includes the days that were removed from a trip after the move.
 */
export function mergeMovedStops(planIds: string[], changedStops: ChangedStops = new Map()): void {
  for (const tripId of getRecords("trips").keys())
    if (planIds.some((planId) => belongsToTrip(planId, tripId)))
      mergeTripStops(tripId, changedStops);
}
