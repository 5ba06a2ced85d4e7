import { isNotNull } from "drizzle-orm";
import {
  bigint,
  boolean,
  index,
  jsonb,
  pgTable,
  primaryKey,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import type { Plan } from "@/contract/plans";
import { createUserIdColumn } from "@/server/infrastructure/identity/tables";
import { createRevisionColumn } from "@/server/services/sync/tables";

export const dayPlans = pgTable(
  "day_plans",
  {
    user_id: createUserIdColumn(),
    id: uuid().notNull(),
    revision: bigint({ mode: "number" }).notNull(),
    /** Null once deleted. The row remains as a tombstone for the member's other devices. */
    plan: jsonb().$type<Plan>(),
    /** The highest lost revision that a phone has brought back after a restore. */
    recovered_revision: createRevisionColumn(),
    /** Whether `plan` is still the unedited content of `recovered_revision`. */
    is_resent: boolean().notNull().default(false),
  },
  (row) => [
    primaryKey({ columns: [row.user_id, row.id] }),
    uniqueIndex().on(row.user_id, row.revision),
    index().on(row.user_id).where(isNotNull(row.plan)),
  ],
);
export type PlanRow = Omit<typeof dayPlans.$inferSelect, "user_id">;
