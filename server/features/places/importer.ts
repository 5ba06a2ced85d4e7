import { inArray, isNotNull, or } from "drizzle-orm";

import type { Point } from "@/contract/geography";
import { matchKey } from "@/contract/matching";
import { createGeocoder, type Geocoder } from "@/server/features/addresses/geocoder";
import {
  KANJI_NUMBER,
  normalizeNumber,
  normalizeText,
} from "@/server/features/addresses/normalization";
import type { Database } from "@/server/infrastructure/database/connection";

import type { PlaceFileRow } from "./placeFile";
import { buildPlaceSearchEntry } from "./search";
import { places, placeSearchEntries } from "./tables";

const BATCH_SIZE = 200;
const NUMBER_WITH_UNIT = new RegExp(`(\\d+|${KANJI_NUMBER})(?:丁目|番地?|号)`, "g");

type PlaceValues = typeof places.$inferInsert;
type ImportCounts = Record<"addedCount" | "skippedCount", number>;

/** Equal for two spellings of one name and address. It is stored, so it must not change. */
function getImportKey({ name, address }: Pick<PlaceValues, "name" | "address">): string {
  const addressKey = normalizeText(address)
    .replace(/^(〒?\d{3}-?\d{4})?(大阪府)?(大阪市)?/, "")
    .replace(NUMBER_WITH_UNIT, (_match, numeral: string) => `${normalizeNumber(numeral)}-`)
    .replace(/-(?!\d)/g, "");
  return `${matchKey(name)}\n${addressKey}`;
}

/** A member's pending or rejected place is not listed, so it does not prevent an import. */
async function loadExistingKeys(tx: Database): Promise<Set<string>> {
  const rows = await tx
    .select({ name: places.name, address: places.address, import_key: places.import_key })
    .from(places)
    .where(or(inArray(places.status, ["verified", "hidden"]), isNotNull(places.import_key)));
  return new Set(rows.flatMap((row) => [getImportKey(row), row.import_key ?? []].flat()));
}

async function locateRow(geocode: Geocoder, { lineNumber, place }: PlaceFileRow): Promise<Point> {
  const { address, lat, lng } = place;
  const position = lat !== undefined && lng !== undefined ? { lat, lng } : await geocode(address);
  if (position) return position;
  throw new Error(
    `Line ${lineNumber}: address "${address}" cannot be geocoded. ` +
      "Add lat and lng, or import the address data first with npm run addresses.",
  );
}

/** Returns the number of inserted rows, which excludes those that a concurrent import has added. */
async function insertBatch(tx: Database, batch: PlaceValues[]): Promise<number> {
  if (batch.length === 0) return 0;
  const rows = await tx.insert(places).values(batch).onConflictDoNothing().returning();
  if (rows.length > 0) await tx.insert(placeSearchEntries).values(rows.map(buildPlaceSearchEntry));
  return rows.length;
}

/** Adds each new place of `rows` as a verified listing without an owner, in one transaction. */
export function importPlaces(
  db: Database,
  rows: AsyncIterable<PlaceFileRow>,
  now: Date,
): Promise<ImportCounts> {
  return db.transaction(async (tx) => {
    const geocode = createGeocoder(tx);
    const knownKeys = await loadExistingKeys(tx);
    const batch: PlaceValues[] = [];
    let rowCount = 0;
    let addedCount = 0;
    for await (const row of rows) {
      rowCount += 1;
      const import_key = getImportKey(row.place);
      if (knownKeys.has(import_key)) continue;
      knownKeys.add(import_key);
      const position = await locateRow(geocode, row);
      batch.push({
        ...row.place,
        ...position,
        import_key,
        status: "verified",
        verified_at: now,
        created_at: now,
      });
      if (batch.length === BATCH_SIZE) addedCount += await insertBatch(tx, batch.splice(0));
    }
    addedCount += await insertBatch(tx, batch);
    return { addedCount, skippedCount: rowCount - addedCount };
  });
}
