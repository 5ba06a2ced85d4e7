import {
  changeRecords,
  listRecords,
  type RecordChange,
  RECORDS_PER_REQUEST,
} from "@/contract/records";

import { getFirstBatch } from "./batches";
import type { SendRequest, ShowMessage, SyncChannel } from "./channel";
import {
  confirmEntry,
  listChangedFields,
  rebaseEntry,
  type RecordEntry,
  requireConfirmation,
} from "./recordEntry";
import { updateEntries, useRecordStore } from "./recordStore";
import { findLatestRevision } from "./revisions";

const REFUSAL_MESSAGE = "기록 일부를 계정에 저장하지 못했어요. 이 휴대폰에는 남아 있어요";

function findEntries(
  predicate: (entry: RecordEntry) => unknown,
): (RecordEntry & { collection: string })[] {
  return useRecordStore
    .getState()
    .collections.flatMap(({ name, entries }) =>
      entries.filter(predicate).map((entry) => ({ ...entry, collection: name })),
    );
}

function countRefusals(): number {
  return findEntries(({ pending }) => pending?.refusal).length;
}

/** Deletions come first, since they free quota for new records. */
function listPendingChanges(): RecordChange[] {
  const changes = findEntries(({ pending }) => pending).flatMap((entry) => {
    const { pending, ...version } = entry;
    return pending
      ? { ...version, edit: pending.edit, changed_fields: listChangedFields(entry) }
      : [];
  });
  return [...changes.filter(({ value }) => !value), ...changes.filter(({ value }) => value)];
}

async function pushBatch(sendRequest: SendRequest, changes: RecordChange[]): Promise<void> {
  updateEntries(changes.map((change) => ({ ...change, getNextEntry: requireConfirmation })));
  const { results } = await sendRequest(changeRecords, { body: { changes } });
  updateEntries(
    changes.flatMap((change, index) => {
      const result = results[index];
      if (!result) return [];
      return {
        ...change,
        getNextEntry: (entry: RecordEntry) => confirmEntry(entry, change, result),
      };
    }),
  );
}

async function pushChanges(sendRequest: SendRequest, showMessage: ShowMessage): Promise<void> {
  const attemptedEditIds = new Set<string>();
  while (true) {
    const changes = listPendingChanges().filter(({ edit }) => !attemptedEditIds.has(edit.id));
    const batch = getFirstBatch(changes, RECORDS_PER_REQUEST);
    if (batch.length === 0) return;
    for (const { edit } of batch) attemptedEditIds.add(edit.id);
    const previousRefusalCount = countRefusals();
    await pushBatch(sendRequest, batch);
    if (countRefusals() > previousRefusalCount) showMessage(REFUSAL_MESSAGE);
  }
}

async function pullChanges(sendRequest: SendRequest): Promise<void> {
  const query = { cursor: String(useRecordStore.getState().cursor) };
  const { items, next_cursor } = await sendRequest(listRecords, { query });
  const cursor = items.at(-1)?.revision;
  if (!cursor) return;
  updateEntries(
    items.map((latest) => ({ ...latest, getNextEntry: (entry) => rebaseEntry(entry, latest) })),
  );
  useRecordStore.setState({ cursor });
  if (next_cursor) await pullChanges(sendRequest);
}

export const recordChannel: SyncChannel = {
  // A rejected record is retried by the next run but does not trigger one.
  subscribe: (listener) =>
    useRecordStore.subscribe(() => {
      if (findEntries(({ pending }) => pending && !pending.refusal).length > 0) listener();
    }),
  hasUnsyncedChanges: () => findEntries(({ pending }) => pending).length > 0,
  getLatestRevision() {
    const { collections, cursor } = useRecordStore.getState();
    const entries = collections.flatMap((collection) => collection.entries);
    return findLatestRevision(entries, cursor);
  },
  recoverLostData(retainedRevision) {
    const lostEntries = findEntries(({ revision }) => revision > retainedRevision);
    updateEntries(lostEntries.map((entry) => ({ ...entry, getNextEntry: requireConfirmation })));
    useRecordStore.setState(({ cursor }) => ({ cursor: Math.min(cursor, retainedRevision) }));
  },
  async sync(sendRequest, showMessage) {
    await pushChanges(sendRequest, showMessage);
    await pullChanges(sendRequest);
  },
};
