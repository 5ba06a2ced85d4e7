import { z } from "zod";

import { endpoint } from "./endpoint";

/** Replaces the given fields of the bundled emergency contact with the same `id`. */
export const contactOverride = z.object({
  id: z.string(),
  number: z.string().regex(/^\+?\d(-?\d){2,14}$/, "Expected a number such as 06-1234-5678."),
  label: z.string().min(1).optional(),
  hours: z.string().optional(),
  note: z.string().optional(),
});
export type ContactOverride = z.infer<typeof contactOverride>;

export const getConfig = endpoint({
  method: "GET",
  url: "/config",
  summary: "Read the emergency contacts, the support address and the oldest supported app version",
  access: "anyone",
  reply: z.object({
    emergency_contacts: z.array(contactOverride),
    /** The base of share links, without a trailing slash. Null when the server shares nothing. */
    public_url: z.string().nullable(),
    support_email: z.email().nullable(),
    /** `major.minor.patch`. An older app asks for an update. Null when every version is supported. */
    min_app_version: z.string().nullable(),
    store_urls: z.object({ ios: z.string().nullable(), android: z.string().nullable() }),
  }),
});
