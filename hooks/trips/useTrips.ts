import { useMemo } from "react";

import { useRecords } from "@/hooks/sync/useRecords";
import type { SavedTrip } from "@/services/trips/tripDays";

/** The trips on this device, by start date. */
export function useTrips(): SavedTrip[] {
  const trips = useRecords("trips");
  return useMemo(
    () =>
      [...trips]
        .map(([id, trip]) => ({ ...trip, id }))
        .sort((first, second) => Date.parse(first.start_date) - Date.parse(second.start_date)),
    [trips],
  );
}

export function useTrip(id: string): SavedTrip | undefined {
  return useTrips().find((trip) => trip.id === id);
}
