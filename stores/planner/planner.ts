import { randomUUID } from "expo-crypto";
import { z } from "zod";

import {
  type Plan,
  PLAN_LIMITS,
  type PlanHeader,
  planVersionSchema,
  type Stop,
} from "@/contract/plans";
import { editSchema, refusalSchema } from "@/contract/sync";
import type { StopDraft } from "@/services/planner/stopDrafts";

import { createPersistedStore } from "@/stores/storage/persisted";
import { createEdit, isGuestData } from "@/stores/sync/edits";

const entrySchema = planVersionSchema.extend({
  /** Present until the server has confirmed this device's changes. */
  edit: editSchema.optional(),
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

function createStop({ name, lat = null, lng = null, time = null, memo = "" }: StopDraft): Stop {
  return { id: randomUUID(), name, lat, lng, time, memo };
}

export function createPlanEntry(plan: Plan): PlanEntry {
  return { id: randomUUID(), revision: 0, plan, edit: createEdit() };
}

export function canCreatePlan(): boolean {
  return usePlannerStore.getState().entries.filter(({ plan }) => plan).length < PLAN_LIMITS.plans;
}

/** Returns the new plan's id. */
export function createPlan(header: PlanHeader, stops: readonly StopDraft[] = []): string {
  const entry = createPlanEntry({ ...header, stops: stops.map(createStop) });
  usePlannerStore.setState(({ entries }) => ({ entries: [...entries, entry] }));
  return entry.id;
}

/** Deletes the plan when `getNextPlan` returns null. */
function updatePlan(id: string, getNextPlan: (plan: Plan) => Plan | null): void {
  usePlannerStore.setState(({ entries }) => ({
    entries: entries.flatMap((entry) => {
      if (entry.id !== id || !entry.plan) return [entry];
      const plan = getNextPlan(entry.plan);
      if (!plan && isGuestData()) return [];
      return [{ id, revision: entry.revision, plan, edit: createEdit(entry.edit) }];
    }),
  }));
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

export function addStop(planId: string, draft: StopDraft): void {
  updateStops(planId, (stops) => [...stops, createStop(draft)]);
}

/**
 * Applies `changes` to the stored `stop`. If another device has deleted it, it is appended again.
 * Returns false, and saves nothing, if that would exceed the stop limit.
 */
export function saveStop(planId: string, stop: Stop, changes: Partial<StopDraft>): boolean {
  const entry = usePlannerStore.getState().entries.find(({ id }) => id === planId);
  const storedStops = entry?.plan?.stops ?? [];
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
