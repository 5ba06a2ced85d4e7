import { useAccount } from "@/hooks/account/useAccount";
import { saveChecklistSettings } from "@/stores/checklists/settings";

import { useChecklistSettings } from "./useChecklistSettings";

const SETTLEMENT_LIST_IDS = ["student", "working_holiday", "expat"] as const;
type SettlementListId = (typeof SETTLEMENT_LIST_IDS)[number];

interface SettlementList {
  listId: SettlementListId;
  selectList(listId: SettlementListId): void;
}

/** The settlement checklist to show: the last one selected, else the one for the profile type. */
export function useSettlementList(): SettlementList {
  const profileType = useAccount()?.profile_type ?? null;
  const { selection } = useChecklistSettings();
  const selectedListId = SETTLEMENT_LIST_IDS.find(
    (id) => id === selection?.list_id && selection.profile_type === profileType,
  );
  const defaultListId =
    profileType === null || profileType === "traveler" ? "student" : profileType;
  return {
    listId: selectedListId ?? defaultListId,
    selectList: (listId) =>
      saveChecklistSettings({ selection: { list_id: listId, profile_type: profileType } }),
  };
}
