import type { ReactNode } from "react";

import { ChecklistScreen } from "@/components/checklists/ChecklistScreen";
import { CHECKLISTS } from "@/content/checklists/lists";

export default function LeavingChecklistScreen(): ReactNode {
  return <ChecklistScreen title={CHECKLISTS.leaving.title} checklist={CHECKLISTS.leaving} />;
}
