import {
  changeRecords,
  listRecords,
  type RecordChange,
  RECORDS_PER_REQUEST,
  type RecordVersion,
} from "@/contract/records";

import { pushInBatches } from "./batches";
import type { SendRequest, ShowMessage, SyncChannel } from "./channel";
import { pullPages } from "./cursor";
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

function listPendingChanges(): RecordChange[] {
  return findEntries(({ pending }) => pending).flatMap((entry) => {
    const { pending, ...version } = entry;
    return pending
      ? { ...version, edit: pending.edit, changed_fields: listChangedFields(entry) }
      : [];
  });
}

async function sendBatch(sendRequest: SendRequest, changes: RecordChange[]): Promise<void> {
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

function pushChanges(sendRequest: SendRequest, showMessage: ShowMessage): Promise<void> {
  return pushInBatches({
    maxChangeCount: RECORDS_PER_REQUEST,
    listPendingChanges,
    isDeletion: ({ value }) => !value,
    async pushBatch(batch) {
      const previousRefusalCount = countRefusals();
      await sendBatch(sendRequest, batch);
      if (countRefusals() > previousRefusalCount) showMessage(REFUSAL_MESSAGE);
    },
  });
}

function storeVersions(versions: RecordVersion[]): void {
  updateEntries(
    versions.map((latest) => ({ ...latest, getNextEntry: (entry) => rebaseEntry(entry, latest) })),
  );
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
    await pullPages(useRecordStore, (query) => sendRequest(listRecords, { query }), storeVersions);
  },
};
