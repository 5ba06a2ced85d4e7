import { PLAN_CHANGES_PER_REQUEST } from "@/contract/plans";
import { JSON_BODY_LIMIT } from "@/contract/sync";

function countJsonBytes(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

/** The longest prefix of `changes` that fits in one request. Empty when the first is too large. */
export function getFirstBatch<Change>(changes: Change[]): Change[] {
  const batch: Change[] = [];
  let byteCount = countJsonBytes({ changes: [] });
  for (const change of changes.slice(0, PLAN_CHANGES_PER_REQUEST)) {
    byteCount += countJsonBytes(change) + ",".length;
    if (byteCount > JSON_BODY_LIMIT) break;
    batch.push(change);
  }
  return batch;
}
