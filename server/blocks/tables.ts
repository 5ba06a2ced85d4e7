import { index, pgTable, primaryKey } from "drizzle-orm/pg-core";

import { createUserIdColumn } from "@/server/accounts/tables";
import { instant, sequence } from "@/server/database/columns";

export const blocks = pgTable(
  "blocks",
  {
    blocker_id: createUserIdColumn(),
    blocked_id: createUserIdColumn(),
    seq: sequence(),
    created_at: instant().notNull(),
  },
  (block) => [
    primaryKey({ columns: [block.blocker_id, block.blocked_id] }),
    index().on(block.blocked_id),
  ],
);
