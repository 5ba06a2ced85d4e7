import {
  changePlans,
  listPlans,
  PLAN_CHANGES_PER_REQUEST,
  type PlanResult,
  type PlanVersion,
} from "@/contract/plans";
import { hasChanges } from "@/services/planner/threeWayMerge";
import { getFirstBatch } from "@/stores/sync/batches";
import type { ShowMessage, SendRequest, SyncChannel } from "@/stores/sync/channel";

import { findChangedStops, type LocalEdit, mergeMovedStops } from "./movedStops";
import { applyResult, getMergeBase, markAsLost, markAsSent, type SentChange } from "./planMerge";
import { findEntry, getEntryLookup, saveEntries, usePlannerStore } from "./planStore";

const CONFLICT_MESSAGE = "다른 기기에서도 고친 일정이 있어서 둘 다 남겼어요";
const REFUSAL_MESSAGE = "계정에 저장하지 못한 일정이 있어요. 내 일정에서 확인해 주세요";
const TOO_LARGE: PlanResult = { outcome: "refused", reason: "too_large" };

/** Deletions come first, since they free quota for new plans. */
function listPendingChanges(): SentChange[] {
  const changes = [...getEntryLookup().pendingEntries.values()].flatMap(
    ({ id, revision, plan, edit, isResend }) =>
      edit ? { id, revision, plan, edit, is_resend: isResend } : [],
  );
  return [...changes.filter(({ plan }) => !plan), ...changes.filter(({ plan }) => plan)];
}

function markBatchAsSent(batch: SentChange[]): void {
  saveEntries(batch.flatMap(({ id }) => findEntry(id) ?? []).map(markAsSent));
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
  mergeMovedStops(
    batch.map(({ id }) => id),
    findChangedStops(localEdits),
  );
  for (const message of messages) showMessage(message);
}

async function pushChanges(sendRequest: SendRequest, showMessage: ShowMessage): Promise<void> {
  const attemptedEditIds = new Set<string>();
  while (true) {
    const changes = listPendingChanges().filter(({ edit }) => !attemptedEditIds.has(edit.id));
    const [firstChange] = changes;
    if (!firstChange) return;
    const batch = getFirstBatch(changes, PLAN_CHANGES_PER_REQUEST);
    if (batch.length === 0) {
      attemptedEditIds.add(firstChange.edit.id);
      storeResults([firstChange], { [firstChange.id]: TOO_LARGE }, showMessage);
      continue;
    }
    markBatchAsSent(batch);
    const { results } = await sendRequest(changePlans, { body: { changes: batch } });
    // A full response leaves the last changes without a result, but never the first.
    for (const { id, edit } of batch) {
      if (results[id] || id === firstChange.id) attemptedEditIds.add(edit.id);
    }
    storeResults(batch, results, showMessage);
  }
}

/** An entry with an unconfirmed edit is skipped, and resolved when it is pushed. */
function shouldStoreVersion(version: PlanVersion): boolean {
  const entry = findEntry(version.id);
  return !entry || (!entry.edit && hasChanges(entry, version));
}

async function pullChanges(sendRequest: SendRequest): Promise<void> {
  const query = { cursor: String(usePlannerStore.getState().cursor) };
  const { items, next_cursor } = await sendRequest(listPlans, { query });
  const cursor = items.at(-1)?.revision;
  if (!cursor) return;
  saveEntries(items.filter(shouldStoreVersion));
  usePlannerStore.setState({ cursor });
  mergeMovedStops(items.map(({ id }) => id));
  if (next_cursor) await pullChanges(sendRequest);
}

export const planChannel: SyncChannel = {
  // A rejected plan is retried by the next run but does not trigger one.
  subscribe: (listener) =>
    usePlannerStore.subscribe(() => {
      for (const { refusal } of getEntryLookup().pendingEntries.values())
        if (!refusal) return listener();
    }),
  hasUnsyncedChanges: () => getEntryLookup().pendingEntries.size > 0,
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
    // Pulling first brings in the day that a stop has moved to, before an edit of it is merged.
    await pullChanges(sendRequest);
    await pushChanges(sendRequest, showMessage);
  },
};
