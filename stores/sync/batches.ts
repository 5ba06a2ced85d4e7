import { MAX_JSON_BODY_BYTES } from "@/contract/endpoint";
import { countJsonBytes, type Edit } from "@/contract/sync";

interface BatchOptions<Change> {
  maxChangeCount: number;
  listPendingChanges(): Change[];
  isDeletion(change: Change): boolean;
  /** Sends `batch` and stores its results. Resolves to the changes that got none, if any. */
  pushBatch(batch: Change[]): Promise<Change[] | void>;
}

export function exceedsBodyLimit(changes: unknown[]): boolean {
  return countJsonBytes({ changes }) > MAX_JSON_BODY_BYTES;
}

/** The longest prefix of `changes` that fits in one request, and at least the first change. */
function getFirstBatch<Change>(changes: Change[], maxChangeCount: number): Change[] {
  const batch: Change[] = [];
  let byteCount = countJsonBytes({ changes: [] });
  for (const change of changes.slice(0, maxChangeCount)) {
    byteCount += countJsonBytes(change) + ",".length;
    if (byteCount > MAX_JSON_BODY_BYTES && batch.length > 0) break;
    batch.push(change);
  }
  return batch;
}

/** Pushes each pending edit once. Deletions come first, since they free quota for new items. */
export async function pushInBatches<Change extends { edit: Edit }>({
  maxChangeCount,
  listPendingChanges,
  isDeletion,
  pushBatch,
}: BatchOptions<Change>): Promise<void> {
  const attemptedEditIds = new Set<string>();
  while (true) {
    const changes = listPendingChanges().filter(({ edit }) => !attemptedEditIds.has(edit.id));
    if (changes.length === 0) return;
    const saves = changes.filter((change) => !isDeletion(change));
    const batch = getFirstBatch([...changes.filter(isDeletion), ...saves], maxChangeCount);
    const unansweredChanges = await pushBatch(batch);
    for (const [index, change] of batch.entries()) {
      // The first change always counts, so that the loop ends.
      if (index === 0 || !unansweredChanges?.includes(change)) attemptedEditIds.add(change.edit.id);
    }
  }
}
