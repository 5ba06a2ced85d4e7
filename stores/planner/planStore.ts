import { z } from "zod";

import { planSchema, planVersionSchema, stopSchema } from "@/contract/plans";
import { editSchema, refusalSchema } from "@/contract/sync";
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
    /** `saveEntries` replaces its items in place. */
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
  /** The entries that have an `edit`, by id. */
  pendingEntries: Map<string, PlanEntry>;
  latestRevision: number;
  /** The cursor after the latest pull into these entries. It can be ahead of the saved one. */
  cursor?: number;
}

const lookupCache = new WeakMap<PlanEntry[], EntryLookup>();

function updateLookup(lookup: EntryLookup, entry: PlanEntry, index: number): void {
  lookup.indexesById.set(entry.id, index);
  if (entry.edit) lookup.pendingEntries.set(entry.id, entry);
  else lookup.pendingEntries.delete(entry.id);
  lookup.latestRevision = Math.max(lookup.latestRevision, entry.revision);
}

/** Built once for each `entries` array, which is replaced when an entry is added or removed. */
export function getEntryLookup(): EntryLookup {
  const { entries } = usePlannerStore.getState();
  let lookup = lookupCache.get(entries);
  if (!lookup) {
    lookup = { indexesById: new Map(), pendingEntries: new Map(), latestRevision: 0 };
    for (const [index, entry] of entries.entries()) updateLookup(lookup, entry, index);
    lookupCache.set(entries, lookup);
  }
  return lookup;
}

export function findEntry(id: string): PlanEntry | undefined {
  const index = getEntryLookup().indexesById.get(id);
  return index === undefined ? undefined : usePlannerStore.getState().entries[index];
}

/** Replaces the stored entries that have the same ids, each in constant time, and appends the others. */
export function saveEntries(savedEntries: PlanEntry[]): void {
  const lookup = getEntryLookup();
  const newEntries: PlanEntry[] = [];
  for (const entry of savedEntries) {
    const index = lookup.indexesById.get(entry.id);
    if (index === undefined) {
      newEntries.push(entry);
    } else {
      updateLookup(lookup, entry, index);
      usePlannerStore.replaceItem(index, entry);
    }
  }
  if (newEntries.length > 0)
    usePlannerStore.setState(({ entries }) => ({ entries: [...entries, ...newEntries] }));
}

export function removeEntry(id: string): void {
  usePlannerStore.setState(({ entries }) => ({
    entries: entries.filter((entry) => entry.id !== id),
  }));
}
