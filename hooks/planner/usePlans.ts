import { useFocusEffect } from "expo-router";
import { useCallback, useMemo, useState } from "react";

import type { Plan } from "@/contract/plans";
import type { Refusal } from "@/contract/sync";
import { useRecords } from "@/hooks/sync/useRecords";
import { useToday } from "@/hooks/ui/useToday";
import { sortByDate } from "@/services/planner/plans";
import type { TripDay } from "@/services/trips/tripDays";
import { type PlanEntry, usePlannerStore } from "@/stores/planner/planner";
import { getTripDaysByPlanId } from "@/stores/trips/tripDays";

export interface SavedPlan extends Plan {
  id: string;
  isSynced: boolean;
  refusal?: Refusal;
  /** Set when the plan is a day of a trip. */
  tripDay?: TripDay;
}

type TripDays = ReadonlyMap<string, TripDay>;

function toSavedPlan(
  { id, plan, edit, refusal }: PlanEntry,
  tripDays: TripDays,
): SavedPlan | undefined {
  const tripDay = tripDays.get(id);
  return plan ? { ...plan, ...tripDay?.header, id, isSynced: !edit, refusal, tripDay } : undefined;
}

function useTripDays(): TripDays {
  return getTripDaysByPlanId(useRecords("trips"));
}

/** Re-renders only when the entry that `selectEntry` returns has changed. */
function useSelectedPlan(
  selectEntry: (entries: PlanEntry[], tripDays: TripDays) => PlanEntry | undefined,
): SavedPlan | undefined {
  const tripDays = useTripDays();
  const entry = usePlannerStore(({ entries }) => selectEntry(entries, tripDays));
  return useMemo(() => entry && toSavedPlan(entry, tripDays), [entry, tripDays]);
}

export function usePlan(id: string): SavedPlan | undefined {
  return useSelectedPlan((entries) => entries.find((entry) => entry.id === id));
}

/** The earliest plan from today on. A trip's day counts once it has a stop. */
export function useNextPlan(): SavedPlan | undefined {
  const today = useToday();
  return useSelectedPlan((entries, tripDays) => {
    let next: { entry: PlanEntry; date: string } | undefined;
    for (const entry of entries) {
      const tripDay = tripDays.get(entry.id);
      if (!entry.plan || (tripDay && entry.plan.stops.length === 0)) continue;
      const { date } = tripDay?.header ?? entry.plan;
      if (date >= today && (!next || date < next.date)) next = { entry, date };
    }
    return next?.entry;
  });
}

/** Follows the store only while the screen has focus, so a list under the plan screen costs an edit nothing. */
function useEntriesWhileFocused(): PlanEntry[] {
  const [state, setState] = useState(usePlannerStore.getState);
  useFocusEffect(
    useCallback(() => {
      setState(usePlannerStore.getState());
      return usePlannerStore.subscribe((nextState) => setState(nextState));
    }, []),
  );
  return state.entries;
}

/** All plans on this device, upcoming ones first. */
export function usePlans(): SavedPlan[] {
  const entries = useEntriesWhileFocused();
  const tripDays = useTripDays();
  const today = useToday();
  return useMemo(
    () =>
      sortByDate(
        entries.flatMap((entry) => toSavedPlan(entry, tripDays) ?? []),
        today,
      ),
    [entries, tripDays, today],
  );
}
