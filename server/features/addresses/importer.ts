import { sql } from "drizzle-orm";

import type { Point } from "@/contract/geography";
import type { Database } from "@/server/infrastructure/database/connection";

import { normalizeName, normalizeNumber, normalizeText, splitTownName } from "./normalization";
import { addressPoints } from "./tables";

const BATCH_SIZE = 5000;

/** A point with its official names, such as `city` 大阪市中央区 and `town` 西心斎橋二丁目. */
export interface AddressRecord extends Point {
  city: string;
  town: string;
  block?: string;
  /** True for the record to keep when a block has several. */
  representative?: boolean;
}

async function stageRecords(tx: Database, records: AddressRecord[]): Promise<void> {
  const rows = records.map((record) => ({
    ...record,
    ...splitTownName(record.town),
    city: normalizeName(record.city),
    block: normalizeNumber(normalizeText(record.block ?? "")),
  }));
  await tx.execute(sql`
    insert into staged_points
    select * from json_populate_recordset(null::staged_points, ${JSON.stringify(rows)})`);
}

/** Replaces town points and block points separately, because they come from different files. */
async function replaceWithStagedRecords(tx: Database): Promise<void> {
  await tx.execute(sql`
    delete from ${addressPoints}
    where (city, block = '') in (select city, block = '' from staged_points)`);
  await tx.execute(sql`
    insert into ${addressPoints} (town, chome, block, city, lat, lng)
    select distinct on (town, chome, block, city) town, chome, block, city, lat, lng
    from staged_points
    order by town, chome, block, city, representative desc nulls last, lat, lng`);
}

/**
 * Replaces the points of each city in `records` in one transaction, which is rolled back if
 * iterating them throws. Returns their count.
 */
export function importAddressRecords(
  db: Database,
  records: AsyncIterable<AddressRecord> | Iterable<AddressRecord>,
  onProgress?: (recordCount: number) => void,
): Promise<number> {
  return db.transaction(async (tx) => {
    await tx.execute(sql`
      create temporary table staged_points (like ${addressPoints}, representative boolean)
      on commit drop`);
    let batch: AddressRecord[] = [];
    let recordCount = 0;
    for await (const record of records) {
      batch.push(record);
      recordCount += 1;
      if (batch.length === BATCH_SIZE) {
        await stageRecords(tx, batch);
        batch = [];
        onProgress?.(recordCount);
      }
    }
    await stageRecords(tx, batch);
    await replaceWithStagedRecords(tx);
    return recordCount;
  });
}
