import { addDays } from "@/contract/japanTime";
import type { PlanHeader } from "@/contract/plans";
import { formatDayNumber, getDayPlanId, type Trip } from "@/contract/trips";
import { formatDate, joinDetails } from "@/services/ui/format";

export interface SavedTrip extends Trip {
  id: string;
}

export interface TripDay {
  trip: SavedTrip;
  dayIndex: number;
  /** The plan exists once the day has been opened or given a stop. */
  planId: string;
  /** Overrides the plan's own title and date. */
  header: PlanHeader;
}

export function listTripDays(trip: SavedTrip): TripDay[] {
  return Array.from({ length: trip.day_count }, (_, dayIndex) => ({
    trip,
    dayIndex,
    planId: getDayPlanId(trip.id, dayIndex),
    header: {
      title: `${trip.title} ${formatDayNumber(dayIndex)}`,
      date: addDays(trip.start_date, dayIndex),
    },
  }));
}

export function getEndDate({ start_date, day_count }: Trip): string {
  return addDays(start_date, day_count - 1);
}

/** "3박 4일" */
export function formatTripLength(dayCount: number): string {
  return dayCount === 1 ? "당일치기" : `${dayCount - 1}박 ${dayCount}일`;
}

/** "3월 5일 – 3월 8일 · 3박 4일" */
export function formatTripSummary(trip: Trip): string {
  const dates = new Set([trip.start_date, getEndDate(trip)]);
  const period = [...dates].map((date) => formatDate(date)).join(" – ");
  return joinDetails(period, formatTripLength(trip.day_count));
}

/** Every field that the member enters, in one line. */
export function describeTrip(trip: Trip): string {
  return joinDetails(trip.title, formatTripSummary(trip), trip.hotel?.name ?? "숙소 없음");
}
