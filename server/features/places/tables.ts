import { type SQL, sql, type SQLWrapper } from "drizzle-orm";
import {
  boolean,
  customType,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import { DEPARTMENTS } from "@/contract/departments";
import type { PlaceVersion } from "@/contract/moderation";
import type { OpeningHours } from "@/contract/openingHours";
import type { PriceItem } from "@/contract/placeFields";
import { PLACE_CATEGORIES, PLACE_STATUSES, type PlaceEdit } from "@/contract/places";
import { TIP_STATUSES } from "@/contract/recommendations";
import { instant, sequence } from "@/server/infrastructure/database/columns";
import { createUserIdColumn, users } from "@/server/infrastructure/identity/tables";
import { searchTable } from "@/server/services/search/searchTable";

const int4multirange = customType<{ data: string }>({ dataType: () => "int4multirange" });

/** Returns a point in degrees of latitude. 0.8224 is the cosine of the prefecture's middle latitude. */
export function projectPosition({ lat, lng }: { lat: SQLWrapper; lng: SQLWrapper }): SQL {
  return sql`point(${lng} * 0.8224::float8, ${lat})`;
}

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
    name_ja: text().notNull().default(""),
    opening_hours: jsonb().$type<OpeningHours>(),
    /** `opening_hours` as encoded by `encodeOpenRanges`. */
    open_ranges: int4multirange(),
    /** `listHourSlots` of `open_ranges`. Its index finds the few places that are open at night. */
    open_hour_slots: smallint().array(),
    departments: text({ enum: DEPARTMENTS }).array().notNull().default([]),
    prices: jsonb().$type<PriceItem[]>().notNull().default([]),
    website_url: text().notNull().default(""),
    booking_url: text().notNull().default(""),
    instagram: text().notNull().default(""),
    /** The owner's unapproved changes to a place that was verified when they made them. */
    edit: jsonb().$type<PlaceEdit>(),
    /** The photos of `edit` that are not in `photo_urls`. */
    edit_photo_urls: text().array().notNull().default([]),
    /** Identifies an imported place in a repeated import, also after an edit. */
    import_key: text(),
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
    index().using("gin", place.open_hour_slots).with({ fastupdate: "off" }),
    index("places_review_queue_index")
      .on(place.seq)
      .where(sql`status = 'pending' or (status = 'verified' and edit ->> 'status' = 'pending')`),
    uniqueIndex("places_import_key_unique")
      .on(sql`md5(import_key)`)
      .where(sql`import_key is not null`),
    index()
      .on(place.category, place.seq)
      .where(sql`status = 'verified'`),
    index()
      .on(place.lat, place.lng)
      .where(sql`status = 'verified'`),
    // Finds the newest places of a box that has many, without reading the rows outside it.
    index()
      .on(place.seq, place.lat, place.lng)
      .where(sql`status = 'verified'`),
    index("places_position_index")
      .using("gist", projectPosition(place))
      .where(sql`status = 'verified'`),
  ],
);
export type PlaceRecord = typeof places.$inferSelect;

export const recommendations = pgTable(
  "place_recommendations",
  {
    id: uuid().primaryKey().defaultRandom(),
    seq: sequence(),
    place_id: uuid()
      .notNull()
      .references(() => places.id, { onDelete: "cascade" }),
    author_id: createUserIdColumn(),
    tip: text().notNull().default(""),
    status: text({ enum: TIP_STATUSES }).notNull().default("visible"),
    hidden_reason: text(),
    revision: integer().notNull().default(1),
    created_at: instant().notNull(),
  },
  (recommendation) => [
    uniqueIndex().on(recommendation.author_id, recommendation.place_id),
    index().on(recommendation.place_id, recommendation.seq),
    index("place_recommendations_hidden_index")
      .on(recommendation.seq)
      .where(sql`status = 'hidden'`),
  ],
);

export const placeSearchEntries = searchTable("place_search", places.seq);
