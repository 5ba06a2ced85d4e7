import { type Shortcut, SHORTCUTS } from "@/constants/shortcuts";
import { PROFILE_TYPES, type ProfileType } from "@/contract/account";
import { useAccount } from "@/hooks/account/useAccount";
import { saveChecklistSettings } from "@/stores/checklists/settings";

import { useChecklistSettings } from "./useChecklistSettings";

const TRAVELER_SHORTCUT = {
  ...SHORTCUTS.settlement,
  title: "여행 준비",
  detail: "여권부터 면세 환급까지",
};

interface SettlementList {
  listId: ProfileType;
  /** The link to the checklist screen, worded for `listId`. */
  shortcut: Shortcut;
  selectList(listId: ProfileType): void;
}

/** The settlement checklist to show: the last one selected, else the one for the profile type. */
export function useSettlementList(): SettlementList {
  const profileType = useAccount()?.profile_type ?? null;
  const { selection } = useChecklistSettings();
  const selectedListId = PROFILE_TYPES.find(
    (id) => id === selection?.list_id && selection.profile_type === profileType,
  );
  const listId = selectedListId ?? profileType ?? "student";
  return {
    listId,
    shortcut: listId === "traveler" ? TRAVELER_SHORTCUT : SHORTCUTS.settlement,
    selectList: (listId) =>
      saveChecklistSettings({ selection: { list_id: listId, profile_type: profileType } }),
  };
}
