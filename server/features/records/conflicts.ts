import { isDeepStrictEqual } from "node:util";

import type { Collection } from "@/contract/collections";
import type { RecordChange, RecordFields } from "@/contract/records";

import type { RecordRow } from "./tables";

export function addLinkedFields(
  change: RecordChange,
  { linkedFields = [] }: Collection,
): RecordChange {
  if (!linkedFields.some((name) => change.changed_fields.includes(name))) return change;
  return { ...change, changed_fields: [...change.changed_fields, ...linkedFields] };
}

/** Extends `change` to keep, in `conflict_copy`, each value that it overwrites without having seen it. */
export function addConflictCopy(
  change: RecordChange,
  { value: storedValue, field_revisions }: RecordRow,
  { conflictFields = [] }: Collection,
): RecordChange {
  const { value, changed_fields, revision } = change;
  if (!value || !storedValue) return change;
  const conflictingFields = conflictFields.filter(
    (name) =>
      changed_fields.includes(name) &&
      (field_revisions[name] ?? 0) > revision &&
      !isDeepStrictEqual(value[name], storedValue[name]),
  );
  if (conflictingFields.length === 0) return change;
  const conflict_copy = {
    ...(storedValue.conflict_copy as RecordFields | null | undefined),
    ...Object.fromEntries(conflictingFields.map((name) => [name, storedValue[name]])),
  };
  return {
    ...change,
    value: { ...value, conflict_copy },
    changed_fields: [...changed_fields, "conflict_copy"],
  };
}
