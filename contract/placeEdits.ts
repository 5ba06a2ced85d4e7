import type { PlaceContent, PlaceStatus } from "./places";

const UNREVIEWED_FIELDS: string[] = [
  "hours_text",
  "korean_spoken",
] satisfies (keyof PlaceContent)[];

/** Whether `changes` reset `status` to "pending". No edit changes "hidden". */
export function requiresReview(status: PlaceStatus, changes: Partial<PlaceContent>): boolean {
  const isReviewed = status === "verified" || status === "rejected";
  return isReviewed && Object.keys(changes).some((field) => !UNREVIEWED_FIELDS.includes(field));
}
