import type { ReactNode } from "react";

import { ChecklistBody } from "@/components/checklists/ChecklistBody";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { CHECKLISTS } from "@/content/checklists/lists";

export default function LeavingChecklistScreen(): ReactNode {
  return (
    <Screen title={CHECKLISTS.leaving.title}>
      <ScrollBody>
        <ChecklistBody checklist={CHECKLISTS.leaving} />
      </ScrollBody>
    </Screen>
  );
}
