import { boolean, pgTable, primaryKey, text } from "drizzle-orm/pg-core";

import { createUserIdColumn } from "@/server/infrastructure/identity/tables";
import { createRevisionColumn } from "@/server/services/sync/tables";

export const checklistTicks = pgTable(
  "checklist_ticks",
  {
    user_id: createUserIdColumn(),
    item_id: text().notNull(),
    done: boolean().notNull(),
    revision: createRevisionColumn(),
    /** Equals `revision`, except that a resent tick keeps its lost revision. */
    original_revision: createRevisionColumn(),
  },
  (tick) => [primaryKey({ columns: [tick.user_id, tick.item_id] })],
);
