import { randomUUID } from "expo-crypto";

import { hasChanges } from "@/contract/changedFields";
import type { Trip } from "@/contract/trips";
import type { StopDraft } from "@/services/planner/stopDrafts";
import { listTripDays, type SavedTrip, type TripDay } from "@/services/trips/tripDays";
import { deleteLedger } from "@/stores/expenses/expenses";
import {
  canCreatePlans,
  createPlan,
  deletePlan,
  editPlan,
  findPlan,
} from "@/stores/planner/planner";
import { deleteRecord, getRecords, saveRecord } from "@/stores/sync/records";

function listStoredDays(id: string): TripDay[] {
  const trip = getRecords("trips").get(id);
  return trip ? listTripDays({ ...trip, id }) : [];
}

/** Returns undefined, and saves nothing, at the trip limit. */
export function createTrip(
  trip: Trip,
  stopsByDay: readonly (readonly StopDraft[])[] = [],
): SavedTrip | undefined {
  const savedTrip = { ...trip, id: randomUUID() };
  const refusal = saveRecord("trips", savedTrip.id, trip);
  if (refusal) return undefined;
  for (const { dayIndex, planId, header } of listTripDays(savedTrip)) {
    const stops = stopsByDay[dayIndex];
    if (stops?.length) createPlan(header, stops, planId);
  }
  return savedTrip;
}

/** Creates the plan of `day` unless it exists. Returns false at the plan limit. */
export function ensureDayPlan({ planId, header }: TripDay): boolean {
  if (findPlan(planId)) return true;
  if (!canCreatePlans(1)) return false;
  createPlan(header, [], planId);
  return true;
}

/** A new `start_date` shifts every day. A removed day that has stops remains as a plan of its own. */
export function editTrip(id: string, changes: Partial<Trip>): void {
  const previousDayCount = listStoredDays(id).length;
  saveRecord("trips", id, changes);
  const trip = getRecords("trips").get(id);
  if (!trip) return;
  const day_count = Math.max(previousDayCount, trip.day_count);
  for (const { dayIndex, planId, header } of listTripDays({ ...trip, id, day_count })) {
    const plan = findPlan(planId);
    if (!plan) continue;
    if (dayIndex >= trip.day_count && plan.stops.length === 0) deletePlan(planId);
    // A removed day, and a client that knows only plans, take the title and date from the plan.
    else if (hasChanges(plan, header)) editPlan(planId, header);
  }
}

export function deleteTrip(id: string): void {
  for (const { planId } of listStoredDays(id)) deletePlan(planId);
  deleteLedger(id);
  deleteRecord("trips", id);
}
