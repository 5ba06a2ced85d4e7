import { randomUUID } from "node:crypto";

import type { CollectionName, RecordValue } from "@/contract/collections";
import type { RecordChange } from "@/contract/records";

/** Returns the sync change that creates the record `key` in `collection`. */
export function createRecordChange<Name extends CollectionName>(
  collection: Name,
  key: string,
  value: RecordValue<Name>,
): RecordChange {
  const edit = { id: randomUUID(), count: 1 };
  return { collection, key, value, edit, revision: 0, changed_fields: Object.keys(value) };
}
