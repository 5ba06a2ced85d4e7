import { z } from "zod";

import type { Waypoint } from "./directions";
import { endpoint } from "./endpoint";
import { arrayField, dateField, idField, textField } from "./fields";
import type { Point } from "./geography";
import { pageOf, pageQuery } from "./paging";
import { timeField } from "./planTime";
import { meetPlaceField } from "./posts";
import { editSchema, refusalSchema, revisionField } from "./sync";

export const PLAN_LIMITS = { plans: 1000, stops: 50, title: 80, stopName: 80, memo: 500 };
export const PLAN_CHANGES_PER_REQUEST = 50;

export const planHeaderSchema = z.object({
  title: textField({ min: 1, max: PLAN_LIMITS.title }),
  date: dateField,
});
export type PlanHeader = z.infer<typeof planHeaderSchema>;

export const locationInputSchema = z.object({
  name: textField({ min: 1, max: PLAN_LIMITS.stopName }),
  lat: z.number().min(-90).max(90).nullable(),
  lng: z.number().min(-180).max(180).nullable(),
});

/** A save that omits an optional field keeps its stored value. Null clears it. */
export const stopFieldsSchema = locationInputSchema.extend({
  time: timeField.nullable(),
  memo: textField({ max: PLAN_LIMITS.memo, multiline: true }),
  sight_id: z
    .string()
    .regex(/^[\w-]{1,40}$/)
    .nullish(),
});

const stopInputSchema = stopFieldsSchema.extend({
  id: idField,
  move_count: z.int32().nonnegative().optional(),
  meetup: z.object({ post_id: idField, time: timeField, place: meetPlaceField }).nullish(),
});

const planInputSchema = planHeaderSchema.extend({
  stops: arrayField(stopInputSchema, PLAN_LIMITS.stops).refine(
    (stops) => new Set(stops.map(({ id }) => id)).size === stops.length,
  ),
});

export const locationSchema = z.object({
  name: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
});
/** A stop or a hotel. */
export type NamedLocation = z.infer<typeof locationSchema>;

export function getLocationPoint({ lat, lng }: NamedLocation): Point | null {
  return lat === null || lng === null ? null : { lat, lng };
}

/** Directions to a location without a pin go by its name. */
export function getWaypoint(location: NamedLocation): Waypoint {
  return getLocationPoint(location) ?? location.name;
}

export const stopSchema = z.object({
  id: z.string(),
  ...locationSchema.shape,
  /** HH:mm */
  time: z.string().nullable(),
  memo: z.string(),
  /** The bundled sight that the stop was made from. */
  sight_id: z.string().nullish(),
  /** How often the stop has moved between the days of its trip. */
  move_count: z.number().optional(),
  /** The meetup that the stop was made from, as it was when the stop was last updated. */
  meetup: z
    .object({ post_id: z.string(), time: z.string().nullable(), place: z.string() })
    .nullish(),
});
export type Stop = z.infer<typeof stopSchema>;

/** A plan's shape without its limits, for data that was validated when it was written. */
export const planSchema = z.object({
  title: z.string(),
  date: z.string(),
  stops: z.array(stopSchema),
});
export type Plan = z.infer<typeof planSchema>;

export const planVersionSchema = z.object({
  id: z.string(),
  /** Increases with each change that the server applies for the member. 0 before the first. */
  revision: z.number(),
  /** Null once deleted. */
  plan: planSchema.nullable(),
});
export type PlanVersion = z.infer<typeof planVersionSchema>;

const planChangeSchema = z.object({
  id: idField,
  /** The revision that the change is based on. */
  revision: revisionField,
  edit: editSchema,
  /** `plan` is the unedited content of `revision`, which a restore has lost. */
  is_resend: z.boolean().optional(),
  // An invalid plan is rejected individually, so that the rest of the batch is applied.
  plan: z.union([planInputSchema, z.null(), z.unknown().transform(() => "invalid" as const)]),
});
export type PlanChange = z.output<typeof planChangeSchema>;

const planResultSchema = z.discriminatedUnion("outcome", [
  z.object({ outcome: z.literal("saved"), revision: z.number() }),
  /** An earlier request saved it, and another phone has changed it since. */
  z.object({ outcome: z.literal("superseded"), latest: planVersionSchema }),
  z.object({
    outcome: z.literal("conflict"),
    latest: planVersionSchema,
    /** The last `count` of this edit that `latest` derives from, if an earlier request saved one. */
    applied_count: z.number().optional(),
  }),
  z.object({ outcome: z.literal("refused"), reason: refusalSchema }),
]);
export type PlanResult = z.infer<typeof planResultSchema>;

export const listPlans = endpoint({
  method: "GET",
  url: "/plans",
  summary: "List my plans and deletions, oldest change first, after the revision given as cursor",
  query: pageQuery,
  reply: pageOf(planVersionSchema),
});

export const changePlans = endpoint({
  method: "POST",
  url: "/plans/changes",
  summary: "Save or delete plans; results are by plan id, and a change without one must be resent",
  batch: true,
  body: z.object({ changes: arrayField(planChangeSchema, PLAN_CHANGES_PER_REQUEST) }),
  reply: z.object({ results: z.record(z.string(), planResultSchema) }),
});
