import { z } from "zod";

import { createPersistedStore } from "@/stores/storage/persisted";

import { type RecordEntry, recordEntrySchema } from "./recordEntry";

const stateSchema = z.object({
  /** Includes the collections and fields of newer apps, since `cursor` has passed them. */
  collections: z.array(z.object({ name: z.string(), entries: z.array(recordEntrySchema) })),
  /** The highest revision pulled from the server. */
  cursor: z.number(),
});
export type RecordState = z.infer<typeof stateSchema>;

export const useRecordStore = createPersistedStore({
  name: "records",
  scope: "account",
  version: 1,
  schema: stateSchema,
  initial: { collections: [], cursor: 0 },
  listField: "collections",
  resetOnItemLoss: { cursor: 0 },
});

const NO_ENTRIES: RecordEntry[] = [];

export function selectEntries({ collections }: RecordState, collection: string): RecordEntry[] {
  return collections.find(({ name }) => name === collection)?.entries ?? NO_ENTRIES;
}

interface EntryUpdate {
  collection: string;
  key: string;
  /** Receives an entry with a null `value` if `key` is not stored. */
  getNextEntry(entry: RecordEntry): RecordEntry;
}

function applyUpdates(entries: RecordEntry[], updates: EntryUpdate[]): RecordEntry[] {
  const entriesByKey = new Map(entries.map((entry) => [entry.key, entry]));
  for (const { key, getNextEntry } of updates)
    entriesByKey.set(key, getNextEntry(entriesByKey.get(key) ?? { key, revision: 0, value: null }));
  // A record that was deleted before the server stored it needs no tombstone.
  return [...entriesByKey.values()].filter(
    ({ value, pending, revision }) => value || pending || revision > 0,
  );
}

/** Applies `updates` in one state change. Other collections keep their identity. */
export function updateEntries(updates: EntryUpdate[]): void {
  const state = useRecordStore.getState();
  const updatedNames = new Set(updates.map(({ collection }) => collection));
  // A new collection is appended.
  const allNames = [...new Set([...state.collections.map(({ name }) => name), ...updatedNames])];
  useRecordStore.setItems(
    [...updatedNames].map((name) => {
      const ownUpdates = updates.filter(({ collection }) => collection === name);
      const entries = applyUpdates(selectEntries(state, name), ownUpdates);
      return { index: allNames.indexOf(name), item: { name, entries } };
    }),
  );
}
