import { hasChanges } from "@/contract/changedFields";
import {
  changePlans,
  listPlans,
  PLAN_CHANGES_PER_REQUEST,
  type PlanResult,
  type PlanVersion,
} from "@/contract/plans";
import { exceedsBodyLimit, pushInBatches } from "@/stores/sync/batches";
import {
  type SendRequest,
  type ShowMessage,
  type SyncChannel,
  syncChannel,
} from "@/stores/sync/channel";
import { pullPages } from "@/stores/sync/cursor";
import { recordChannel } from "@/stores/sync/recordChannel";
import { getTripDaysByPlanId } from "@/stores/trips/tripDays";

import { findChangedStops, type LocalEdit, mergeMovedStops } from "./movedStops";
import { applyResult, getMergeBase, markAsLost, markAsSent, type SentChange } from "./planMerge";
import { findEntry, getEntryLookup, saveEntries, usePlannerStore } from "./planStore";

const CONFLICT_MESSAGE = "다른 기기에서도 고친 일정이 있어서 내 일정에 ‘(사본)’을 남겼어요";
const REFUSAL_MESSAGE = "계정에 저장하지 못한 일정이 있어요. 내 일정에서 확인해 주세요";
const TOO_LARGE: PlanResult = { outcome: "refused", reason: "too_large" };

function listPendingChanges(): SentChange[] {
  return [...getEntryLookup().pendingEntries.values()].flatMap(
    ({ id, revision, plan, edit, isResend }) =>
      edit ? { id, revision, plan, edit, is_resend: isResend } : [],
  );
}

async function sendBatch(
  sendRequest: SendRequest,
  batch: SentChange[],
): Promise<Record<string, PlanResult>> {
  if (exceedsBodyLimit(batch)) return Object.fromEntries(batch.map(({ id }) => [id, TOO_LARGE]));
  saveEntries(batch.flatMap(({ id }) => findEntry(id) ?? []).map(markAsSent));
  const { results } = await sendRequest(changePlans, { body: { changes: batch } });
  return results;
}

function storeResults(
  batch: SentChange[],
  results: Record<string, PlanResult>,
  showMessage: ShowMessage,
): void {
  const messages = new Set<string>();
  const localEdits: LocalEdit[] = [];
  const entries = batch.flatMap((sent) => {
    const entry = findEntry(sent.id);
    const result = results[sent.id];
    if (!entry || !result) return [];
    localEdits.push({ base: getMergeBase(entry, result), plan: entry.plan });
    const replacements = applyResult(entry, sent, result);
    if (replacements.length > 1) messages.add(CONFLICT_MESSAGE);
    if (result.outcome === "refused" && !entry.refusal) messages.add(REFUSAL_MESSAGE);
    return replacements;
  });
  saveEntries(entries);
  // A new array is written atomically. A copy that is stored without its original would be made again.
  if (messages.has(CONFLICT_MESSAGE))
    usePlannerStore.setState((state) => ({ entries: [...state.entries] }));
  mergeMovedStops(
    batch.map(({ id }) => id),
    findChangedStops(localEdits),
  );
  for (const message of messages) showMessage(message);
}

function listPendingDeletions(): SentChange[] {
  return listPendingChanges().filter(({ plan }) => !plan);
}

function pushChanges(
  listChanges: () => SentChange[],
  sendRequest: SendRequest,
  showMessage: ShowMessage,
): Promise<void> {
  return pushInBatches({
    maxChangeCount: PLAN_CHANGES_PER_REQUEST,
    listPendingChanges: listChanges,
    isDeletion: ({ plan }) => !plan,
    async pushBatch(batch) {
      const results = await sendBatch(sendRequest, batch);
      storeResults(batch, results, showMessage);
      // A full response leaves the last changes without a result.
      return batch.filter(({ id }) => !results[id]);
    },
  });
}

/** An entry with an unconfirmed edit is skipped, and resolved when it is pushed. */
function shouldStoreVersion(version: PlanVersion): boolean {
  const entry = findEntry(version.id);
  return !entry || (!entry.edit && hasChanges(entry, version));
}

function storeVersions(versions: PlanVersion[]): void {
  saveEntries(versions.filter(shouldStoreVersion));
  mergeMovedStops(versions.map(({ id }) => id));
}

function mayBelongToUnknownTrip({ id, plan }: PlanVersion): boolean {
  return plan !== null && !findEntry(id)?.plan && !getTripDaysByPlanId().has(id);
}

function pullChanges(sendRequest: SendRequest, syncRecords: () => Promise<void>): Promise<void> {
  return pullPages(
    usePlannerStore,
    async (query) => {
      const page = await sendRequest(listPlans, { query });
      if (page.items.filter(shouldStoreVersion).some(mayBelongToUnknownTrip)) await syncRecords();
      return page;
    },
    storeVersions,
  );
}

/** A rejected plan is retried by the next run but does not trigger one. */
function subscribeToPlans(listener: () => void): () => void {
  return usePlannerStore.subscribe(() => {
    for (const { refusal } of getEntryLookup().pendingEntries.values())
      if (!refusal) return listener();
  });
}

/**
 * A trip is a record and its days are plans, which look like single plans without it. So this channel
 * runs `recordChannel` too: after it deletes days, and before it stores or sends new ones.
 */
export const planAndRecordChannel: SyncChannel = {
  subscribe(listener) {
    const cleanups = [subscribeToPlans(listener), recordChannel.subscribe(listener)];
    return () => cleanups.forEach((cleanup) => cleanup());
  },
  hasUnsyncedChanges: () =>
    getEntryLookup().pendingEntries.size > 0 || recordChannel.hasUnsyncedChanges(),
  getLatestRevision: () =>
    Math.max(usePlannerStore.getState().cursor, getEntryLookup().latestRevision),
  recoverLostData(retainedRevision) {
    usePlannerStore.setState(({ entries, cursor }) => ({
      entries: entries.map((entry) =>
        entry.revision > retainedRevision ? markAsLost(entry) : entry,
      ),
      cursor: Math.min(cursor, retainedRevision),
    }));
  },
  async sync(sendRequest, showMessage) {
    const syncRecords = (): Promise<void> => syncChannel(recordChannel, sendRequest, showMessage);
    await pushChanges(listPendingDeletions, sendRequest, showMessage);
    // Pulling first brings in the day that a stop has moved to, before an edit of it is merged.
    await pullChanges(sendRequest, syncRecords);
    await syncRecords();
    await pushChanges(listPendingChanges, sendRequest, showMessage);
  },
};
