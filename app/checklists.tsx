import type { ReactNode } from "react";

import { ChecklistBody } from "@/components/checklists/ChecklistBody";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Segments } from "@/components/ui/Segments";
import { CHECKLISTS } from "@/content/checklists/lists";
import { useSettlementList } from "@/hooks/checklists/useSettlementList";

const LIST_LABELS = {
  student: CHECKLISTS.student.title,
  working_holiday: CHECKLISTS.working_holiday.title,
  expat: CHECKLISTS.expat.title,
};

export default function SettlementChecklistScreen(): ReactNode {
  const { listId, selectList } = useSettlementList();
  return (
    <Screen title="정착 준비">
      <ScrollBody>
        <Segments labels={LIST_LABELS} value={listId} onChange={selectList} />
        <ChecklistBody checklist={CHECKLISTS[listId]} />
      </ScrollBody>
    </Screen>
  );
}
