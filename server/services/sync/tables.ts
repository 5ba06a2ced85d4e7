import { bigint, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import { instant } from "@/server/infrastructure/database/columns";
import { createUserIdColumn } from "@/server/infrastructure/identity/tables";

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers it.
export const createRevisionColumn = () => bigint({ mode: "number" }).notNull().default(0);

/** The revisions issued to a member in each run of the database. Lost ones fall between ranges. */
export const revisionRanges = pgTable(
  "revision_ranges",
  {
    user_id: createUserIdColumn(),
    epoch: text().notNull(),
    first_revision: createRevisionColumn(),
    last_revision: createRevisionColumn(),
  },
  (range) => [primaryKey({ columns: [range.user_id, range.epoch] })],
);

/** The last applied change of each edit sequence, which makes repeated requests idempotent. */
export const editReceipts = pgTable(
  "edit_receipts",
  {
    user_id: createUserIdColumn(),
    id: uuid().notNull(),
    count: integer().notNull(),
    /** The revision that the change produced and, for a plan, a digest of its content. */
    revision: bigint({ mode: "number" }),
    digest: text(),
    applied_at: instant().notNull(),
  },
  (receipt) => [primaryKey({ columns: [receipt.user_id, receipt.id] })],
);
