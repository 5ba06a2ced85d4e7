import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";

import type { Plan } from "@/contract/plans";
import { listTripDays, type SavedTrip, type TripDay } from "@/services/trips/tripDays";
import { usePlannerStore } from "@/stores/planner/planner";

export interface ScheduledDay extends TripDay {
  /** Has no stops while the day has no stored plan. */
  plan: Plan;
}

export function useTripSchedule(trip: SavedTrip): ScheduledDay[] {
  const days = useMemo(() => listTripDays(trip), [trip]);
  const stopsByDay = usePlannerStore(
    useShallow(({ entries }) =>
      days.map(({ planId }) => entries.find(({ id }) => id === planId)?.plan?.stops),
    ),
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
