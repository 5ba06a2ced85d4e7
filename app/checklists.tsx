import type { ReactNode } from "react";

import { ChecklistBody } from "@/components/checklists/ChecklistBody";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Segments } from "@/components/ui/Segments";
import { CHECKLISTS } from "@/content/checklists/lists";
import { useSettlementList } from "@/hooks/checklists/useSettlementList";

const LIST_LABELS = {
  student: CHECKLISTS.student.title,
  // Abbreviated, so that five segments fit on a narrow phone.
  working_holiday: "워홀",
  expat: CHECKLISTS.expat.title,
  resident: CHECKLISTS.resident.title,
  traveler: CHECKLISTS.traveler.title,
};

export default function SettlementChecklistScreen(): ReactNode {
  const { listId, shortcut, selectList } = useSettlementList();
  return (
    <Screen title={shortcut.title}>
      <ScrollBody>
        <Segments labels={LIST_LABELS} value={listId} onChange={selectList} />
        <ChecklistBody checklist={CHECKLISTS[listId]} />
      </ScrollBody>
    </Screen>
  );
}
