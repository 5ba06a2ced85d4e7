import { boolean, pgTable, primaryKey, smallint, text, uuid } from "drizzle-orm/pg-core";

import type { ShareKind } from "@/contract/planShares";
import { createUserIdColumn, restoreMarker } from "@/server/infrastructure/identity/tables";

export const planShares = pgTable(
  "plan_shares",
  {
    user_id: createUserIdColumn(),
    kind: text().$type<ShareKind>().notNull(),
    /** The id of the plan or trip. */
    source_id: uuid().notNull(),
    token: text().notNull().unique(),
    include_memos: boolean().notNull(),
    include_costs: boolean().notNull(),
    /** A restore replaces the marker and so ends every link, including those withdrawn since the backup. */
    restore_marker_id: smallint()
      .notNull()
      .default(1)
      .references(() => restoreMarker.id, { onDelete: "cascade" }),
  },
  (share) => [primaryKey({ columns: [share.user_id, share.kind, share.source_id] })],
);
export type PlanShare = typeof planShares.$inferSelect;
export type ShareKey = Pick<PlanShare, "user_id" | "kind" | "source_id">;
