import { geocodeAddress } from "@/contract/geocoding";
import type { Context } from "@/server/context";
import { ApiError } from "@/server/infrastructure/http/apiError";

import { createGeocoder } from "./geocoder";

export function registerAddressRoutes({ route, db }: Context): void {
  const findPoint = createGeocoder(db);

  route(geocodeAddress, async ({ query }) => {
    const point = await findPoint(query.address);
    if (!point) throw new ApiError("not_found");
    return point;
  });
}
