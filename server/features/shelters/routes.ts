import { listShelters } from "@/contract/shelters";
import type { Context } from "@/server/context";
import { createRevalidationHook } from "@/server/infrastructure/http/largeResponses";

import { shelters, shelterVersion } from "./tables";

export function registerShelterRoutes({ route, db }: Context): void {
  async function readVersion(): Promise<string | undefined> {
    const [version] = await db.select().from(shelterVersion);
    return version?.digest;
  }

  route(
    listShelters,
    async () => ({ items: await db.select().from(shelters).orderBy(shelters.id) }),
    { preHandler: createRevalidationHook(readVersion) },
  );
}
