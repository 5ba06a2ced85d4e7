import { z } from "zod";

import { DEPARTMENTS, departmentsField } from "./departments";
import { endpoint } from "./endpoint";
import {
  arrayField,
  dateField,
  idField,
  idParams,
  instantField,
  missingWordField,
  searchField,
  textField,
} from "./fields";
import { openingHoursField, storedHoursField } from "./openingHours";
import { pageOf, pageQuery } from "./paging";
import { photoUrlsField } from "./photos";
import {
  boxField,
  hasBothCoordinatesOrNeither,
  hasPinInPrefecture,
  instagramField,
  latitudeField,
  linkField,
  longitudeField,
  phoneField,
  placeAddressField,
  PRICE_LIMITS,
  priceItemField,
} from "./placeFields";
import { CONTENT_STATUSES } from "./posts";

export const PLACE_CATEGORIES = [
  "restaurant",
  "salon",
  "hospital",
  "real_estate",
  "other",
] as const;
export type PlaceCategory = (typeof PLACE_CATEGORIES)[number];

/** A search finds a place by these too. */
export const CATEGORY_NAMES: Record<PlaceCategory, string> = {
  restaurant: "맛집",
  salon: "미용실",
  hospital: "병원",
  real_estate: "부동산",
  other: "기타",
};

export const PLACE_STATUSES = ["pending", "verified", "rejected", "hidden"] as const;
export type PlaceStatus = (typeof PLACE_STATUSES)[number];

export const PLACE_LIMITS = { name: 60, hours_text: 200, description: 2000, reason: 500 } as const;

const placeBaseSchema = z.object({
  id: z.string(),
  name: z.string(),
  category: z.enum(PLACE_CATEGORIES),
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
  korean_spoken: z.boolean(),
  opening_hours: storedHoursField,
  status: z.enum(PLACE_STATUSES),
});
/** The fields that a list item and a full place share. */
export type PlaceBase = z.input<typeof placeBaseSchema>;

const placeSummarySchema = placeBaseSchema.extend({
  /** The first of `photo_urls`, for the list's thumbnail. */
  photo_url: z.string().nullable(),
  missing_word: missingWordField,
});
export type PlaceSummary = z.input<typeof placeSummarySchema>;

const storedContentSchema = placeBaseSchema.omit({ id: true, status: true }).extend({
  name_ja: z.string(),
  phone: z.string().nullable(),
  hours_text: z.string(),
  description: z.string(),
  photo_urls: z.array(z.string()),
  departments: z.array(z.enum(DEPARTMENTS)),
  prices: z.array(z.object({ name: z.string(), yen: z.number() })),
  website_url: z.string(),
  booking_url: z.string(),
  instagram: z.string(),
});

const placeEditSchema = z.object({
  status: z.enum(["pending", "rejected"]),
  changes: storedContentSchema.partial(),
  /** Why it was rejected. */
  reason: z.string().nullable(),
});
export type PlaceEdit = z.infer<typeof placeEditSchema>;

export const placeSchema = placeBaseSchema.extend({
  ...storedContentSchema.shape,
  /** Null for an imported place, and once the member who registered it has left. */
  owner_id: z.string().nullable(),
  /** The owner's unapproved changes. Null for everyone but the owner and moderators. */
  edit: placeEditSchema.nullable(),
  /** Why it was rejected or hidden. */
  status_reason: z.string().nullable(),
  /** Set for a verified place, and for a hidden one that was verified until then. */
  verified_at: instantField.nullable(),
  /** Rises with each edit that changes something, and with each decision on an edit. */
  revision: z.number(),
  created_at: instantField,
});
export type Place = z.input<typeof placeSchema>;

/** What the owner writes. */
export const placeContent = z.object({
  name: textField({ min: 1, max: PLACE_LIMITS.name }),
  category: z.enum(PLACE_CATEGORIES, "분류를 골라 주세요"),
  address: placeAddressField,
  lat: latitudeField,
  lng: longitudeField,
  phone: phoneField,
  hours_text: textField({ max: PLACE_LIMITS.hours_text, multiline: true }),
  korean_spoken: z.boolean(),
  description: textField({ max: PLACE_LIMITS.description, multiline: true }),
  photo_urls: photoUrlsField,
  name_ja: textField({ max: PLACE_LIMITS.name }),
  opening_hours: openingHoursField.nullable(),
  departments: departmentsField,
  prices: arrayField(priceItemField, PRICE_LIMITS.itemCount),
  website_url: linkField,
  booking_url: linkField,
  instagram: instagramField,
});
export type PlaceContent = z.output<typeof placeContent>;

