import { z } from "zod";

import { planSchema, planVersionSchema, stopSchema } from "@/contract/plans";
import { editSchema, refusalSchema } from "@/contract/sync";
import type { ItemChange } from "@/stores/storage/documentStorage";
import { createPersistedStore } from "@/stores/storage/persisted";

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
    /** `saveEntries` changes it in place. */
    entries: z.array(entrySchema),
    /** The highest revision pulled from the server. */
    cursor: z.number(),
  }),
  initial: { entries: [], cursor: 0 },
  listField: "entries",
  resetOnItemLoss: { cursor: 0 },
});

/** What an edit and its sync need to know about all entries, so that they visit only their own. */
interface EntryLookup {
  indexesById: Map<string, number>;
  /** The ids of the entries that are not tombstones. */
  planIds: Set<string>;
  /** The entries that have an `edit`, by id. */
  pendingEntries: Map<string, PlanEntry>;
  latestRevision: number;
}

const lookupCache = new WeakMap<PlanEntry[], EntryLookup>();

function updateLookup(lookup: EntryLookup, entry: PlanEntry, index: number): void {
  lookup.indexesById.set(entry.id, index);
  if (entry.plan) lookup.planIds.add(entry.id);
  else lookup.planIds.delete(entry.id);
  if (entry.edit) lookup.pendingEntries.set(entry.id, entry);
  else lookup.pendingEntries.delete(entry.id);
  lookup.latestRevision = Math.max(lookup.latestRevision, entry.revision);
}

/** Built once for each `entries` array, which only a load, an erasure, a recovery or a conflict replaces. */
export function getEntryLookup(): EntryLookup {
  const { entries } = usePlannerStore.getState();
  let lookup = lookupCache.get(entries);
  if (!lookup) {
    lookup = {
      indexesById: new Map(),
      planIds: new Set(),
      pendingEntries: new Map(),
      latestRevision: 0,
    };
    for (const [index, entry] of entries.entries()) updateLookup(lookup, entry, index);
    lookupCache.set(entries, lookup);
  }
  return lookup;
}

export function findEntry(id: string): PlanEntry | undefined {
  const index = getEntryLookup().indexesById.get(id);
  return index === undefined ? undefined : usePlannerStore.getState().entries[index];
}

/** Replaces the stored entries that have the same ids and appends the others, each in constant time. */
export function saveEntries(entries: PlanEntry[]): void {
  const lookup = getEntryLookup();
  const changes: ItemChange[] = [];
  for (const entry of entries) {
    const index = lookup.indexesById.get(entry.id) ?? lookup.indexesById.size;
    updateLookup(lookup, entry, index);
    changes.push({ index, item: entry });
  }
  usePlannerStore.setItems(changes);
}
