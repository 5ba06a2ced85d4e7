import { type SettlementListId, useChecklistSettingsStore } from "@/stores/checklists/checklists";

import { useAccount } from "@/hooks/account/useAccount";

interface SettlementList {
  listId: SettlementListId;
  selectList(listId: SettlementListId): void;
}

/** The settlement checklist to show: the last one selected, else the one for the profile type. */
export function useSettlementList(): SettlementList {
  const profileType = useAccount()?.profile_type ?? null;
  const selection = useChecklistSettingsStore((state) => state.selection);
  const defaultListId =
    profileType === null || profileType === "traveler" ? "student" : profileType;
  return {
    listId: selection?.profileType === profileType ? selection.listId : defaultListId,
    selectList: (listId) =>
      useChecklistSettingsStore.setState({ selection: { listId, profileType } }),
  };
}
