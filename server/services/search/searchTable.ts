/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle infers table types. */
import {
  type AnyPgColumn,
  bigint,
  index,
  integer,
  pgTable,
  smallint,
  text,
} from "drizzle-orm/pg-core";

/**
 * The search index of another table, by that table's unique `seq`. It stands apart so that a change
 * to a count or status doesn't rewrite hundreds of index entries.
 */
export const searchTable = (name: string, seq: AnyPgColumn) =>
  pgTable(
    name,
    {
      seq: bigint({ mode: "number" })
        .primaryKey()
        .references(() => seq, { onDelete: "cascade" }),
      folded: text().notNull(),
      grams: integer().array().notNull(),
      /** Of the code that wrote the entry. See `reindexing.ts`. */
      version: smallint().notNull().default(0),
    },
    (entry) => [
      // Every search would have to read through the pending list that fastupdate keeps.
      index().using("gin", entry.grams).with({ fastupdate: "off" }),
      index().on(entry.version),
    ],
  );

export type SearchTable = ReturnType<typeof searchTable>;
