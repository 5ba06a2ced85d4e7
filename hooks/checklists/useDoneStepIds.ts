import { useMemo } from "react";

import { useStoreWhileFocused } from "@/hooks/navigation/useStoreWhileFocused";
import { type TickEntry, useTickStore } from "@/stores/checklists/checklists";

function selectTicks({ ticks }: { ticks: TickEntry[] }): TickEntry[] {
  return ticks;
}

/** A screen under the checklist updates when it regains focus. */
export function useDoneStepIds(): ReadonlySet<string> {
  const ticks = useStoreWhileFocused(useTickStore, selectTicks);
  return useMemo(
    () => new Set(ticks.filter(({ done }) => done).map(({ item_id }) => item_id)),
    [ticks],
  );
}
