import { and, eq, like, ne, sql } from "drizzle-orm";

import type { Shelter } from "@/contract/shelters";
import type { Database } from "@/server/infrastructure/database/connection";

import { readShelterList } from "./list";
import { shelters, shelterVersion } from "./tables";

/** The length of an id's prefix that identifies the municipality. */
const MUNICIPALITY_PREFIX_LENGTH = 6;

function getMunicipalityPrefix({ id }: Shelter): string {
  return id.slice(0, MUNICIPALITY_PREFIX_LENGTH);
}

/** Deletes the rows that GSI publishes in the same file as `record`. Returns their ids. */
async function deleteList(tx: Database, record: Shelter): Promise<string[]> {
  const isSameFormat =
    record.kind === "site" ? eq(shelters.kind, "site") : ne(shelters.kind, "site");
  const rows = await tx
    .delete(shelters)
    .where(and(like(shelters.id, `${getMunicipalityPrefix(record)}%`), isSameFormat))
    .returning({ id: shelters.id });
  return rows.map(({ id }) => id);
}

async function updateVersion(tx: Database): Promise<void> {
  const { digest } = await readShelterList(tx);
  await tx
    .insert(shelterVersion)
    .values({ digest })
    .onConflictDoUpdate({ target: shelterVersion.id, set: { digest } });
}

/**
 * Replaces the sites or the shelters of each municipality in `records`, so that one that has lost
 * its designation disappears. Returns the number of such rows.
 */
export function replaceShelters(db: Database, records: readonly Shelter[]): Promise<number> {
  const recordsByList = new Map(
    records.map((record) => [`${getMunicipalityPrefix(record)}:${record.kind === "site"}`, record]),
  );
  const importedIds = new Set(records.map(({ id }) => id));
  return db.transaction(async (tx) => {
    // Serializes imports without blocking reads.
    await tx.execute(sql`lock table ${shelters} in exclusive mode`);
    let removedCount = 0;
    for (const record of recordsByList.values()) {
      const deletedIds = await deleteList(tx, record);
      removedCount += deletedIds.filter((id) => !importedIds.has(id)).length;
    }
    await tx.execute(sql`
      insert into ${shelters}
      select * from json_populate_recordset(null::${shelters}, ${JSON.stringify(records)})`);
    await updateVersion(tx);
    return removedCount;
  });
}
