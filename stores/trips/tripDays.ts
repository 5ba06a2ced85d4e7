import type { Trip } from "@/contract/trips";
import { listTripDays, type TripDay } from "@/services/trips/tripDays";
import { getRecords, type Records } from "@/stores/sync/records";

const cache = new WeakMap<Records<"trips">, ReadonlyMap<string, TripDay>>();
const daysByTrip = new WeakMap<Trip, TripDay[]>();

/** An edit of one trip computes no other trip's days again. */
function getTripDays(id: string, trip: Trip): TripDay[] {
  const days = daysByTrip.get(trip) ?? listTripDays({ ...trip, id });
  daysByTrip.set(trip, days);
  return days;
}

/** The days of all `trips`. A plan that is not among them stands alone. */
export function getTripDaysByPlanId(trips = getRecords("trips")): ReadonlyMap<string, TripDay> {
  let daysByPlanId = cache.get(trips);
  if (!daysByPlanId) {
    const days = [...trips].flatMap(([id, trip]) => getTripDays(id, trip));
    daysByPlanId = new Map(days.map((day) => [day.planId, day]));
    cache.set(trips, daysByPlanId);
  }
  return daysByPlanId;
}
