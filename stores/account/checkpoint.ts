import { z } from "zod";

import { checkpointSchema, exchangeCheckpoint } from "@/contract/checkpoints";
import type { Api } from "@/services/api/client";
import { createPersistedStore } from "@/stores/storage/persisted";

/** It outlives a sign-out, so that the phone can prove a restore that revived its ended session. */
export const useCheckpointStore = createPersistedStore({
  name: "checkpoint",
  scope: "device",
  version: 1,
  schema: z.object({ checkpoint: checkpointSchema.nullable() }),
  initial: { checkpoint: null },
});

export async function refreshCheckpoint(api: Pick<Api, "call">): Promise<void> {
  const body = useCheckpointStore.getState();
  useCheckpointStore.setState(await api.call(exchangeCheckpoint, { body }));
}
