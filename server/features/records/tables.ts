import { isNotNull } from "drizzle-orm";
import { index, jsonb, pgTable, primaryKey, text, uniqueIndex } from "drizzle-orm/pg-core";

import type { RecordFields } from "@/contract/records";
import { createUserIdColumn } from "@/server/infrastructure/identity/tables";
import { createRevisionColumn } from "@/server/services/sync/tables";

export const syncedRecords = pgTable(
  "synced_records",
  {
    user_id: createUserIdColumn(),
    collection: text().notNull(),
    key: text().notNull(),
    revision: createRevisionColumn(),
    /** Null once deleted. The row remains as a tombstone for the member's other devices. */
    value: jsonb().$type<RecordFields>(),
    /** The revision that last set each field. A resent field keeps its lost revision. */
    field_revisions: jsonb().$type<Record<string, number>>().notNull(),
    /** The same for the last deletion. */
    deletion_revision: createRevisionColumn(),
  },
  (record) => [
    primaryKey({ columns: [record.user_id, record.collection, record.key] }),
    uniqueIndex().on(record.user_id, record.revision),
    index().on(record.user_id, record.collection).where(isNotNull(record.value)),
  ],
);
export type RecordRow = Omit<typeof syncedRecords.$inferSelect, "user_id">;
