import { index, pgTable, primaryKey, uuid } from "drizzle-orm/pg-core";

import { users } from "@/server/accounts/tables";
import { instant, sequence } from "@/server/database/columns";

export const blocks = pgTable(
  "blocks",
  {
    blocker_id: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    blocked_id: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    seq: sequence(),
    created_at: instant().notNull(),
  },
  (block) => [
    primaryKey({ columns: [block.blocker_id, block.blocked_id] }),
    index().on(block.blocked_id),
  ],
);
