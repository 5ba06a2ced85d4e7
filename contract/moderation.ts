import { z } from "zod";

import { endpoint } from "./endpoint";
import { idParams, instantField } from "./fields";
import { pageOf, pageQuery } from "./paging";
import { PLACE_STATUSES, placeSchema } from "./places";
import { CONTENT_STATUSES } from "./posts";
import { reasonField, TARGET_TYPES, targetSchema } from "./reports";

/** Null for a deleted account. */
const authorSchema = z
  .object({ id: z.string(), nickname: z.string(), suspended_at: instantField.nullable() })
  .nullable();
export type Author = NonNullable<z.input<typeof authorSchema>>;

/** The current state of a post, comment or place, in one shape for all three. */
export const targetDetailSchema = z.object({
  id: z.string(),
  target_type: z.enum(TARGET_TYPES),
  status: z.enum([...CONTENT_STATUSES, ...PLACE_STATUSES]),
  revision: z.number(),
  author: authorSchema,
  /** A post's title or a place's name. Empty for a comment. */
  title: z.string(),
  /** All other text fields, one per line. */
  body: z.string(),
  photo_urls: z.array(z.string()),
  hidden_reason: z.string().nullable(),
  /** Set for a comment only. */
  comment: z
    .object({
      post_id: z.string(),
      post_title: z.string(),
      post_hidden: z.boolean(),
      secret: z.boolean(),
    })
    .optional(),
});
export type TargetDetail = z.input<typeof targetDetailSchema>;

const openReportSchema = z.object({
  id: z.string(),
  reason: z.string(),
  reporter_nickname: z.string().nullable(),
  /** The text at the time of the report. Null when it equals the current text. */
  reported_text: z.string().nullable(),
  created_at: instantField,
});
export type OpenReport = z.input<typeof openReportSchema>;

export const MAX_LISTED_REPORTS = 10;

export const reportedTargetSchema = targetDetailSchema.extend({
  report_count: z.number(),
  /** The oldest `MAX_LISTED_REPORTS` open reports. */
  reports: z.array(openReportSchema),
});
export type ReportedTarget = z.input<typeof reportedTargetSchema>;

export const getQueueCounts = endpoint({
  method: "GET",
  url: "/moderation/counts",
  summary: "Count the reported targets and the pending places",
  access: "moderator",
  reply: z.object({ reported_target_count: z.number(), pending_place_count: z.number() }),
});

export const listReportedTargets = endpoint({
  method: "GET",
  url: "/moderation/reports",
  summary: "List the targets that have open reports, by oldest report",
  access: "moderator",
  query: pageQuery,
  reply: pageOf(reportedTargetSchema),
});

export const listHiddenTargets = endpoint({
  method: "GET",
  url: "/moderation/hidden",
  summary: "List the hidden posts, comments or places, newest first",
  access: "moderator",
  query: pageQuery.extend({ target_type: z.enum(TARGET_TYPES) }),
  reply: pageOf(targetDetailSchema),
});

const reviewStatusField = z.enum(PLACE_STATUSES).exclude(["hidden"]);
export type ReviewStatus = z.infer<typeof reviewStatusField>;

const placeReviewSchema = placeSchema.extend({ author: authorSchema });
export type PlaceReview = z.input<typeof placeReviewSchema>;

export const listPlacesByStatus = endpoint({
  method: "GET",
  url: "/moderation/places",
  summary: "List pending places, oldest first, or verified or rejected places, newest first",
  access: "moderator",
  query: pageQuery.extend({ status: reviewStatusField.default("pending") }),
  reply: pageOf(placeReviewSchema),
});

export const moderateTarget = endpoint({
  method: "POST",
  url: "/moderation/actions",
  summary: "Hide or restore a target, or dismiss its reports. Each resolves its open reports",
  access: "moderator",
  body: z.discriminatedUnion("action", [
    targetSchema.extend({ action: z.literal("hide"), reason: reasonField }),
    targetSchema.extend({
      action: z.enum(["restore", "dismiss"]),
      /** The revision that the moderator read. A later edit causes `wrong_state`. */
      revision: z.int32().optional(),
    }),
  ]),
});

export const listSuspendedMembers = endpoint({
  method: "GET",
  url: "/moderation/suspensions",
  summary: "List all suspended members in one page, latest suspension first",
  access: "moderator",
  reply: pageOf(authorSchema.unwrap()),
});

export const suspendMember = endpoint({
  method: "PUT",
  url: "/moderation/suspensions/:id",
  summary: "Suspend a member",
  access: "moderator",
  params: idParams,
});

export const liftSuspension = endpoint({
  ...suspendMember,
  method: "DELETE",
  summary: "Lift a member's suspension",
});
