import { useMemo } from "react";

import type { Plan } from "@/contract/plans";
import type { Refusal } from "@/contract/sync";
import { useStoreWhileFocused } from "@/hooks/navigation/useStoreWhileFocused";
import { useToday } from "@/hooks/ui/useToday";
import { sortByDate } from "@/services/planner/plans";
import type { TripDay } from "@/services/trips/tripDays";
import { findEntry, type PlanEntry, usePlannerStore } from "@/stores/planner/planStore";
import { getRecords } from "@/stores/sync/records";
import { type RecordState, useRecordStore } from "@/stores/sync/recordStore";
import { getTripDaysByPlanId } from "@/stores/trips/tripDays";

export interface SavedPlan extends Plan {
  id: string;
  refusal?: Refusal;
  /** Set when the plan is a day of a trip. */
  tripDay?: TripDay;
}

function toSavedPlan(
  { id, plan, refusal }: Pick<PlanEntry, "id" | "plan" | "refusal">,
  tripDay: TripDay | undefined,
): SavedPlan | undefined {
  return plan ? { ...plan, ...tripDay?.header, id, refusal, tripDay } : undefined;
}

function selectTripDays(state: RecordState): ReadonlyMap<string, TripDay> {
  return getTripDaysByPlanId(getRecords("trips", state));
}

/** `entries` changes in place, so only the state's identity tells of a change. */
function selectWholeState<State>(state: State): State {
  return state;
}

/** Re-renders when the plan `id` changes, but not when it syncs. */
export function usePlan(id: string): SavedPlan | undefined {
  const tripDay = useRecordStore((state) => selectTripDays(state).get(id));
  const plan = usePlannerStore(() => findEntry(id)?.plan ?? null);
  const refusal = usePlannerStore(() => findEntry(id)?.refusal);
  return useMemo(() => toSavedPlan({ id, plan, refusal }, tripDay), [id, plan, refusal, tripDay]);
}

/** All plans on this device, upcoming ones first. It updates only while the screen has focus. */
export function usePlans(): SavedPlan[] {
  const state = useStoreWhileFocused(usePlannerStore, selectWholeState);
  const tripDays = useStoreWhileFocused(useRecordStore, selectTripDays);
  const today = useToday();
  return useMemo(() => {
    const plans = state.entries.flatMap(
      (entry) => toSavedPlan(entry, tripDays.get(entry.id)) ?? [],
    );
    return sortByDate(plans, today);
  }, [state, tripDays, today]);
}

/** The earliest plan from today on. A trip's day counts once it has a stop. */
export function useNextPlan(): SavedPlan | undefined {
  const today = useToday();
  return usePlans().find(
    ({ date, stops, tripDay }) => date >= today && (!tripDay || stops.length > 0),
  );
}
