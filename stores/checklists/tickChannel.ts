import { changeTicks, listTicks, type TickChange } from "@/contract/ticks";
import { useTickStore } from "./checklists";

import type { ShowMessage, SendRequest, SyncChannel } from "@/stores/sync/channel";
import { createEdit, isSameEdit } from "@/stores/sync/edits";
import { findLatestRevision } from "@/stores/sync/revisions";

const REFUSAL_MESSAGE = "체크한 항목 일부를 계정에 저장하지 못했어요. 이 휴대폰에는 남아 있어요";

function listPendingChanges(): TickChange[] {
  return useTickStore
    .getState()
    .ticks.flatMap(({ item_id, done, edit, revision, isResend }) =>
      edit ? { item_id, done, edit, lost_revision: isResend ? revision : undefined } : [],
    );
}

async function pushTicks(sendRequest: SendRequest, showMessage: ShowMessage): Promise<void> {
  const changes = listPendingChanges();
  if (changes.length === 0) return;
  useTickStore.setState(({ ticks }) => ({ ticks: ticks.map(({ isUnsent, ...tick }) => tick) }));
  const { refused_item_ids, revision } = await sendRequest(changeTicks, { body: { changes } });

  const refusedIds = new Set(refused_item_ids);
  const sentEdits = new Map(changes.map(({ item_id, edit }) => [item_id, edit]));
  const { ticks } = useTickStore.getState();
  if (ticks.some((tick) => refusedIds.has(tick.item_id) && !tick.isRefused))
    showMessage(REFUSAL_MESSAGE);
  useTickStore.setState({
    ticks: ticks.map((tick) => {
      const { item_id, done, edit } = tick;
      if (refusedIds.has(item_id)) return { ...tick, isRefused: true };
      return isSameEdit(edit, sentEdits.get(item_id)) ? { item_id, done, revision } : tick;
    }),
  });
}

async function pullTicks(sendRequest: SendRequest): Promise<void> {
  const { items } = await sendRequest(listTicks, {});
  const pendingTicks = useTickStore.getState().ticks.filter(({ edit }) => edit);
  const ticksById = new Map([...items, ...pendingTicks].map((tick) => [tick.item_id, tick]));
  useTickStore.setState({ ticks: [...ticksById.values()] });
}

export const tickChannel: SyncChannel = {
  // A rejected tick is retried by the next run but does not trigger one.
  subscribe: (listener) =>
    useTickStore.subscribe(({ ticks }) => {
      if (ticks.some(({ edit, isRefused }) => edit && !isRefused)) listener();
    }),
  hasUnsyncedChanges: () => useTickStore.getState().ticks.some(({ edit }) => edit),
  getLatestRevision: () => findLatestRevision(useTickStore.getState().ticks),
  recoverLostData(retainedRevision) {
    useTickStore.setState(({ ticks }) => ({
      ticks: ticks.map((tick) => {
        const isLost = (tick.revision ?? 0) > retainedRevision;
        return isLost && !tick.edit ? { ...tick, edit: createEdit(), isResend: true } : tick;
      }),
    }));
  },
  async sync(sendRequest, showMessage) {
    await pushTicks(sendRequest, showMessage);
    await pullTicks(sendRequest);
  },
};
