import { useMemo } from "react";

import type { Plan } from "@/contract/plans";
import type { Refusal } from "@/contract/sync";
import { sortPlans } from "@/services/planner/plans";
import { usePlannerStore } from "@/stores/planner/planner";

import { useToday } from "@/hooks/ui/useToday";

export interface SavedPlan extends Plan {
  id: string;
  isSynced: boolean;
  refusal?: Refusal;
}

/** The plans on this device, upcoming ones first. */
export function usePlans(): SavedPlan[] {
  const entries = usePlannerStore((state) => state.entries);
  const today = useToday();
  return useMemo(() => {
    const plans = entries.flatMap(({ id, plan, edit, refusal }) =>
      plan ? [{ ...plan, id, isSynced: !edit, refusal }] : [],
    );
    return sortPlans(plans, today);
  }, [entries, today]);
}
