import { useMemo } from "react";

import { useTickStore } from "@/stores/checklists/checklists";

export function useDoneStepIds(): ReadonlySet<string> {
  const ticks = useTickStore((state) => state.ticks);
  return useMemo(
    () => new Set(ticks.filter(({ done }) => done).map(({ item_id }) => item_id)),
    [ticks],
  );
}
