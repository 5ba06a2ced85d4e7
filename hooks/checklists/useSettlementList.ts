import { PROFILE_TYPES, type ProfileType } from "@/contract/account";
import { useAccount } from "@/hooks/account/useAccount";
import { saveChecklistSettings } from "@/stores/checklists/settings";

import { useChecklistSettings } from "./useChecklistSettings";

interface SettlementList {
  listId: ProfileType;
  selectList(listId: ProfileType): void;
}

/** The settlement checklist to show: the last one selected, else the one for the profile type. */
export function useSettlementList(): SettlementList {
  const profileType = useAccount()?.profile_type ?? null;
  const { selection } = useChecklistSettings();
  const selectedListId = PROFILE_TYPES.find(
    (id) => id === selection?.list_id && selection.profile_type === profileType,
  );
  const defaultListId = profileType ?? "student";
  return {
    listId: selectedListId ?? defaultListId,
    selectList: (listId) =>
      saveChecklistSettings({ selection: { list_id: listId, profile_type: profileType } }),
  };
}
