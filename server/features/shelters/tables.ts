import { boolean, doublePrecision, pgTable, text } from "drizzle-orm/pg-core";

import { HAZARDS, SHELTER_KINDS } from "@/contract/shelters";

export const shelters = pgTable("shelters", {
  /** GSI's 共通ID: E, the municipality's five-digit code and eight more digits. */
  id: text().primaryKey(),
  kind: text({ enum: SHELTER_KINDS }).notNull(),
  name: text().notNull(),
  address: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  hazards: text({ enum: HAZARDS }).array().notNull(),
});

/** One row, which each import updates, so that revalidation reads no shelter. */
export const shelterVersion = pgTable("shelter_version", {
  id: boolean().primaryKey().default(true),
  /** A digest of every row of `shelters`. */
  digest: text().notNull(),
});
