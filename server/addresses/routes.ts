import { geocodeAddress } from "@/contract/geocoding";
import type { Context } from "@/server/context";
import { Refusal } from "@/server/http/refusal";

import { createGeocoder } from "./geocoder";

export function registerAddressRoutes({ route, db }: Context): void {
  const findPoint = createGeocoder(db);

  route(geocodeAddress, async ({ query }) => {
    const point = await findPoint(query.address);
    if (!point) throw new Refusal("not_found");
    return point;
  });
}
