import { z } from "zod";

import { arrayField, dateField, idField, textField } from "./fields";
import { MAX_QUEUED_COPIES } from "./records";

export const EXPENSE_LIMITS = {
  expenses: 2000,
  travelers: 1000,
  travelersPerParent: 10,
  amount: 100_000_000,
  title: 40,
  travelerName: 12,
};

export const currencyField = z.enum(["JPY", "KRW"]);

const childSchema = z.object({
  /** The id of a trip, or of a plan outside any trip. */
  parent_id: idField,
  /** Epoch milliseconds on the phone that created it. */
  created_at: z.int().nonnegative(),
});

/** The fields that the member enters. */
export const travelerFieldsSchema = z.object({
  name: textField({ min: 1, max: EXPENSE_LIMITS.travelerName }),
});

/** The member is the traveler whose key equals `parent_id`, and has a record only once renamed. */
export const travelerSchema = childSchema.extend({
  ...travelerFieldsSchema.shape,
  conflict_copy: travelerFieldsSchema.partial().nullish(),
  queued_copies: arrayField(travelerFieldsSchema.partial(), MAX_QUEUED_COPIES).nullish(),
});

/** The fields that the member enters. */
export const expenseFieldsSchema = z.object({
  title: textField({ min: 1, max: EXPENSE_LIMITS.title }),
  amount: z.int().min(1).max(EXPENSE_LIMITS.amount),
  currency: currencyField,
  /** Null for a cost before the trip, such as a flight. */
  day_index: z.int().min(0).max(255).nullable(),
  payer_id: idField,
  participant_ids: arrayField(
    idField,
    EXPENSE_LIMITS.travelersPerParent,
    `${EXPENSE_LIMITS.travelersPerParent}명까지 고를 수 있어요`,
  ).refine((ids) => ids.length > 0, "한 명 이상 골라 주세요"),
});

export const expenseSchema = childSchema.extend({
  ...expenseFieldsSchema.shape,
  /** Null until the phone has received its first rate. */
  won_per_yen: z.number().min(0.01).max(1000).nullable(),
  /** The day on which `won_per_yen` was the latest rate. Offline, it can differ from the day of entry. */
  rate_date: dateField.nullish(),
  conflict_copy: expenseFieldsSchema.partial().nullish(),
  queued_copies: arrayField(expenseFieldsSchema.partial(), MAX_QUEUED_COPIES).nullish(),
});
export type Expense = z.infer<typeof expenseSchema>;

/** One phone can remove a traveler while another adds an expense for them. */
export const REMOVED_TRAVELER_NAME = "빠진 일행";
