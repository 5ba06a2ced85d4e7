import { and, count, eq, inArray, isNotNull, sql } from "drizzle-orm";

import type { Database } from "@/server/infrastructure/database/connection";

import { type RecordRow, syncedRecords } from "./tables";

type RecordId = Pick<RecordRow, "collection" | "key">;

const EMPTY_ROW = { revision: 0, value: null, field_revisions: {}, deletion_revision: 0 };

export interface RowUpdate {
  previous: RecordRow;
  next: RecordRow;
}

/** The rows of one request, which are updated in memory and then written in one statement. */
export interface RecordBatch {
  /** One for each call of `setRow`. */
  updates: RowUpdate[];
  getRow(id: RecordId): RecordRow;
  setRow(row: RecordRow): void;
  getRecordCount(collection: string): number;
  saveRows(): Promise<void>;
}

function formatId({ collection, key }: RecordId): string {
  return `${collection}/${key}`;
}

export async function loadBatch(
  tx: Database,
  userId: string,
  ids: RecordId[],
): Promise<RecordBatch> {
  const collections = ids.map(({ collection }) => collection);
  const keys = ids.map(({ key }) => key);
  const isInCollections = and(
    eq(syncedRecords.user_id, userId),
    inArray(syncedRecords.collection, collections),
  );
  const rows = await tx
    .select()
    .from(syncedRecords)
    .where(and(isInCollections, inArray(syncedRecords.key, keys)));
  const counts = await tx
    .select({ collection: syncedRecords.collection, recordCount: count() })
    .from(syncedRecords)
    .where(and(isInCollections, isNotNull(syncedRecords.value)))
    .groupBy(syncedRecords.collection);

  const storedRows = new Map(rows.map((row) => [formatId(row), row]));
  const changedRows = new Map<string, RecordRow>();
  const updates: RowUpdate[] = [];
  const recordCounts = new Map(counts.map((row) => [row.collection, row.recordCount]));

  function getRow({ collection, key }: RecordId): RecordRow {
    const id = formatId({ collection, key });
    return changedRows.get(id) ?? storedRows.get(id) ?? { ...EMPTY_ROW, collection, key };
  }

  function getRecordCount(collection: string): number {
    return recordCounts.get(collection) ?? 0;
  }

  function setRow(row: RecordRow): void {
    const countChange = (row.value ? 1 : 0) - (getRow(row).value ? 1 : 0);
    recordCounts.set(row.collection, getRecordCount(row.collection) + countChange);
    updates.push({ previous: getRow(row), next: row });
    changedRows.set(formatId(row), row);
  }

  async function saveRows(): Promise<void> {
    if (changedRows.size === 0) return;
    await tx
      .insert(syncedRecords)
      .values([...changedRows.values()].map((row) => ({ ...row, user_id: userId })))
      .onConflictDoUpdate({
        target: [syncedRecords.user_id, syncedRecords.collection, syncedRecords.key],
        set: {
          revision: sql`excluded.revision`,
          value: sql`excluded.value`,
          field_revisions: sql`excluded.field_revisions`,
          deletion_revision: sql`excluded.deletion_revision`,
        },
      });
  }

  return { updates, getRow, setRow, getRecordCount, saveRows };
}
