import type { ReactNode } from "react";

import { Badge } from "@/components/ui/Badge";
import { getEntryLookup, usePlannerStore } from "@/stores/planner/planStore";

/** Renders nothing unless the server has refused the last edit of one of `planIds`. */
export function RefusalBadge({ planIds }: { planIds: string[] }): ReactNode {
  const isRefused = usePlannerStore(() =>
    planIds.some((id) => getEntryLookup().pendingEntries.get(id)?.refusal),
  );
  return isRefused && <Badge label="계정에 저장 안 됨" tone="warning" />;
}
