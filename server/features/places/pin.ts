import { isInBox, OSAKA_PREFECTURE, type Point } from "@/contract/geography";
import { createGeocoder } from "@/server/features/addresses/geocoder";
import type { Database } from "@/server/infrastructure/database/connection";
import { ApiError } from "@/server/infrastructure/http/apiError";

/**
 * Returns `lat` and `lng` or, when they are omitted, the position of `address`. Throws pin_required
 * if `address` does not geocode to a position in the prefecture.
 */
export async function resolvePin(
  db: Database,
  { address, lat, lng }: Partial<Point> & { address: string },
): Promise<Point> {
  if (lat !== undefined && lng !== undefined) return { lat, lng };
  const geocode = createGeocoder(db);
  const position = await geocode(address);
  if (!position || !isInBox(position, OSAKA_PREFECTURE)) throw new ApiError("pin_required");
  return position;
}
