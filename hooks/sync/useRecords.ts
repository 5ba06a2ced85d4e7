import type { CollectionName } from "@/contract/collections";
import { getRecords, type Records } from "@/stores/sync/records";
import { useRecordStore } from "@/stores/sync/recordStore";

/** The records of `collection` by key. Their order differs between phones, so sort by a field. */
export function useRecords<Name extends CollectionName>(collection: Name): Records<Name> {
  return useRecordStore((state) => getRecords(collection, state));
}
