import { z } from "zod";

import { endpoint } from "./endpoint";
import { idParams, instantField, textField } from "./fields";
import { pageOf, pageQuery } from "./paging";

export const TIP_LIMIT = 140;
export const TIP_STATUSES = ["visible", "hidden"] as const;

const tipSchema = z.object({
  id: z.string(),
  author_id: z.string(),
  author_nickname: z.string(),
  tip: z.string(),
  created_at: instantField,
});
export type Tip = z.input<typeof tipSchema>;

export const getRecommendations = endpoint({
  method: "GET",
  url: "/places/:id/recommendations",
  summary: "Count a place's recommendations, and read mine",
  access: "anyone",
  params: idParams,
  reply: z.object({
    count: z.number(),
    /** `hidden_reason` is set while a moderator hides the tip. */
    mine: z.object({ tip: z.string(), hidden_reason: z.string().nullable() }).nullable(),
  }),
});

export const listTips = endpoint({
  method: "GET",
  url: "/places/:id/tips",
  summary: "List the tips of a place's recommendations, newest first",
  access: "anyone",
  params: idParams,
  query: pageQuery,
  reply: pageOf(tipSchema),
});

export const recommendPlace = endpoint({
  method: "PUT",
  url: "/places/:id/recommendation",
  summary: "Recommend another member's verified place, or replace my tip",
  access: "publisher",
  params: idParams,
  body: z.object({ tip: textField({ max: TIP_LIMIT }).optional() }),
});

export const withdrawRecommendation = endpoint({
  method: "DELETE",
  url: "/places/:id/recommendation",
  summary: "Withdraw my recommendation, with its tip",
  params: idParams,
});
