import { useMemo } from "react";

import { useRecords } from "@/hooks/sync/useRecords";
import { CHECKLIST_SETTINGS_KEY, type ChecklistSettings } from "@/stores/checklists/settings";

const DEFAULT_SETTINGS = {
  selection: null,
  ward_id: null,
  move_in: null,
  departure: null,
  card_expiry: null,
};

export function useChecklistSettings(): Required<ChecklistSettings> {
  const settings = useRecords("checklist_settings").get(CHECKLIST_SETTINGS_KEY);
  return useMemo(() => ({ ...DEFAULT_SETTINGS, ...settings }), [settings]);
}
