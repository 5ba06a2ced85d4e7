import { z } from "zod";

import { editSchema } from "@/contract/sync";
import { tickSchema } from "@/contract/ticks";
import { createPersistedStore } from "@/stores/storage/persisted";
import { createEdit, isGuestData } from "@/stores/sync/edits";

const entrySchema = tickSchema.extend({
  /** The server's revision of the last confirmed change. */
  revision: z.number().optional(),
  /** Present until the server has confirmed this device's changes. */
  edit: editSchema.optional(),
  /** No request has carried `edit`, so the server still has the opposite of `done`. */
  isUnsent: z.boolean().optional(),
  /** `edit` only resends `revision`, which a restore has lost. */
  isResend: z.boolean().optional(),
  isRefused: z.boolean().optional(),
});
export type TickEntry = z.infer<typeof entrySchema>;

export const useTickStore = createPersistedStore({
  name: "ticks",
  scope: "account",
  version: 1,
  schema: z.object({ ticks: z.array(entrySchema) }),
  initial: { ticks: [] },
});

/** Reverting an unsent change discards it, so that it cannot overwrite another device's change. */
function toggleEntry({ item_id, done, revision, edit, isUnsent }: TickEntry): TickEntry {
  const toggled = { item_id, done: !done, revision };
  return isUnsent ? toggled : { ...toggled, edit: createEdit(edit), isUnsent: !edit };
}

export function setTick(stepId: string, done: boolean): void {
  const { ticks } = useTickStore.getState();
  const previous = ticks.find((tick) => tick.item_id === stepId) ?? {
    item_id: stepId,
    done: false,
    revision: 0,
  };
  if (previous.done === done) return;
  const others = ticks.filter((tick) => tick !== previous);
  useTickStore.setState({
    ticks: !done && isGuestData() ? others : [...others, toggleEntry(previous)],
  });
}
