import { z } from "zod";

import { endpoint } from "./endpoint";
import { currencyField } from "./expenses";
import { idParams } from "./fields";
import { locationSchema, stopSchema } from "./plans";

/** 128 random bits in base64url. */
export const shareTokenParams = z.object({ token: z.string().regex(/^[\w-]{22}$/) });

const shareOptionsSchema = z.object({ include_memos: z.boolean(), include_costs: z.boolean() });
export type ShareOptions = z.infer<typeof shareOptionsSchema>;
export const DEFAULT_SHARE_OPTIONS: ShareOptions = { include_memos: false, include_costs: false };

const sharedCostsSchema = z.object({
  expenses: z.array(
    z.object({
      title: z.string(),
      amount: z.number(),
      currency: currencyField,
      day_index: z.number().nullable(),
      payer_name: z.string(),
    }),
  ),
  totals: z.object({ JPY: z.number().nullable(), KRW: z.number().nullable() }),
  transfers: z.array(
    z.object({
      from_name: z.string(),
      to_name: z.string(),
      amount: z.number(),
      currency: currencyField,
    }),
  ),
});
export type SharedCosts = z.infer<typeof sharedCostsSchema>;

const sharedPlanSchema = z.object({
  kind: z.enum(["plan", "trip"]),
  title: z.string(),
  start_date: z.string(),
  hotel: locationSchema.nullable(),
  /** A stop's `memo` is empty unless the owner includes memos, or says why its meetup is off. */
  days: z.array(
    z.object({
      date: z.string(),
      stops: z.array(stopSchema.omit({ move_count: true, meetup: true })),
    }),
  ),
  /** Null unless the owner includes costs and has entered some. */
  costs: sharedCostsSchema.nullable(),
});
export type SharedPlan = z.infer<typeof sharedPlanSchema>;
export type ShareKind = SharedPlan["kind"];

export const getSharedPlan = endpoint({
  method: "GET",
  url: "/shared-plans/:token",
  summary: "Read the current plan or trip behind a share link",
  access: "anyone",
  params: shareTokenParams,
  reply: sharedPlanSchema,
});

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- `endpoint` infers it.
function defineShareEndpoints(kind: ShareKind) {
  const route = { url: `/${kind}s/:id/share`, params: idParams };
  return {
    getShare: endpoint({
      ...route,
      method: "GET",
      summary: `Read the share link of my ${kind}; \`url\` is null while it is not shared`,
      reply: shareOptionsSchema.extend({ url: z.string().nullable() }),
    }),
    putShare: endpoint({
      ...route,
      method: "PUT",
      summary: `Share my ${kind} by link; a repeat keeps the link and replaces the options, which default to false`,
      access: "publisher",
      body: shareOptionsSchema.partial().nullish(),
      reply: shareOptionsSchema.extend({ url: z.string() }),
    }),
    deleteShare: endpoint({
      ...route,
      method: "DELETE",
      summary: `End the share link of my ${kind}`,
    }),
  };
}

export const SHARE_ENDPOINTS = {
  plan: defineShareEndpoints("plan"),
  trip: defineShareEndpoints("trip"),
};

export function getCalendarUrl(shareUrl: string): string {
  return `${shareUrl}/calendar.ics`;
}
