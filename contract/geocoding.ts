import { z } from "zod";

import { endpoint } from "./endpoint";
import { textField } from "./fields";

export const ADDRESS_LIMIT = 200;

export const addressField = textField({ min: 1, max: ADDRESS_LIMIT });

/** Refuses with `not_found` when the town is unknown, or no address data has been imported. */
export const geocodeAddress = endpoint({
  method: "GET",
  url: "/geocode",
  summary: "Find the position of a Japanese address in Osaka Prefecture",
  access: "anyone",
  query: z.object({ address: addressField }),
  reply: z.object({ lat: z.number(), lng: z.number() }),
});
