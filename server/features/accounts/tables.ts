import { pgTable, smallint, text } from "drizzle-orm/pg-core";

import { instant } from "@/server/infrastructure/database/columns";

export const signInCodes = pgTable("sign_in_codes", {
  request_hash: text().primaryKey(),
  code_hash: text().notNull(),
  email: text().notNull(),
  tries: smallint().notNull().default(0),
  expires_at: instant().notNull(),
});
