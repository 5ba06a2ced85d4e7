import { boolean, pgTable, primaryKey, text } from "drizzle-orm/pg-core";

import { createUserIdColumn } from "@/server/infrastructure/identity/tables";

export const checklistTicks = pgTable(
  "checklist_ticks",
  {
    user_id: createUserIdColumn(),
    item_id: text().notNull(),
    done: boolean().notNull(),
  },
  (tick) => [primaryKey({ columns: [tick.user_id, tick.item_id] })],
);
