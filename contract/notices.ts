import { z } from "zod";

import { endpoint } from "./endpoint";
import { idField, instantField } from "./fields";
import { pageOf, pageQuery } from "./paging";

export const NOTICE_KINDS = [
  "keyword",
  "comment",
  "reply",
  "answer_selected",
  "price_dropped",
  "meetup_joined",
  "meetup_promoted",
  "meetup_changed",
  "meetup_cancelled",
  "meetup_hidden",
  "meetup_reminder",
  "host_comment",
  "post_hidden",
  "post_restored",
  "comment_hidden",
  "comment_restored",
  "message_removed",
  "nickname_reset",
  "place_verified",
  "place_rejected",
  "place_hidden",
  "place_restored",
  "place_edit_approved",
  "place_edit_rejected",
  "tip_hidden",
  "tip_restored",
  "moderation_queue",
] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

/** Counting stops here, and the badge shows 99+. */
export const MAX_UNREAD_COUNT = 100;

/** What a tap on a notice opens. `noticeSchema` has each of these fields too. */
export const noticeLink = z.object({ post_id: idField, place_id: idField }).partial();
export type NoticeLink = z.infer<typeof noticeLink>;

const noticeSchema = z.object({
  id: z.string(),
  kind: z.enum(NOTICE_KINDS),
  /** What happened, in Korean. */
  headline: z.string(),
  /** The post's title or the place's name. */
  subject: z.string(),
  /** The start of the comment, if the notice is about one. */
  quote: z.string().nullable(),
  post_id: z.string().nullable(),
  place_id: z.string().nullable(),
  read: z.boolean(),
  created_at: instantField,
});
export type Notice = z.input<typeof noticeSchema>;

export const listNotices = endpoint({
  method: "GET",
  url: "/notices",
  summary: "List my inbox, newest first",
  query: pageQuery,
  reply: pageOf(noticeSchema),
});

export const countUnreadNotices = endpoint({
  method: "GET",
  url: "/notices/unread",
  summary: `Count my unread notices, up to ${MAX_UNREAD_COUNT}`,
  reply: z.object({ count: z.number() }),
});

export const markNoticesRead = endpoint({
  method: "POST",
  url: "/notices/read",
  summary: "Mark my notices as read: one by id, those about one post or place, or else all",
  body: noticeLink.extend({
    id: idField.optional(),
    /** Leaves newer notices unread. It is a duration, so the phone's clock plays no part. */
    min_age_ms: z.int32().nonnegative().optional(),
  }),
});
