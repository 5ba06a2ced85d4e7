import { boolean, index, pgTable, text } from "drizzle-orm/pg-core";

import { instant, sequence } from "@/server/infrastructure/database/columns";

/** Submitted searches of the last day. A row names no one. */
export const searchLogs = pgTable(
  "search_logs",
  {
    id: sequence().primaryKey(),
    term: text().notNull(),
    term_key: text().notNull(),
    created_at: instant().notNull(),
  },
  (log) => [index().on(log.created_at)],
);

/** The latest ranking, in one row that every server reads. */
export const termRanking = pgTable("term_ranking", {
  id: boolean().primaryKey().default(true),
  terms: text().array().notNull(),
  ranked_at: instant().notNull(),
});
