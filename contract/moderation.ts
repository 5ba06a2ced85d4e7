import { z } from "zod";

import { endpoint } from "./endpoint";
import { idParams, instantField } from "./fields";
import { storedHoursField } from "./openingHours";
import { pageOf, pageQuery } from "./paging";
import { expectedStateSchema, PLACE_STATUSES, placeSchema } from "./places";
import { CONTENT_STATUSES } from "./posts";
import { reasonField, RESTORABLE_TYPES, TARGET_TYPES, targetSchema } from "./reports";

/** Null for a deleted account. */
const authorSchema = z
  .object({ id: z.string(), nickname: z.string(), suspended_at: instantField.nullable() })
  .nullable();
export type Author = NonNullable<z.input<typeof authorSchema>>;

/** The current state of a target, in one shape for all types. */
export const targetDetailSchema = z.object({
  id: z.string(),
  target_type: z.enum(TARGET_TYPES),
  status: z.enum([...CONTENT_STATUSES, ...PLACE_STATUSES]),
  revision: z.number(),
  author: authorSchema,
  /** A post's title, a place's name or a member's nickname. Empty for a comment. */
  title: z.string(),
  /** All other text fields, one per line. */
  body: z.string(),
  photo_urls: z.array(z.string()),
  hidden_reason: z.string().nullable(),
  /** Set for a place only. */
  opening_hours: storedHoursField.optional(),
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
  /** The photos at the time of the report that the target no longer has. */
  removed_photo_urls: z.array(z.string()),
  created_at: instantField,
});
export type OpenReport = z.input<typeof openReportSchema>;

export const MAX_LISTED_REPORTS = 10;

export const openReportsSchema = z.object({
  latest_report_id: z.string().nullable(),
  report_count: z.number(),
  /** The oldest `MAX_LISTED_REPORTS` open reports. */
  reports: z.array(openReportSchema),
});

export const reportedTargetSchema = targetDetailSchema.extend(openReportsSchema.shape);
export type ReportedTarget = z.input<typeof reportedTargetSchema>;

export const getQueueCounts = endpoint({
  method: "GET",
  url: "/moderation/counts",
  summary: "Count the reported targets and the pending places and edits",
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
  summary: "List the hidden targets of one type, newest first",
  access: "moderator",
  query: pageQuery.extend({ target_type: z.enum(RESTORABLE_TYPES) }),
  reply: pageOf(reportedTargetSchema),
});

const reviewStatusField = z.enum(PLACE_STATUSES).exclude(["hidden"]);
export type ReviewStatus = z.infer<typeof reviewStatusField>;

export const placeVersionSchema = placeSchema.omit({
  id: true,
  owner_id: true,
  edit: true,
  revision: true,
  verified_at: true,
  created_at: true,
});
export type PlaceVersion = z.infer<typeof placeVersionSchema>;

export const placeReviewSchema = placeSchema.extend({
  ...openReportsSchema.shape,
  author: authorSchema,
  /** The place before the edits that made it pending again. Null in any other case. */
  previous_version: placeVersionSchema.nullable(),
});
export type PlaceReview = z.input<typeof placeReviewSchema>;

export const listPlacesByStatus = endpoint({
  method: "GET",
  url: "/moderation/places",
  summary:
    "List pending places and edits, oldest first, or verified or rejected places, newest first",
  access: "moderator",
  query: pageQuery.extend({ status: reviewStatusField.default("pending") }),
  reply: pageOf(placeReviewSchema),
});

const actionSchema = targetSchema.extend(expectedStateSchema.shape);

export const moderateTarget = endpoint({
  method: "POST",
  url: "/moderation/actions",
  summary: "Hide or restore a target, or dismiss its reports. Each resolves its open reports",
  access: "moderator",
  body: z.discriminatedUnion("action", [
    // `revision` is omitted, so that an author cannot evade hiding by editing.
    actionSchema
      .omit({ revision: true })
      .extend({ action: z.literal("hide"), reason: reasonField }),
    actionSchema.extend({ action: z.enum(["restore", "dismiss"]) }),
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
