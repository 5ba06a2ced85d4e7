import { getStudyChanges, submitAttempts } from "@/contract/study";
import { applyServerChanges, hasUnsyncedAttempts, prepareBatch } from "@/services/learn/studyState";

import { useStudyStore } from "./study";
import type { SyncChannel } from "@/stores/sync/channel";

export const studyChannel: SyncChannel = {
  subscribe: useStudyStore.subscribe,
  hasUnsyncedChanges: () => hasUnsyncedAttempts(useStudyStore.getState()),

  async sync(sendRequest) {
    do {
      useStudyStore.setState(prepareBatch);
      // Persist `inFlight` first: after a crash, sent attempts could be summarized and applied twice.
      await useStudyStore.saved();
      const { inFlight, revision: since } = useStudyStore.getState();
      const changes = inFlight
        ? await sendRequest(submitAttempts, { body: { ...inFlight, since } })
        : await sendRequest(getStudyChanges, { query: { since } });
      useStudyStore.setState((state) => applyServerChanges(state, changes));
    } while (studyChannel.hasUnsyncedChanges());
  },
};
