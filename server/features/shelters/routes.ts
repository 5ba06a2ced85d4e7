import { listShelters } from "@/contract/shelters";
import type { Context } from "@/server/context";

import { shelters } from "./tables";

export function registerShelterRoutes({ route, db }: Context): void {
  // A fixed order keeps the response's entity tag unchanged after a repeated import.
  route(listShelters, async () => ({
    items: await db.select().from(shelters).orderBy(shelters.id),
  }));
}
