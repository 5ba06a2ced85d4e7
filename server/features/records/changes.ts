import { findCollection } from "@/contract/collections";
import { MAX_RECORD_BYTES, type RecordChange, type RecordResult } from "@/contract/records";
import { countJsonBytes, type Refusal } from "@/contract/sync";
import type { Context } from "@/server/context";
import { addCheckpoint } from "@/server/services/restore/checkpointFiles";
import { runSyncTransaction, type SyncState } from "@/server/services/sync/receipts";

import { loadBatch, type RecordBatch } from "./batch";
import { resolveConflicts } from "./conflicts";
import { mergeChange } from "./merge";
import { endTripShares } from "./tripShares";

/** Returns the reason if `change` is refused. */
function applyChange(
  batch: RecordBatch,
  { receipts, revisions }: SyncState,
  change: RecordChange,
): Refusal | undefined {
  const { edit } = change;
  const collection = findCollection(change.collection);
  if (!collection) return "invalid";
  if (receipts.isApplied(edit)) return undefined;

  const stored = batch.getRow(change);
  // After a lost response, the device doesn't know the revision that its own change produced.
  const receiptRevision = receipts.getReceipt(edit)?.revision ?? 0;
  const revision = Math.max(change.revision, receiptRevision);
  const resolved = resolveConflicts(change, stored, collection, receiptRevision);
  const merged = resolved ? mergeChange(stored, { ...resolved, revision }, revisions) : stored;
  if (merged === stored) {
    receipts.addReceipt({ ...edit, revision });
    return undefined;
  }

  // A field from a newer app is refused instead of stripped, so that the phone keeps it.
  const parsed = collection.schema.strict().nullable().safeParse(merged.value);
  if (!parsed.success) return "invalid";
  if (countJsonBytes(parsed.data) > MAX_RECORD_BYTES) return "too_large";
  const isFull = batch.getRecordCount(change.collection) >= collection.maxRecords;
  if (isFull && merged.value && !stored.value) return "too_many";

  batch.setRow({ ...merged, value: parsed.data });
  receipts.addReceipt({ ...edit, revision: merged.revision });
  return undefined;
}

export async function applyRecordChanges(
  context: Context,
  userId: string,
  changes: RecordChange[],
): Promise<RecordResult[]> {
  let hasEndedShare = false;
  const committedResults = await runSyncTransaction(
    context,
    userId,
    changes,
    async (tx, syncState) => {
      const batch = await loadBatch(tx, userId, changes);
      const results = changes.map((change) => {
        const refusal = applyChange(batch, syncState, change);
        return { ...batch.getRow(change), refusal };
      });
      await batch.saveRows();
      hasEndedShare = await endTripShares(tx, userId, batch.updates);
      return results;
    },
  );
  if (hasEndedShare) await addCheckpoint(context);
  return committedResults;
}
