import type { Database } from "@/server/infrastructure/database/connection";
import { digest } from "@/server/infrastructure/digest";

import { shelters } from "./tables";

/** Reads every shelter as a JSON array. A fixed order keeps `digest` unchanged after a repeated import. */
export async function readShelterList(db: Database): Promise<Record<"json" | "digest", string>> {
  const json = JSON.stringify(await db.select().from(shelters).orderBy(shelters.id));
  return { json, digest: digest(json) };
}
