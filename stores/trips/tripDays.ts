import { listTripDays, type TripDay } from "@/services/trips/tripDays";
import { getRecords, type Records } from "@/stores/sync/records";

const cache = new WeakMap<Records<"trips">, ReadonlyMap<string, TripDay>>();

/** The days of all `trips`. A plan that is not among them stands alone. */
export function getTripDaysByPlanId(trips = getRecords("trips")): ReadonlyMap<string, TripDay> {
  let daysByPlanId = cache.get(trips);
  if (!daysByPlanId) {
    const days = [...trips].flatMap(([id, trip]) => listTripDays({ ...trip, id }));
    daysByPlanId = new Map(days.map((day) => [day.planId, day]));
    cache.set(trips, daysByPlanId);
  }
  return daysByPlanId;
}
