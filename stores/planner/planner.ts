import { randomUUID } from "expo-crypto";
import { z } from "zod";

import {
  type Plan,
  PLAN_LIMITS,
  type PlanHeader,
  planSchema,
  planVersionSchema,
  type Stop,
  stopSchema,
} from "@/contract/plans";
import { editSchema, refusalSchema } from "@/contract/sync";
import type { StopDraft } from "@/services/planner/stopDrafts";

import { createPersistedStore } from "@/stores/storage/persisted";
import { createEdit, isGuestData } from "@/stores/sync/edits";

/** Keeps the fields of a newer app, so that they follow a stop to another day. */
const storedPlanSchema = planSchema.extend({ stops: z.array(stopSchema.loose()) }).loose();

const entrySchema = planVersionSchema.extend({
  plan: storedPlanSchema.nullable(),
  /** Present until the server has confirmed this device's changes. */
  edit: editSchema.optional(),
  /** The plan at `revision`, kept with `edit` for merging. */
  base: storedPlanSchema.optional(),
  /** The latest versions that were sent without a response. The server may have saved any of them. */
  sentVersions: z.array(z.object({ count: z.number(), plan: storedPlanSchema })).optional(),
  /** Why the server rejected `edit`. */
  refusal: refusalSchema.optional(),
  /** `edit` only resends `revision`, which a restore has lost. */
  isResend: z.boolean().optional(),
});
export type PlanEntry = z.infer<typeof entrySchema>;

export const usePlannerStore = createPersistedStore({
  name: "planner",
  scope: "account",
  version: 1,
  schema: z.object({
    entries: z.array(entrySchema),
    /** The highest revision pulled from the server. */
    cursor: z.number(),
  }),
  initial: { entries: [], cursor: 0 },
  listField: "entries",
  resetOnItemLoss: { cursor: 0 },
});

function createStop(draft: StopDraft): Stop {
  const { name, lat = null, lng = null, time = null, memo = "", sight_id } = draft;
  return { id: randomUUID(), name, lat, lng, time, memo, ...(sight_id && { sight_id }) };
}

export function createPlanEntry(plan: Plan): PlanEntry {
  return { id: randomUUID(), revision: 0, plan, edit: createEdit() };
}

export function findPlan(id: string): Plan | undefined {
  return usePlannerStore.getState().entries.find((entry) => entry.id === id)?.plan ?? undefined;
}

export function canCreatePlans(newPlanCount: number): boolean {
  const planCount = usePlannerStore.getState().entries.filter(({ plan }) => plan).length;
  return planCount + newPlanCount <= PLAN_LIMITS.plans;
}

/** Creates or replaces the plan `id`, or deletes it when `plan` is null. */
function setPlan(id: string, plan: Plan | null): void {
  usePlannerStore.setState(({ entries }) => {
    const stored = entries.find((entry) => entry.id === id);
    if (!stored) return { entries: [...entries, { id, revision: 0, plan, edit: createEdit() }] };
    if (!plan && isGuestData()) return { entries: entries.filter((entry) => entry !== stored) };
    const { revision, edit, sentVersions } = stored;
    const base = edit ? stored.base : (stored.plan ?? undefined);
    const edited = { id, revision, plan, edit: createEdit(edit), base, sentVersions };
    return { entries: entries.map((entry) => (entry === stored ? edited : entry)) };
  });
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
  deleteStop(planId, stopId);
  updateStops(targetPlanId, (stops) => [...stops.filter(({ id }) => id !== stopId), moved]);
}
