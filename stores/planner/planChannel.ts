import {
  changePlans,
  listPlans,
  PLAN_CHANGES_PER_REQUEST,
  type PlanResult,
} from "@/contract/plans";
import { getFirstBatch } from "@/stores/sync/batches";
import type { ShowMessage, SendRequest, SyncChannel } from "@/stores/sync/channel";

import { findChangedStops, type LocalEdit, mergeMovedStops } from "./movedStops";
import {
  applyResult,
  getMergeBase,
  markAsLost,
  markAsSent,
  mergeVersions,
  type SentChange,
} from "./planMerge";
import { usePlannerStore } from "./planner";

const CONFLICT_MESSAGE = "다른 기기에서도 고친 일정이 있어서 둘 다 남겼어요";
const REFUSAL_MESSAGE = "계정에 저장하지 못한 일정이 있어요. 내 일정에서 확인해 주세요";
const TOO_LARGE: PlanResult = { outcome: "refused", reason: "too_large" };

/** Deletions come first, since they free quota for new plans. */
function listPendingChanges(): SentChange[] {
  const changes = usePlannerStore
    .getState()
    .entries.flatMap(({ id, revision, plan, edit, isResend }) =>
      edit ? { id, revision, plan, edit, is_resend: isResend } : [],
    );
  return [...changes.filter(({ plan }) => !plan), ...changes.filter(({ plan }) => plan)];
}

function markBatchAsSent(batch: SentChange[]): void {
  const sentIds = new Set(batch.map(({ id }) => id));
  usePlannerStore.setState(({ entries }) => ({
    entries: entries.map((entry) => (sentIds.has(entry.id) ? markAsSent(entry) : entry)),
  }));
}

function storeResults(
  batch: SentChange[],
  results: Record<string, PlanResult>,
  showMessage: ShowMessage,
): void {
  const sentChanges = new Map(batch.map((change) => [change.id, change]));
  const messages = new Set<string>();
  const localEdits: LocalEdit[] = [];
  const entries = usePlannerStore.getState().entries.flatMap((entry) => {
    const sent = sentChanges.get(entry.id);
    const result = results[entry.id];
    if (!sent || !result) return [entry];
    localEdits.push({ base: getMergeBase(entry, result), plan: entry.plan });
    const replacements = applyResult(entry, sent, result);
    if (replacements.length > 1) messages.add(CONFLICT_MESSAGE);
    if (result.outcome === "refused" && !entry.refusal) messages.add(REFUSAL_MESSAGE);
    return replacements;
  });
  usePlannerStore.setState({ entries });
  mergeMovedStops([...sentChanges.keys()], findChangedStops(localEdits));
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

async function pullChanges(sendRequest: SendRequest): Promise<void> {
  const query = { cursor: String(usePlannerStore.getState().cursor) };
  const { items, next_cursor } = await sendRequest(listPlans, { query });
  const cursor = items.at(-1)?.revision;
  if (!cursor) return;
  usePlannerStore.setState(({ entries }) => ({ entries: mergeVersions(entries, items), cursor }));
  mergeMovedStops(items.map(({ id }) => id));
  if (next_cursor) await pullChanges(sendRequest);
}

export const planChannel: SyncChannel = {
  // A rejected plan is retried by the next run but does not trigger one.
  subscribe: (listener) =>
    usePlannerStore.subscribe(({ entries }) => {
      if (entries.some(({ edit, refusal }) => edit && !refusal)) listener();
    }),
  hasUnsyncedChanges: () => usePlannerStore.getState().entries.some(({ edit }) => edit),
  getLatestRevision() {
    const { entries, cursor } = usePlannerStore.getState();
    return Math.max(cursor, ...entries.map(({ revision }) => revision));
  },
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
