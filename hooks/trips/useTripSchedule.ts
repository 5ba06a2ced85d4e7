import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";

import type { Plan } from "@/contract/plans";
import { listTripDays, type SavedTrip, type TripDay } from "@/services/trips/tripDays";
import { findPlan } from "@/stores/planner/planner";
import { usePlannerStore } from "@/stores/planner/planStore";

export interface ScheduledDay extends TripDay {
  /** Has no stops while the day has no stored plan. */
  plan: Plan;
}

export function useTripSchedule(trip: SavedTrip): ScheduledDay[] {
  const days = useMemo(() => listTripDays(trip), [trip]);
  const stopsByDay = usePlannerStore(
    useShallow(() => days.map(({ planId }) => findPlan(planId)?.stops)),
  );
  return useMemo(
    () =>
      days.map((day, index) => ({
        ...day,
        plan: { ...day.header, stops: stopsByDay[index] ?? [] },
      })),
    [days, stopsByDay],
  );
}
