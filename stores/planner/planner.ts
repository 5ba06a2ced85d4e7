import { randomUUID } from "expo-crypto";

import { type Plan, PLAN_LIMITS, type PlanHeader, type Stop } from "@/contract/plans";
import type { StopDraft } from "@/services/planner/stopDrafts";
import { createEdit, isGuestData } from "@/stores/sync/edits";

import { findEntry, getEntryLookup, type PlanEntry, saveEntries } from "./planStore";

function createStop(draft: StopDraft): Stop {
  const { name, lat = null, lng = null, time = null, memo = "", sight_id, meetup } = draft;
  return {
    id: randomUUID(),
    name,
    lat,
    lng,
    time,
    memo,
    ...(sight_id && { sight_id }),
    ...(meetup && { meetup }),
  };
}

export function createPlanEntry(plan: Plan): PlanEntry {
  return { id: randomUUID(), revision: 0, plan, edit: createEdit() };
}

export function findPlan(id: string): Plan | undefined {
  return findEntry(id)?.plan ?? undefined;
}

export function canCreatePlans(newPlanCount: number): boolean {
  return getEntryLookup().planIds.size + newPlanCount <= PLAN_LIMITS.plans;
}

/** Creates or replaces the plan `id`, or deletes it when `plan` is null. */
function setPlan(id: string, plan: Plan | null): void {
  if (!plan && isGuestData()) return saveEntries([{ id, revision: 0, plan }]);
  const stored = findEntry(id);
  if (!stored) return saveEntries([{ id, revision: 0, plan, edit: createEdit() }]);
  const { revision, edit, sentVersions } = stored;
  const base = edit ? stored.base : (stored.plan ?? undefined);
  saveEntries([{ id, revision, plan, edit: createEdit(edit), base, sentVersions }]);
}

/** Returns the new plan's id. */
export function createPlan(
  header: PlanHeader,
  stops: readonly StopDraft[] = [],
  id: string = randomUUID(),
): string {
  setPlan(id, { ...header, stops: stops.map(createStop) });
  return id;
}

/** Stores a plan again that another device has deleted. */
export function restorePlan(id: string, { title, date, stops }: Plan): void {
  setPlan(id, { title, date, stops });
}

/** Deletes the plan when `getNextPlan` returns null. */
function updatePlan(id: string, getNextPlan: (plan: Plan) => Plan | null): void {
  const plan = findPlan(id);
  if (plan) setPlan(id, getNextPlan(plan));
}

export function editPlan(id: string, header: Partial<PlanHeader>): void {
  updatePlan(id, (plan) => ({ ...plan, ...header }));
}

export function deletePlan(id: string): void {
  updatePlan(id, () => null);
}

function updateStops(planId: string, getNextStops: (stops: Stop[]) => Stop[]): void {
  updatePlan(planId, (plan) => ({ ...plan, stops: getNextStops(plan.stops) }));
}

export function addStop(planId: string, ...drafts: StopDraft[]): void {
  updateStops(planId, (stops) => [...stops, ...drafts.map(createStop)]);
}

/**
 * Applies `changes` to the stored `stop`. If another device has deleted it, it is appended again.
 * Returns false, and saves nothing, if that would exceed the stop limit.
 */
export function saveStop(planId: string, stop: Stop, changes: Partial<StopDraft>): boolean {
  const storedStops = findPlan(planId)?.stops ?? [];
  const stops = storedStops.some(({ id }) => id === stop.id) ? storedStops : [...storedStops, stop];
  if (stops.length > PLAN_LIMITS.stops) return false;
  updateStops(planId, () =>
    stops.map((stored) => (stored.id === stop.id ? { ...stored, ...changes } : stored)),
  );
  return true;
}

export function deleteStop(planId: string, stopId: string): void {
  updateStops(planId, (stops) => stops.filter(({ id }) => id !== stopId));
}

export function moveStop(planId: string, stopId: string, toIndex: number): void {
  updateStops(planId, (stops) => {
    const moved = stops.filter(({ id }) => id === stopId);
    const others = stops.filter(({ id }) => id !== stopId);
    return [...others.slice(0, toIndex), ...moved, ...others.slice(toIndex)];
  });
}

/** Puts the stops in the order of `stopIds`, followed by any that it lacks. */
export function orderStops(planId: string, stopIds: string[]): void {
  updateStops(planId, (stops) => [
    ...stopIds.flatMap((stopId) => stops.filter(({ id }) => id === stopId)),
    ...stops.filter(({ id }) => !stopIds.includes(id)),
  ]);
}

/** Moves a stop to the end of another day of its trip. It keeps its id, so that concurrent edits follow it. */
export function moveStopToDay(planId: string, stopId: string, targetPlanId: string): void {
  const stop = findPlan(planId)?.stops.find(({ id }) => id === stopId);
  if (!stop || !findPlan(targetPlanId)) return;
  const moved = { ...stop, move_count: (stop.move_count ?? 0) + 1 };
  // The plans are saved in this order, so an interrupted save can't lose the stop.
  updateStops(targetPlanId, (stops) => [...stops.filter(({ id }) => id !== stopId), moved]);
  deleteStop(planId, stopId);
}
