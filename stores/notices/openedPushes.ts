import { z } from "zod";

import { createPersistedStore } from "@/stores/storage/persisted";

const MAX_STORED_IDS = 50;

/** Persisted because Android redelivers the launch intent whenever it recreates the activity. */
export const useOpenedPushStore = createPersistedStore({
  name: "openedPushes",
  scope: "device",
  version: 1,
  schema: z.object({ ids: z.array(z.string()) }),
  initial: { ids: [] },
});

/** Records the notification `id` as opened. Returns false if it was already recorded. */
export function recordOpenedPush(id: string): boolean {
  const { ids } = useOpenedPushStore.getState();
  if (ids.includes(id)) return false;
  useOpenedPushStore.setState({ ids: [id, ...ids].slice(0, MAX_STORED_IDS) });
  return true;
}
