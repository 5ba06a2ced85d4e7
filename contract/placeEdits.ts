import type { PlaceContent, PlaceStatus } from "./places";

const UNREVIEWED_FIELDS: string[] = [
  "hours_text",
  "korean_spoken",
] satisfies (keyof PlaceContent)[];

/** Returns the fields of `edit` whose values differ from those of `place`. */
export function getChangedFields(
  place: PlaceContent,
  edit: Partial<PlaceContent>,
): Partial<PlaceContent> {
  const isChanged = ([field, value]: [string, unknown]): boolean =>
    JSON.stringify(value) !== JSON.stringify(place[field as keyof PlaceContent]);
  return Object.fromEntries(Object.entries(edit).filter(isChanged));
}

/** Whether `changes` reset `status` to "pending". No edit changes "hidden". */
export function requiresReview(status: PlaceStatus, changes: Partial<PlaceContent>): boolean {
  const isReviewed = status === "verified" || status === "rejected";
  return isReviewed && Object.keys(changes).some((field) => !UNREVIEWED_FIELDS.includes(field));
}
