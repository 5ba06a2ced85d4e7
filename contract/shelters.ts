import { z } from "zod";

import { endpoint } from "./endpoint";

export const HAZARDS = [
  "flood",
  "landslide",
  "storm_surge",
  "earthquake",
  "tsunami",
  "fire",
  "inland_flood",
  "volcano",
] as const;
export type Hazard = (typeof HAZARDS)[number];

/**
 * A "site" (指定緊急避難場所) is where to flee from its `hazards`. A "shelter" (指定避難所) is where to
 * stay afterwards, and a "care_shelter" admits only designated people who need care.
 */
export const SHELTER_KINDS = ["site", "shelter", "care_shelter"] as const;

const shelterSchema = z.object({
  /** GSI's 共通ID. */
  id: z.string(),
  kind: z.enum(SHELTER_KINDS),
  name: z.string(),
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
  hazards: z.array(z.enum(HAZARDS)),
});
export type Shelter = z.infer<typeof shelterSchema>;

export const listShelters = endpoint({
  method: "GET",
  url: "/shelters",
  summary: "List every imported evacuation site and shelter",
  access: "anyone",
  reply: z.object({ items: z.array(shelterSchema) }),
});
