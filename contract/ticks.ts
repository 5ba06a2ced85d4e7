import { z } from "zod";

import { endpoint } from "./endpoint";
import { pageOf } from "./paging";
import { editSchema } from "./sync";

/** Far more than there are steps, so that every tick fits in one request. */
const MAX_CHANGES = 500;

export const tickSchema = z.object({ item_id: z.string().max(100), done: z.boolean() });

export const listTicks = endpoint({
  method: "GET",
  url: "/ticks",
  summary: "List my checklist ticks",
  reply: pageOf(tickSchema),
});

export const changeTicks = endpoint({
  method: "POST",
  url: "/ticks/changes",
  summary: "Tick or untick checklist steps; an unknown item_id is rejected individually",
  batch: true,
  body: z.object({ changes: z.array(tickSchema.extend({ edit: editSchema })).max(MAX_CHANGES) }),
  reply: z.object({ refused_item_ids: z.array(z.string()) }),
});
