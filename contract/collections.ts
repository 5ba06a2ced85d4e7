import { z } from "zod";

import {
  EXPENSE_LIMITS,
  expenseFieldsSchema,
  expenseSchema,
  travelerFieldsSchema,
  travelerSchema,
} from "./expenses";
import { dateField } from "./fields";
import { savedPlaceSchema } from "./savedPlaces";
import { TRIP_LIMITS, tripFieldsSchema, tripSchema } from "./trips";

export interface Collection {
  /** A released field is never removed, and a new one is optional, so stored records stay valid. */
  schema: z.ZodObject;
  /** For each member. Tombstones are not counted. */
  maxRecords: number;
  /** When two devices change one of these, the server keeps the overwritten value in `conflict_copy`. */
  conflictFields?: string[];
  /** Fields that form one value. A change to any of them sets all of them. */
  linkedFields?: string[];
}

const contentIdField = z.string().regex(/^[\w-]{1,40}$/);

/** The collections of records that are saved on the phone and synced with the account. */
export const COLLECTIONS = {
  checklist_settings: {
    schema: z.object({
      /** Valid until the account's profile type differs from `profile_type`. */
      selection: z
        .object({ list_id: contentIdField, profile_type: contentIdField.nullable() })
        .nullish(),
      ward_id: contentIdField.nullish(),
      move_in: dateField.nullish(),
      departure: dateField.nullish(),
      /** The last valid date of the residence card. */
      card_expiry: dateField.nullish(),
    }),
    maxRecords: 1,
  },
  saved_places: { schema: savedPlaceSchema, maxRecords: 300 },
  trips: {
    schema: tripSchema,
    maxRecords: TRIP_LIMITS.trips,
    conflictFields: Object.keys(tripFieldsSchema.shape),
  },
  expenses: {
    schema: expenseSchema,
    maxRecords: EXPENSE_LIMITS.expenses,
    conflictFields: Object.keys(expenseFieldsSchema.shape),
    linkedFields: ["amount", "currency"],
  },
  travelers: {
    schema: travelerSchema,
    maxRecords: EXPENSE_LIMITS.travelers,
    conflictFields: Object.keys(travelerFieldsSchema.shape),
  },
  /** Keyed by sentence id. */
  starred_sentences: { schema: z.object({ starred_at: z.iso.datetime() }), maxRecords: 1000 },
  /** A sentence's or kana's latest result. The keys are in `services/learn/practice.ts`. */
  practice_results: {
    schema: z.object({
      correct_run: z.int().min(0),
      /** Whether `correct_run` has reached 2 on any device since the last miss. */
      is_confirmed: z.boolean().optional(),
      answered_at: z.iso.datetime(),
    }),
    maxRecords: 1000,
  },
  /** Keyed by the id of a kit item. */
  disaster_kit: { schema: z.object({ packed: z.boolean() }), maxRecords: 100 },
} satisfies Record<string, Collection>;

export type CollectionName = keyof typeof COLLECTIONS;
export type RecordValue<Name extends CollectionName> = z.output<
  (typeof COLLECTIONS)[Name]["schema"]
>;

export function findCollection(name: string): Collection | undefined {
  return Object.hasOwn(COLLECTIONS, name) ? COLLECTIONS[name as CollectionName] : undefined;
}
