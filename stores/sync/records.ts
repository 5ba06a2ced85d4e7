import { type CollectionName, COLLECTIONS, type RecordValue } from "@/contract/collections";
import { MAX_RECORD_BYTES, type RecordFields, recordKeyField } from "@/contract/records";
import { countJsonBytes, type Refusal } from "@/contract/sync";
import { getChangedFields } from "@/contract/changedFields";

import { editEntry, type RecordEntry } from "./recordEntry";
import { type RecordState, selectEntries, updateEntries, useRecordStore } from "./recordStore";

export type Records<Name extends CollectionName> = ReadonlyMap<string, RecordValue<Name>>;

const parsedValueCache = new WeakMap<RecordFields, RecordFields | undefined>();
const recordsCache = new WeakMap<RecordEntry[], ReadonlyMap<string, unknown>>();

function parseValue(collection: CollectionName, value: RecordFields): RecordFields | undefined {
  if (!parsedValueCache.has(value))
    parsedValueCache.set(value, COLLECTIONS[collection].schema.safeParse(value).data);
  return parsedValueCache.get(value);
}

function parseEntries(collection: CollectionName, entries: RecordEntry[]): Map<string, unknown> {
  const records = new Map<string, unknown>();
  for (const { key, value } of entries) {
    const parsedValue = value && parseValue(collection, value);
    if (parsedValue) records.set(key, parsedValue);
  }
  return records;
}

/**
 * Returns the records of `collection` by key, as the same map until one of them changes. A record
 * that only a newer app's schema accepts is omitted.
 */
export function getRecords<Name extends CollectionName>(
  collection: Name,
  state: RecordState = useRecordStore.getState(),
): Records<Name> {
  const entries = selectEntries(state, collection);
  if (!recordsCache.has(entries)) recordsCache.set(entries, parseEntries(collection, entries));
  return recordsCache.get(entries) as Records<Name>;
}

/**
 * Sets `fields` of the record `key`, creating it if necessary. Null clears a field, and undefined
 * leaves it unchanged. Returns the reason if the record was not saved.
 */
export function saveRecord<Name extends CollectionName>(
  collection: Name,
  key: string,
  fields: Partial<RecordValue<Name>>,
): Refusal | undefined {
  const entries = selectEntries(useRecordStore.getState(), collection).filter(({ value }) => value);
  const current = entries.find((entry) => entry.key === key)?.value;
  if (!current && entries.length >= COLLECTIONS[collection].maxRecords) return "too_many";
  const value = { ...current, ...getChangedFields<RecordFields>(current ?? {}, fields) };
  if (!recordKeyField.safeParse(key).success || !parseValue(collection, value)) return "invalid";
  if (countJsonBytes(value) > MAX_RECORD_BYTES) return "too_large";
  updateEntries([{ collection, key, getNextEntry: (entry) => editEntry(entry, value) }]);
  return undefined;
}

export function deleteRecord(collection: CollectionName, ...keys: string[]): void {
  updateEntries(
    keys.map((key) => ({ collection, key, getNextEntry: (entry) => editEntry(entry, null) })),
  );
}
