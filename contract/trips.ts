import { z } from "zod";

import { arrayField, dateField, textField } from "./fields";
import { locationInputSchema } from "./plans";
import { MAX_QUEUED_COPIES } from "./records";

/** `title` leaves room for a day plan's suffix, such as " 30일차", within a plan's title. */
export const TRIP_LIMITS = { trips: 100, days: 30, title: 60 };

export const tripFieldsSchema = z.object({
  title: textField({ min: 1, max: TRIP_LIMITS.title }),
  start_date: dateField,
  day_count: z.int().min(1).max(TRIP_LIMITS.days),
  hotel: locationInputSchema.nullish(),
});

export const tripSchema = tripFieldsSchema.extend({
  conflict_copy: tripFieldsSchema.partial().nullish(),
  queued_copies: arrayField(tripFieldsSchema.partial(), MAX_QUEUED_COPIES).nullish(),
});
export type Trip = z.infer<typeof tripSchema>;

/**
 * The id of the plan that holds a trip's day: `tripId` with its last byte advanced by `dayIndex + 1`.
 * It is derived, so two phones that fill the same day offline edit one plan.
 */
export function getDayPlanId(tripId: string, dayIndex: number): string {
  const lastByte = (parseInt(tripId.slice(-2), 16) + dayIndex + 1) % 256;
  return tripId.slice(0, -2) + lastByte.toString(16).padStart(2, "0");
}

/** Also true of a day that the trip no longer has. */
export function belongsToTrip(planId: string, tripId: string): boolean {
  return planId.slice(0, -2) === tripId.slice(0, -2);
}

export function listDayPlanIds(tripId: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, dayIndex) => getDayPlanId(tripId, dayIndex));
}

export function formatDayNumber(dayIndex: number): string {
  return `${dayIndex + 1}일차`;
}
