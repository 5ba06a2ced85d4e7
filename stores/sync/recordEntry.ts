import { z } from "zod";

import { getChangedFields } from "@/contract/changedFields";
import {
  type RecordChange,
  type RecordFields,
  type RecordResult,
  type RecordVersion,
  recordVersionSchema,
} from "@/contract/records";
import { editSchema, refusalSchema } from "@/contract/sync";

import { createEdit, isSameEdit } from "./edits";

export const recordEntrySchema = recordVersionSchema.omit({ collection: true }).extend({
  /** Present until the server has confirmed this device's changes. */
  pending: z
    .object({
      edit: editSchema,
      /** The server's value at `revision`. */
      base: recordVersionSchema.shape.value,
      /** Present once the server may differ from `base`: after a request or a restore. */
      sentFields: z.array(z.string()).optional(),
      refusal: refusalSchema.optional(),
    })
    .optional(),
});
export type RecordEntry = z.infer<typeof recordEntrySchema>;

/** A null field that `base` lacks is unchanged, so a guest's empty field clears nothing. */
export function listChangedFields({ value, pending }: RecordEntry): string[] {
  if (!pending || !value) return [];
  const base = pending.base ?? {};
  const differentFields = Object.keys(getChangedFields(base, value)).filter(
    (name) => value[name] !== null || name in base,
  );
  return [...new Set([...(pending.sentFields ?? []), ...differentFields])];
}

/** Drops a pending change that nets to nothing and was never sent. */
function dropEmptyChange(entry: RecordEntry): RecordEntry {
  const { key, revision, value, pending } = entry;
  if (!pending || pending.sentFields) return entry;
  const isCreatedOrDeleted = (value === null) !== (pending.base === null);
  if (isCreatedOrDeleted || listChangedFields(entry).length > 0) return entry;
  return { key, revision, value: pending.base };
}

export function editEntry(entry: RecordEntry, value: RecordFields | null): RecordEntry {
  const { edit, refusal, ...pending } = entry.pending ?? { base: entry.value };
  return dropEmptyChange({
    ...entry,
    value,
    pending: { ...pending, edit: createEdit(edit) },
  });
}

/** Keeps `entry` pending until the server confirms it, even if its changes are reverted. */
export function requireConfirmation(entry: RecordEntry): RecordEntry {
  const pending = entry.pending ?? { edit: createEdit(), base: entry.value };
  return { ...entry, pending: { ...pending, sentFields: listChangedFields(entry) } };
}

/**
 * Replays the pending changes of `entry` on the server's `latest` version. If they conflict with it,
 * `entry` keeps its revision, from which the server detects the conflict at the next push.
 */
export function rebaseEntry(entry: RecordEntry, latest: RecordVersion): RecordEntry {
  const { key, value, pending } = entry;
  const { revision, value: base } = latest;
  if (!pending) return { key, revision, value: base };
  const localFields = listChangedFields(entry);
  const remoteFields = Object.keys(getChangedFields(pending.base ?? {}, base ?? {}));
  const hasConflict = remoteFields.some((name) => !value || localFields.includes(name));
  if (hasConflict) return requireConfirmation(entry);
  const changes = localFields.map((name) => [name, value?.[name]]);
  const rebased = value && base ? { ...base, ...Object.fromEntries(changes) } : value;
  return dropEmptyChange({ key, revision, value: rebased, pending: { ...pending, base } });
}

/** Applies the server's `result` for `sent`. Changes made during the request stay pending. */
export function confirmEntry(
  entry: RecordEntry,
  sent: RecordChange,
  result: RecordResult,
): RecordEntry {
  const { pending } = entry;
  if (!pending) return entry;
  if (result.refusal) {
    const hasNewerEdit = !isSameEdit(pending.edit, sent.edit);
    return hasNewerEdit ? entry : { ...entry, pending: { ...pending, refusal: result.refusal } };
  }
  const remainder = dropEmptyChange({
    ...entry,
    pending: { edit: pending.edit, base: sent.value },
  });
  return rebaseEntry(remainder, result);
}
