import { z } from "zod";

import type { RecordValue } from "@/contract/collections";
import { dateField } from "@/contract/fields";
import { createPersistedStore } from "@/stores/storage/persisted";
import { saveRecord } from "@/stores/sync/records";
import { useRecordStore } from "@/stores/sync/recordStore";

export type ChecklistSettings = RecordValue<"checklist_settings">;

export const CHECKLIST_SETTINGS_KEY = "default";

export function saveChecklistSettings(fields: ChecklistSettings): void {
  saveRecord("checklist_settings", CHECKLIST_SETTINGS_KEY, fields);
}

/** Where version 1.0.0 stored the settings. Only `migrateChecklistSettings` reads it. */
export const useLegacyChecklistSettingsStore = createPersistedStore({
  name: "checklistSettings",
  scope: "account",
  version: 1,
  schema: z.object({
    selection: z.object({ listId: z.string(), profileType: z.string().nullable() }).nullable(),
    wardId: z.string().nullable(),
    move_in: dateField.nullable(),
    departure: dateField.nullable(),
  }),
  initial: { selection: null, wardId: null, move_in: null, departure: null },
});

/** Moves the settings of version 1.0.0 to their synced record. The stores must have loaded. */
export async function migrateChecklistSettings(): Promise<void> {
  const { selection, wardId, move_in, departure } = useLegacyChecklistSettingsStore.getState();
  if (!selection && !wardId && !move_in && !departure) return;
  saveChecklistSettings({
    selection: selection && { list_id: selection.listId, profile_type: selection.profileType },
    ward_id: wardId,
    move_in,
    departure,
  });
  try {
    await useRecordStore.saved();
    await useLegacyChecklistSettingsStore.erase();
  } catch {
    // The store has reported the failed write, and the next start migrates again.
  }
}
