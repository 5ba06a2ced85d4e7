import { type SQL, sql } from "drizzle-orm";

import type { Viewer } from "@/server/contentKind";
import { isModerator } from "@/server/infrastructure/http/access";
import type { Member } from "@/server/infrastructure/identity/sessions";

import { type PlaceRecord, places } from "./tables";

/** What search, the map and Nearby show. A literal, so that prepared plans use the partial indexes. */
export const IS_LISTED = sql`${places.status} = 'verified'`;

/** What the moderators' queue shows. It matches the predicate of `places_review_queue_index`. */
export const AWAITS_REVIEW = sql`(${places.status} = 'pending'
  or (${IS_LISTED} and ${places.edit} ->> 'status' = 'pending'))`;

export function ownsPlace(member: Member | null, place: Pick<PlaceRecord, "owner_id">): boolean {
  return place.owner_id === member?.id;
}

export function maySeePlace(
  member: Member | null,
  place: Pick<PlaceRecord, "owner_id" | "status">,
): boolean {
  return place.status === "verified" || ownsPlace(member, place) || isModerator(member);
}

export function isEditVisibleTo(viewer: Viewer): SQL {
  return sql`${places.owner_id} = ${viewer.id} or ${viewer.isModerator}`;
}

/** `maySeePlace` as an SQL condition. */
export function isPlaceVisibleTo(viewer: Viewer): SQL {
  return sql`${IS_LISTED} or ${isEditVisibleTo(viewer)}`;
}