export const listPlaces = endpoint({
  method: "GET",
  url: "/places",
  summary: "List or search verified places, newest first",
  access: "anyone",
  query: pageQuery.extend({
    q: searchField.optional(),
    category: z.enum(PLACE_CATEGORIES).optional(),
    korean_spoken: z.literal("true").optional(),
    department: z.enum(DEPARTMENTS).optional(),
    open_now: z.literal("true").optional(),
    open_on: dateField.optional(),
    bbox: boxField.optional(),
  }),
  reply: pageOf(placeSummarySchema),
});
export type PlaceFilters = Omit<z.input<typeof listPlaces.query>, "bbox" | "cursor">;

const placePinSchema = placeBaseSchema.pick({
  id: true,
  name: true,
  category: true,
  lat: true,
  lng: true,
});
export type PlacePin = z.input<typeof placePinSchema>;

export const listPlacePins = endpoint({
  method: "GET",
  url: "/place-pins",
  summary: "List the map pins of the verified places in a box, newest first",
  access: "anyone",
  query: listPlaces.query.extend({ bbox: boxField }),
  reply: pageOf(placePinSchema),
});

/** The server orders by a flat projection, so a later place can be nearer by this fraction. */
export const NEAREST_ORDER_TOLERANCE = 0.01;

export const listNearestPlaces = endpoint({
  method: "GET",
  url: "/nearest-places",
  summary: "List verified places, nearest to lat and lng first",
  access: "anyone",
  query: listPlaces.query.omit({ q: true, bbox: true }).extend({
    lat: z.coerce.number<number>().min(-90).max(90),
    lng: z.coerce.number<number>().min(-180).max(180),
    cursor: z.coerce.number<string>().min(0).optional(),
  }),
  reply: listPlaces.reply,
});
export type NearbyFilters = Omit<PlaceFilters, "q">;

export const listMyPlaces = endpoint({
  method: "GET",
  url: "/me/places",
  summary: "List the places that I registered, whatever their status",
  query: pageQuery,
  reply: pageOf(placeSchema),
});

export const getPlace = endpoint({
  method: "GET",
  url: "/places/:id",
  summary: "Read a place",
  access: "anyone",
  params: idParams,
  reply: placeSchema,
});

export const createPlace = endpoint({
  method: "POST",
  url: "/places",
  summary:
    "Register a place, as pending unless a moderator does. Without lat and lng, its address is geocoded",
  access: "publisher",
  body: placeContent
    .partial()
    .extend(placeContent.pick({ name: true, category: true, address: true }).shape)
    .extend({ id: idField.optional() })
    .check(hasBothCoordinatesOrNeither, hasPinInPrefecture),
  reply: placeSchema,
  creates: true,
});

export const updatePlace = endpoint({
  method: "PATCH",
  url: "/places/:id",
  summary: "Edit my place or, as a moderator, any. A new address without lat and lng is geocoded",
  access: "publisher",
  params: idParams,
  body: placeContent.partial().check(hasBothCoordinatesOrNeither, hasPinInPrefecture),
  reply: placeSchema,
});

export const deletePlace = endpoint({
  method: "DELETE",
  url: "/places/:id",
  summary: "Delete my place",
  params: idParams,
});

/** What the moderator's card showed. A value that has changed since causes `wrong_state`. */
export const expectedStateSchema = z
  .object({
    revision: z.int32(),
    expected_status: z.enum([...CONTENT_STATUSES, ...PLACE_STATUSES]),
    /** The newest open report, or null if there was none. */
    latest_report_id: idField.nullable(),
  })
  .partial();
export type ExpectedState = z.infer<typeof expectedStateSchema>;

export const setPlaceStatus = endpoint({
  method: "PUT",
  url: "/places/:id/status",
  summary:
    "Verify, reject or hide a place. Verifying a hidden place restores it. With a pending edit, verifying or rejecting decides that edit",
  access: "moderator",
  params: idParams,
  body: z.object({
    status: z.enum(PLACE_STATUSES).exclude(["pending"]),
    reason: textField({ max: PLACE_LIMITS.reason, multiline: true }).optional(),
    ...expectedStateSchema.shape,
  }),
  reply: placeSchema,
});
