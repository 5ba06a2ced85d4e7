import { z } from "zod";

import { dateField } from "@/contract/fields";
import { editSchema } from "@/contract/sync";
import { tickSchema } from "@/contract/ticks";

import { createPersistedStore } from "@/stores/storage/persisted";
import { createEdit, isGuestData } from "@/stores/sync/edits";

export const useTickStore = createPersistedStore({
  name: "ticks",
  scope: "account",
  version: 1,
  schema: z.object({
    ticks: z.array(
      tickSchema.extend({
        /** Present until the server has confirmed this device's changes. */
        edit: editSchema.optional(),
        isRefused: z.boolean().optional(),
      }),
    ),
  }),
  initial: { ticks: [] },
});

const settlementListIdSchema = z.enum(["student", "working_holiday", "expat"]);
export type SettlementListId = z.infer<typeof settlementListIdSchema>;

/** These settings are never sent to the server. */
export const useChecklistSettingsStore = createPersistedStore({
  name: "checklistSettings",
  scope: "account",
  version: 1,
  schema: z.object({
    /** Valid until the account's profile type differs from `profileType`. */
    selection: z
      .object({ listId: settlementListIdSchema, profileType: z.string().nullable() })
      .nullable(),
    wardId: z.string().nullable(),
    move_in: dateField.nullable(),
    departure: dateField.nullable(),
  }),
  initial: { selection: null, wardId: null, move_in: null, departure: null },
});

export function setTick(stepId: string, done: boolean): void {
  useTickStore.setState(({ ticks }) => {
    const previous = ticks.find((tick) => tick.item_id === stepId);
    const others = ticks.filter((tick) => tick !== previous);
    if (!done && isGuestData()) return { ticks: others };
    return { ticks: [...others, { item_id: stepId, done, edit: createEdit(previous?.edit) }] };
  });
}
