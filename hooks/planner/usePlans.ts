import { useFocusEffect } from "expo-router";
import { useCallback, useMemo, useState } from "react";

import type { Plan } from "@/contract/plans";
import type { Refusal } from "@/contract/sync";
import { useRecords } from "@/hooks/sync/useRecords";
import { useToday } from "@/hooks/ui/useToday";
import { sortByDate } from "@/services/planner/plans";
import type { TripDay } from "@/services/trips/tripDays";
import { findEntry, type PlanEntry, usePlannerStore } from "@/stores/planner/planStore";
import { getTripDaysByPlanId } from "@/stores/trips/tripDays";

export interface SavedPlan extends Plan {
  id: string;
  refusal?: Refusal;
  /** Set when the plan is a day of a trip. */
  tripDay?: TripDay;
}

type TripDays = ReadonlyMap<string, TripDay>;

function toSavedPlan(
  { id, plan, refusal }: Pick<PlanEntry, "id" | "plan" | "refusal">,
  tripDays: TripDays,
): SavedPlan | undefined {
  const tripDay = tripDays.get(id);
  return plan ? { ...plan, ...tripDay?.header, id, refusal, tripDay } : undefined;
}

function useTripDays(): TripDays {
  return getTripDaysByPlanId(useRecords("trips"));
}

/** Re-renders when the plan `id` changes, but not when it syncs. */
export function usePlan(id: string): SavedPlan | undefined {
  const tripDays = useTripDays();
  const plan = usePlannerStore(() => findEntry(id)?.plan ?? null);
  const refusal = usePlannerStore(() => findEntry(id)?.refusal);
  return useMemo(() => toSavedPlan({ id, plan, refusal }, tripDays), [id, plan, refusal, tripDays]);
}

/**
 * All plans on this device, upcoming ones first. It subscribes only while the screen has focus, so
 * an edit does not re-render the screens under the plan's.
 */
export function usePlans(): SavedPlan[] {
  const [state, setState] = useState(usePlannerStore.getState);
  const tripDays = useTripDays();
  const today = useToday();
  useFocusEffect(
    useCallback(() => {
      setState(usePlannerStore.getState());
      return usePlannerStore.subscribe((nextState) => setState(nextState));
    }, []),
  );
  return useMemo(() => {
    const plans = state.entries.flatMap((entry) => toSavedPlan(entry, tripDays) ?? []);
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
