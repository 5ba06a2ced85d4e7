import { isNull } from "drizzle-orm";
import { index, integer, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";

import { TARGET_TYPES } from "@/contract/reports";
import { instant, sequence } from "@/server/infrastructure/database/columns";
import { createUserIdColumn, users } from "@/server/infrastructure/identity/tables";

export const reports = pgTable(
  "reports",
  {
    id: uuid().primaryKey().defaultRandom(),
    seq: sequence(),
    target_type: text({ enum: TARGET_TYPES }).notNull(),
    /** No foreign key, because a report remains after its target is deleted. */
    target_id: uuid().notNull(),
    target_revision: integer().notNull(),
    /** A copy of the target's text at `target_revision`. Cleared when the report is resolved. */
    reported_text: text().notNull(),
    /** The photos at `target_revision`, which are kept for moderators. Cleared with the text. */
    reported_photo_ids: uuid().array().notNull().default([]),
    author_id: uuid().references(() => users.id, { onDelete: "cascade" }),
    reporter_id: createUserIdColumn(),
    reason: text().notNull(),
    created_at: instant().notNull(),
    /** Null while the report is open. */
    resolved_at: instant(),
  },
  (report) => [
    uniqueIndex("reports_target_reporter_revision_unique")
      .on(report.target_id, report.target_type, report.reporter_id, report.target_revision)
      .where(isNull(report.resolved_at)),
    index().on(report.target_id),
    index("reports_open_index").on(report.seq).where(isNull(report.resolved_at)),
    index().on(report.author_id),
    index().on(report.reporter_id),
  ],
);
export type ReportRow = typeof reports.$inferSelect;
