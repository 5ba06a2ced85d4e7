import type { RecordChange, RecordFields } from "@/contract/records";
import type { Revisions } from "@/server/services/sync/revisions";

import type { RecordRow } from "./tables";

function mergeDeletion(row: RecordRow, change: RecordChange, revisions: Revisions): RecordRow {
  const isBaseLost = revisions.isLost(change.revision);
  if (!row.value && !isBaseLost) return row;
  const revision = revisions.allocateRevision();
  const deletion_revision = Math.max(
    row.deletion_revision,
    isBaseLost ? change.revision : revision,
  );
  return { ...row, revision, value: null, field_revisions: {}, deletion_revision };
}

function mergeFields(row: RecordRow, change: RecordChange, revisions: Revisions): RecordRow {
  const isBaseLost = revisions.isLost(change.revision);
  const isResend = isBaseLost && change.changed_fields.length === 0;
  if (isResend && change.revision <= row.deletion_revision) return row;

  const revision = revisions.allocateRevision();
  const value: RecordFields = { ...row.value };
  const field_revisions = { ...row.field_revisions };
  for (const [name, fieldValue] of Object.entries(change.value ?? {})) {
    const isChanged = change.changed_fields.includes(name);
    const isRecovered = isBaseLost && change.revision > (field_revisions[name] ?? 0);
    if (row.value && !isChanged && !isRecovered) continue;
    value[name] = fieldValue;
    field_revisions[name] = isChanged ? revision : change.revision;
  }
  return { ...row, revision, value, field_revisions };
}

/** Returns the row after `change`, or `row` itself if the change has no effect. */
export function mergeChange(row: RecordRow, change: RecordChange, revisions: Revisions): RecordRow {
  return change.value ? mergeFields(row, change, revisions) : mergeDeletion(row, change, revisions);
}
