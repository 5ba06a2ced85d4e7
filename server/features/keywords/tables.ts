import { sql } from "drizzle-orm";
import {
  boolean,
  date,
  index,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import { instant, sequence } from "@/server/infrastructure/database/columns";
import { createUserIdColumn } from "@/server/infrastructure/identity/tables";

export const STEM_LENGTH = 4;

export const keywordAlerts = pgTable(
  "keyword_alerts",
  {
    id: uuid().primaryKey().defaultRandom(),
    seq: sequence(),
    user_id: createUserIdColumn(),
    keyword: text().notNull(),
    match_key: text().notNull(),
    /** See `lookupKeys.ts`. While it is empty, the alert is checked against every post. */
    lookup_key: text().notNull().default(""),
    lookup_version: smallint().notNull().default(0),
    /** The first code points of `lookup_key`, by which a post's substrings find it. */
    stem: text()
      .notNull()
      .generatedAlwaysAs(sql.raw(`left(lookup_key, ${STEM_LENGTH})`)),
    with_equivalents: boolean().notNull().default(true),
    created_at: instant().notNull(),
  },
  (alert) => [
    uniqueIndex().on(alert.user_id, alert.match_key),
    // Compares bytes, which is much faster than the database's collation.
    index().on(alert.stem.op("text_pattern_ops")),
    index().on(alert.lookup_version),
  ],
);

/** How many keyword pushes a member has had on a date in Japan. */
export const keywordPushCounts = pgTable(
  "keyword_push_counts",
  {
    user_id: createUserIdColumn(),
    japan_date: date().notNull(),
    pushes: smallint().notNull(),
  },
  (count) => [primaryKey({ columns: [count.user_id, count.japan_date] })],
);
