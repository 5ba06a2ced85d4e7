import { jsonb, pgTable, text } from "drizzle-orm/pg-core";

import { instant } from "@/server/infrastructure/database/columns";

/** The last valid value of each upstream feed. */
export const feedSnapshots = pgTable("feed_snapshots", {
  name: text().primaryKey(),
  value: jsonb().notNull(),
  fetched_at: instant().notNull(),
});
