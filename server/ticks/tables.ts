import { boolean, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import { users } from "@/server/accounts/tables";

export const checklistTicks = pgTable(
  "checklist_ticks",
  {
    user_id: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    item_id: text().notNull(),
    done: boolean().notNull(),
  },
  (tick) => [primaryKey({ columns: [tick.user_id, tick.item_id] })],
);
