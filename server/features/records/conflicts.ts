import { isDeepStrictEqual } from "node:util";

import type { Collection } from "@/contract/collections";
import type { RecordChange, RecordFields } from "@/contract/records";

import type { RecordRow } from "./tables";

interface ConflictCopies {
  /** The copy that phones show. */
  conflict_copy?: RecordFields | null;
  /** The copies that follow it, oldest first. */
  queued_copies?: RecordFields[] | null;
}

function addLinkedFields(names: string[], { linkedFields = [] }: Collection): string[] {
  return linkedFields.some((name) => names.includes(name)) ? [...names, ...linkedFields] : names;
}

/** Returns only the fields that change, so `conflict_copy` keeps its revision while it is shown. */
function updateCopies(
  { conflict_copy, queued_copies }: ConflictCopies,
  newCopy: RecordFields,
  isShownCopyCleared: boolean,
): ConflictCopies {
  const hasNewCopy = Object.keys(newCopy).length > 0;
  if (!hasNewCopy && !isShownCopyCleared) return {};
  const queue = [...(queued_copies ?? []), ...(hasNewCopy ? [newCopy] : [])];
  if (conflict_copy && !isShownCopyCleared) return { queued_copies: queue };
  return { conflict_copy: queue[0] ?? null, queued_copies: queue.slice(1) };
}

/**
 * Extends `change` to keep a copy of each value that it overwrites without having seen it. Returns
 * undefined for a deletion of such values. `receiptRevision` is that of the device's previous change.
 */
export function resolveConflicts(
  change: RecordChange,
  { value: storedValue, field_revisions }: RecordRow,
  collection: Collection,
  receiptRevision: number,
): RecordChange | undefined {
  const { value } = change;
  const unseenFields = Object.entries(field_revisions)
    .filter(([, revision]) => revision > change.revision && revision !== receiptRevision)
    .map(([name]) => name);
  const hasSeenCopy = (field_revisions.conflict_copy ?? 0) <= change.revision;
  const hasUnseenValue = unseenFields.length > 0 || (!!storedValue?.conflict_copy && !hasSeenCopy);
  if (!value) return hasUnseenValue ? undefined : change;
  if (!storedValue) return change;

  const changedFields = addLinkedFields(change.changed_fields, collection);
  const conflictingFields = unseenFields.filter(
    (name) =>
      collection.conflictFields?.includes(name) &&
      changedFields.includes(name) &&
      !isDeepStrictEqual(value[name], storedValue[name]),
  );
  const newCopy = Object.fromEntries(
    addLinkedFields(conflictingFields, collection).map((name) => [name, storedValue[name]]),
  );
  const clearsCopy = changedFields.includes("conflict_copy") && !value.conflict_copy;
  const copyChanges = updateCopies(storedValue, newCopy, hasSeenCopy && clearsCopy);
  return {
    ...change,
    value: { ...value, ...copyChanges },
    changed_fields: [
      ...changedFields.filter((name) => name !== "conflict_copy" && name !== "queued_copies"),
      ...Object.keys(copyChanges),
    ],
  };
}
