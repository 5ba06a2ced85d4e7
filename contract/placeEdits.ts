import type { Place, PlaceContent, PlaceStatus } from "./places";

/** These hold no text or photo, so an owner's change to a verified place applies at once. */
const IMMEDIATE_FIELDS: string[] = [
  "opening_hours",
  "korean_spoken",
] satisfies (keyof PlaceContent)[];

/** Splits the `changes` to a verified place by whether a moderator must approve them. */
export function splitChanges(
  changes: Partial<PlaceContent>,
): Record<"immediate" | "reviewed", Partial<PlaceContent>> {
  const entries = Object.entries(changes);
  return {
    immediate: Object.fromEntries(entries.filter(([field]) => IMMEDIATE_FIELDS.includes(field))),
    reviewed: Object.fromEntries(entries.filter(([field]) => !IMMEDIATE_FIELDS.includes(field))),
  };
}

/** Whether the owner's `changes` enter the queue. Any correction of a rejected or hidden place does. */
export function requiresReview(status: PlaceStatus, changes: Partial<PlaceContent>): boolean {
  if (status === "verified") return Object.keys(splitChanges(changes).reviewed).length > 0;
  return status !== "pending" && Object.keys(changes).length > 0;
}

/** Whether `place` is public and has an edit that awaits a moderator. */
export function hasPendingEdit(place: Pick<Place, "status" | "edit">): boolean {
  return place.status === "verified" && place.edit?.status === "pending";
}
