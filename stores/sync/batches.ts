import { MAX_JSON_BODY_BYTES } from "@/contract/endpoint";
import { countJsonBytes } from "@/contract/sync";

/** The longest prefix of `changes` that fits in one request. Empty when the first is too large. */
export function getFirstBatch<Change>(changes: Change[], maxChangeCount: number): Change[] {
  const batch: Change[] = [];
  let byteCount = countJsonBytes({ changes: [] });
  for (const change of changes.slice(0, maxChangeCount)) {
    byteCount += countJsonBytes(change) + ",".length;
    if (byteCount > MAX_JSON_BODY_BYTES) break;
    batch.push(change);
  }
  return batch;
}
