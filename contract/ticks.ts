import { z } from "zod";

import { endpoint } from "./endpoint";
import { arrayField } from "./fields";
import { pageOf } from "./paging";
import { editSchema, revisionField } from "./sync";

/** Far more than there are steps, so that every tick fits in one request. */
const MAX_CHANGES = 500;

export const tickSchema = z.object({ item_id: z.string().max(100), done: z.boolean() });

const tickChangeSchema = tickSchema.extend({
  edit: editSchema,
  /** Present when the change resends a revision that a restore has lost. */
  lost_revision: revisionField.optional(),
});
export type TickChange = z.infer<typeof tickChangeSchema>;

export const listTicks = endpoint({
  method: "GET",
  url: "/ticks",
  summary: "List my checklist ticks",
  reply: pageOf(tickSchema.extend({ revision: z.number() })),
});

export const changeTicks = endpoint({
  method: "POST",
  url: "/ticks/changes",
  summary: "Tick or untick checklist steps; an unknown item_id is rejected individually",
  batch: true,
  body: z.object({ changes: arrayField(tickChangeSchema, MAX_CHANGES) }),
  reply: z.object({ refused_item_ids: z.array(z.string()), revision: z.number() }),
});
