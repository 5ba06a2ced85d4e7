import { index, pgTable, primaryKey } from "drizzle-orm/pg-core";

import { instant, sequence } from "@/server/infrastructure/database/columns";
import { createUserIdColumn } from "@/server/infrastructure/identity/tables";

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
