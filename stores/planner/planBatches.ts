import { MAX_JSON_BODY_BYTES } from "@/contract/endpoint";
import { PLAN_CHANGES_PER_REQUEST } from "@/contract/plans";

function countJsonBytes(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

/** The longest prefix of `changes` that fits in one request. Empty when the first is too large. */
export function getFirstBatch<Change>(changes: Change[]): Change[] {
  const batch: Change[] = [];
  let byteCount = countJsonBytes({ changes: [] });
  for (const change of changes.slice(0, PLAN_CHANGES_PER_REQUEST)) {
    byteCount += countJsonBytes(change) + ",".length;
    if (byteCount > MAX_JSON_BODY_BYTES) break;
    batch.push(change);
  }
  return batch;
}
