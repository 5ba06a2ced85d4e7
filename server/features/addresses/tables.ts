import { doublePrecision, pgTable, primaryKey, text } from "drizzle-orm/pg-core";

/** Names and numbers are stored normalized; see `normalization.ts`. */
export const addressPoints = pgTable(
  "address_points",
  {
    town: text().notNull(),
    /** The number before 丁目, or empty for a town that has none. */
    chome: text().notNull(),
    /** The number before 番, or empty for the point of the town as a whole. */
    block: text().notNull(),
    /** Includes the ward or county: 大阪市中央区, 泉南郡岬町. */
    city: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
  },
  (table) => [primaryKey({ columns: [table.town, table.chome, table.block, table.city] })],
);
