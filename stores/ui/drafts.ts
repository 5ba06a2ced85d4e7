import { z } from "zod";

import { createPersistedStore } from "@/stores/storage/persisted";

/** Keeps the store far below the 2 MB that Android can read back. */
const MAX_DRAFTS = 30;

export const useDraftStore = createPersistedStore({
  name: "drafts",
  scope: "account",
  version: 1,
  schema: z.object({ drafts: z.array(z.object({ key: z.string(), values: z.looseObject({}) })) }),
  initial: { drafts: [] },
});

export function readDraft(key: string): object | undefined {
  return useDraftStore.getState().drafts.find((draft) => draft.key === key)?.values;
}

/** Keeps a form's unsent values, or forgets them when given null. */
export function saveDraft(key: string, values: object | null): void {
  useDraftStore.setState(({ drafts }) => {
    const others = drafts.filter((draft) => draft.key !== key);
    const kept = values ? [{ key, values: { ...values } }, ...others] : others;
    return { drafts: kept.slice(0, MAX_DRAFTS) };
  });
}
