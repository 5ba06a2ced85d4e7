import type { ReactNode } from "react";

import { ChecklistScreen } from "@/components/checklists/ChecklistScreen";
import { ProfilePicker } from "@/components/checklists/ProfilePicker";
import { CHECKLISTS } from "@/content/checklists/lists";
import { useSettlementList } from "@/hooks/checklists/useSettlementList";

export default function SettlementChecklistScreen(): ReactNode {
  const { listId, shortcut, selectList } = useSettlementList();
  return (
    <ChecklistScreen
      title={shortcut.title}
      checklist={CHECKLISTS[listId]}
      header={<ProfilePicker value={listId} onChange={selectList} />}
    />
  );
}
