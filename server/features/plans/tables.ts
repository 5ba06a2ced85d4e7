import { bigint, jsonb, pgTable, primaryKey, uniqueIndex, uuid } from "drizzle-orm/pg-core";

import type { Plan } from "@/contract/plans";
import { createUserIdColumn } from "@/server/infrastructure/identity/tables";

export const dayPlans = pgTable(
  "day_plans",
  {
    user_id: createUserIdColumn(),
    id: uuid().notNull(),
    revision: bigint({ mode: "number" }).notNull(),
    /** Null once deleted. The row remains as a tombstone for the member's other devices. */
    plan: jsonb().$type<Plan>(),
  },
  (row) => [
    primaryKey({ columns: [row.user_id, row.id] }),
    uniqueIndex().on(row.user_id, row.revision),
  ],
);
