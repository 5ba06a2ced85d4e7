import { sql } from "drizzle-orm";
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import type { PlaceVersion } from "@/contract/moderation";
import { PLACE_CATEGORIES, PLACE_STATUSES } from "@/contract/places";
import { instant, sequence } from "@/server/infrastructure/database/columns";
import { users } from "@/server/infrastructure/identity/tables";
import { searchTable } from "@/server/services/search/searchTable";

export const places = pgTable(
  "places",
  {
    id: uuid().primaryKey().defaultRandom(),
    seq: sequence().unique(),
    owner_id: uuid().references(() => users.id, { onDelete: "set null" }),
    name: text().notNull(),
    category: text({ enum: PLACE_CATEGORIES }).notNull(),
    address: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    phone: text(),
    hours_text: text().notNull().default(""),
    korean_spoken: boolean().notNull().default(false),
    description: text().notNull().default(""),
    photo_urls: text().array().notNull().default([]),
    status: text({ enum: PLACE_STATUSES }).notNull().default("pending"),
    status_reason: text(),
    verified_at: instant(),
    /** Set by the edit that makes the place pending again, and cleared by the next decision. */
    previous_version: jsonb().$type<PlaceVersion>(),
    revision: integer().notNull().default(1),
    created_at: instant().notNull(),
  },
  (place) => [
    index().on(place.status, place.seq),
    index().on(place.owner_id, place.seq),
    index()
      .on(place.category, place.seq)
      .where(sql`status = 'verified'`),
    index()
      .on(place.lat, place.lng)
      .where(sql`status = 'verified'`),
  ],
);
export type PlaceRecord = typeof places.$inferSelect;

export const placeSearchEntries = searchTable("place_search", places.seq);
