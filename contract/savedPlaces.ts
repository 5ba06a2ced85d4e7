import { z } from "zod";

import { departmentsField } from "./departments";
import { textField } from "./fields";
import { addressField } from "./geocoding";
import { openingHoursField } from "./openingHours";
import { latitudeField, longitudeField } from "./placeFields";
import { PLACE_CATEGORIES, PLACE_LIMITS } from "./places";

/** The copy that opens offline. Its record key is the id of the listing or public place. */
export const savedPlaceSchema = z.object({
  name: textField({ min: 1, max: PLACE_LIMITS.name }),
  name_ja: textField({ max: PLACE_LIMITS.name }).nullish(),
  /** Absent for a public place. */
  category: z.enum(PLACE_CATEGORIES).nullish(),
  address: addressField,
  /** Absent for a public place without a position. */
  lat: latitudeField.nullish(),
  lng: longitudeField.nullish(),
  phone: textField({ max: 60 }).nullish(),
  opening_hours: openingHoursField.nullish(),
  hours_text: textField({ max: PLACE_LIMITS.hours_text, multiline: true }).nullish(),
  korean_spoken: z.boolean().nullish(),
  departments: departmentsField.nullish(),
  /** Epoch milliseconds. */
  saved_at: z.int().min(0),
});
export type SavedPlace = z.output<typeof savedPlaceSchema>;
