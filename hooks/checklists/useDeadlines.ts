import { useMemo } from "react";

import { useToday } from "@/hooks/ui/useToday";
import {
  createCardDeadline,
  type Deadline,
  listStepDeadlines,
} from "@/services/checklists/deadlines";

import { useChecklistSettings } from "./useChecklistSettings";
import { useDoneStepIds } from "./useDoneStepIds";
import { useSettlementList } from "./useSettlementList";

/** The user's open legal deadlines and the residence card's expiry, each memoized. */
export function useDeadlines(): { stepDeadlines: Deadline[]; cardDeadline?: Deadline } {
  const { move_in, departure, card_expiry } = useChecklistSettings();
  const { listId } = useSettlementList();
  const doneStepIds = useDoneStepIds();
  const today = useToday();
  const stepDeadlines = useMemo(
    () => listStepDeadlines(listId, { move_in, departure }, doneStepIds, today),
    [listId, move_in, departure, doneStepIds, today],
  );
  const cardDeadline = useMemo(
    () => (card_expiry ? createCardDeadline(card_expiry, today) : undefined),
    [card_expiry, today],
  );
  return { stepDeadlines, cardDeadline };
}
