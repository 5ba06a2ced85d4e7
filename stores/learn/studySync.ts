import { getStudyChanges, recoverStudy, submitAttempts } from "@/contract/study";
import {
  applyServerChanges,
  hasUnsyncedAttempts,
  listRecoveryBatches,
  prepareBatch,
} from "@/services/learn/studyState";

import { useStudyStore } from "./study";
import type { SyncChannel } from "@/stores/sync/channel";

export const studyChannel: SyncChannel = {
  subscribe: useStudyStore.subscribe,
  hasUnsyncedChanges: () => hasUnsyncedAttempts(useStudyStore.getState()),
  getLatestRevision: () => useStudyStore.getState().revision,

  async recoverLostData(_retainedRevision, sendRequest) {
    for (const body of listRecoveryBatches(useStudyStore.getState()))
      await sendRequest(recoverStudy, { body });
    useStudyStore.setState({ revision: 0 });
  },

  async sync(sendRequest) {
    do {
      useStudyStore.setState(prepareBatch);
      // Persist `inFlight` first: after a crash, sent attempts could be summarized and applied twice.
      await useStudyStore.saved();
      const { inFlight, revision, hasAnswerTimes } = useStudyStore.getState();
      const since = hasAnswerTimes ? revision : 0;
      const changes = inFlight
        ? await sendRequest(submitAttempts, { body: { ...inFlight, since } })
        : await sendRequest(getStudyChanges, { query: { since } });
      useStudyStore.setState((state) => applyServerChanges(state, changes));
    } while (studyChannel.hasUnsyncedChanges());
  },
};
