import { bigint, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import { instant } from "@/server/infrastructure/database/columns";
import { createUserIdColumn } from "@/server/infrastructure/identity/tables";

/** The last applied change of each edit sequence, which makes repeated requests idempotent. */
export const editReceipts = pgTable(
  "edit_receipts",
  {
    user_id: createUserIdColumn(),
    id: uuid().notNull(),
    count: integer().notNull(),
    /** For a plan: the revision that the change produced, and a digest of its content. */
    revision: bigint({ mode: "number" }),
    digest: text(),
    applied_at: instant().notNull(),
  },
  (receipt) => [primaryKey({ columns: [receipt.user_id, receipt.id] })],
);
