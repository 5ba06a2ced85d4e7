import type { Point } from "@/contract/geography";
import { Refusal } from "@/server/http/refusal";

/** Returns `lat` and `lng`. Throws pin_required when they are missing. */
export function resolvePin({ lat, lng }: Partial<Point>): Point {
  if (lat !== undefined && lng !== undefined) return { lat, lng };
  throw new Refusal("pin_required");
}
