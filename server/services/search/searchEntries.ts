import { lt, type SQL, sql } from "drizzle-orm";

import { foldDocument, type SearchDocument } from "@/content/glossary/searchDocument";
import { listSoundKeys } from "@/contract/soundKey";
import { isAnyOf } from "@/server/infrastructure/database/conditions";
import type { Database } from "@/server/infrastructure/database/connection";

import { getSoundGram, getTextGrams } from "./grams";
import { ANALYSIS_VERSION, REINDEX_BATCH_SIZE } from "./reindexing";
import { buildBucketGrams } from "./searchCondition";
import type { SearchTable } from "./searchTable";

export interface SearchEntry {
  seq: number;
  folded: string;
  grams: SQL;
  version: number;
}

export interface EntryWriter<Partition> {
  buildEntry(seq: number, partition: Partition, document: SearchDocument): SearchEntry;
  /** Call it in the transaction that writes the row that `entry` was built from. */
  upsertEntry(db: Database, entry: SearchEntry): Promise<void>;
  deleteEntries(db: Database, seqs: number[]): Promise<void>;
  /**
   * Returns the `seq` values of a batch of outdated entries. An edit of one of their rows waits for
   * `tx`, so it is never overwritten with older text.
   */
  lockOutdatedEntries(tx: Database): Promise<number[]>;
}

export function createEntryWriter<Partition>(
  entries: SearchTable,
  documentVersion: number,
  getPartitionNumber: (partition: Partition) => number,
): EntryWriter<Partition> {
  // Neither version ever decreases, so their sum rises with each.
  const version = ANALYSIS_VERSION + documentVersion;

  return {
    buildEntry(seq, partition, document) {
      const folded = foldDocument(document);
      const soundGrams = [...new Set(listSoundKeys(folded))].map(getSoundGram);
      const textGrams = sql.param([...getTextGrams(folded), ...soundGrams]);
      const grams = sql`${textGrams}::int[] || ${buildBucketGrams(seq, getPartitionNumber(partition))}`;
      return { seq, folded, grams, version };
    },

    async upsertEntry(db, entry) {
      await db
        .insert(entries)
        .values(entry)
        .onConflictDoUpdate({
          target: entries.seq,
          set: { folded: sql`excluded.folded`, grams: sql`excluded.grams`, version },
        });
    },

    async deleteEntries(db, seqs) {
      await db.delete(entries).where(isAnyOf(entries.seq, seqs));
    },

    async lockOutdatedEntries(tx) {
      const rows = await tx
        .select({ seq: entries.seq })
        .from(entries)
        .where(lt(entries.version, version))
        .orderBy(entries.version)
        .limit(REINDEX_BATCH_SIZE)
        .for("update", { skipLocked: true });
      return rows.map(({ seq }) => seq);
    },
  };
}
