import { z } from "zod";

import { endpoint } from "./endpoint";
import { idField } from "./fields";

/**
 * Identifies one device's sequence of changes to one item. `id` lasts until the server has confirmed
 * them all and `count` increases with each, so the server can detect a repeated or late request.
 */
export const editSchema = z.object({ id: idField, count: z.int32().positive() });
export type Edit = z.infer<typeof editSchema>;

export const revisionField = z.int().nonnegative();

/** Why one change of a batch was rejected. */
export const refusalSchema = z.enum(["too_many", "too_large", "invalid"]);
export type Refusal = z.infer<typeof refusalSchema>;

export function countJsonBytes(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

export const checkRevision = endpoint({
  method: "GET",
  url: "/sync/revision",
  summary: "Read my latest revision up to `revision`; a lower one means a restore lost the rest",
  query: z.object({ revision: z.coerce.number<number>().int().min(0).default(0) }),
  reply: z.object({ retained_revision: z.number() }),
});
