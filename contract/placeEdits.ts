import type { PlaceContent, PlaceStatus } from "./places";

const UNREVIEWED_FIELDS: string[] = [
  "hours_text",
  "korean_spoken",
] satisfies (keyof PlaceContent)[];

/** Whether `changes` reset `status` to "pending". Any correction of a rejected or hidden place does. */
export function requiresReview(status: PlaceStatus, changes: Partial<PlaceContent>): boolean {
  const fields = Object.keys(changes);
  if (status === "verified") return fields.some((field) => !UNREVIEWED_FIELDS.includes(field));
  return status !== "pending" && fields.length > 0;
}
