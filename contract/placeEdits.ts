import type { PlaceContent, PlaceStatus } from "./places";

const APPLIED_AT_ONCE: string[] = ["hours_text", "korean_spoken"] satisfies (keyof PlaceContent)[];

/** The fields of an edit that differ from what the place holds. */
export function changesTo(place: PlaceContent, edit: Partial<PlaceContent>): Partial<PlaceContent> {
  const differs = ([field, value]: [string, unknown]): boolean =>
    JSON.stringify(value) !== JSON.stringify(place[field as keyof PlaceContent]);
  return Object.fromEntries(Object.entries(edit).filter(differs));
}

/** Whether the changes send a place back to the moderators. No edit lifts "hidden". */
export function needsNewReview(status: PlaceStatus, changes: Partial<PlaceContent>): boolean {
  const wasDecided = status === "verified" || status === "rejected";
  return wasDecided && Object.keys(changes).some((field) => !APPLIED_AT_ONCE.includes(field));
}
