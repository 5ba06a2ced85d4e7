import { useMemo } from "react";

import { useRecords } from "@/hooks/sync/useRecords";
import { DEFAULT_OWNER_NAME, type Ledger } from "@/services/expenses/ledger";

function listChildren<Value extends { parent_id: string; created_at: number }>(
  records: ReadonlyMap<string, Value>,
  parentId: string,
): (Value & { id: string })[] {
  return [...records]
    .flatMap(([id, value]) => (value.parent_id === parentId ? [{ ...value, id }] : []))
    .sort((first, second) => first.created_at - second.created_at);
}

/** The travelers and expenses of the trip or plan `parentId`. */
export function useLedger(parentId: string): Ledger {
  const expenses = useRecords("expenses");
  const travelers = useRecords("travelers");
  return useMemo(() => {
    const owner = { name: DEFAULT_OWNER_NAME, ...travelers.get(parentId), id: parentId };
    const companions = listChildren(travelers, parentId).filter(({ id }) => id !== parentId);
    return {
      parentId,
      travelers: [owner, ...companions],
      expenses: listChildren(expenses, parentId),
    };
  }, [expenses, travelers, parentId]);
}
