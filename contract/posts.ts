import { z } from "zod";

import { ROLES } from "./account";
import { endpoint } from "./endpoint";
import {
  idField,
  idParams,
  instantField,
  missingWordField,
  readAmount,
  searchField,
  textField,
} from "./fields";
import { pageOf, pageQuery } from "./paging";
import { photoUrlsField } from "./photos";
import { toPlainAscii } from "./text";

export const BOARDS = ["qa", "trade", "job", "meetup"] as const;
export type Board = (typeof BOARDS)[number];
export const CONTENT_STATUSES = ["visible", "hidden", "deleted"] as const;
export type ContentStatus = (typeof CONTENT_STATUSES)[number];
export const TRADE_STATUSES = ["open", "reserved", "sold"] as const;
export type TradeStatus = (typeof TRADE_STATUSES)[number];
export const ATTENDANCE_STATUSES = ["attending", "waiting"] as const;
export type AttendanceStatus = (typeof ATTENDANCE_STATUSES)[number];
export const ANNOUNCEMENT_STATUSES = ["pinned", "unpinned"] as const;

export const TITLE_LIMIT = 80;
export const BODY_LIMIT = 5000;
const PRICE_LIMIT = 10_000_000;
const BAD_PRICE = "0엔부터 10,000,000엔까지 숫자로 입력해 주세요";
const CAPACITY_LIMIT = 1000;
const INVALID_CAPACITY_ERROR = "1명부터 1,000명까지 숫자로 입력해 주세요";

export const boardField = z.enum(BOARDS);

const priceField = z
  .union([z.number(), z.string().max(32, BAD_PRICE)], BAD_PRICE)
  .transform((price) => (typeof price === "string" ? readAmount(price, "JPY") : price))
  .pipe(z.int(BAD_PRICE).min(0, BAD_PRICE).max(PRICE_LIMIT, BAD_PRICE));

const capacityField = z
  .union([z.number(), z.string().max(32, INVALID_CAPACITY_ERROR)], INVALID_CAPACITY_ERROR)
  .transform((count) => toPlainAscii(String(count)).replace(/,(?=\d{3})|명$/g, ""))
  .pipe(z.string().regex(/^\d+$/, INVALID_CAPACITY_ERROR).transform(Number))
  .pipe(z.number().min(1, INVALID_CAPACITY_ERROR).max(CAPACITY_LIMIT, INVALID_CAPACITY_ERROR));

const wardIdField = z.string().regex(/^[a-z]{1,20}$/);

export const commonPostFields = {
  title: textField({ min: 2, max: TITLE_LIMIT }),
  body: textField({ min: 1, max: BODY_LIMIT, multiline: true }),
  photo_urls: photoUrlsField.optional(),
};

/** With `wage_text`, the six things that a job advert must state (職業安定法 5条の4). */
const jobDisclosure = z.object({
  job_duties: textField({ min: 1, max: 100 }),
  workplace: textField({ min: 1, max: 100 }),
  employer_name: textField({ min: 1, max: 80 }),
  employer_address: textField({ min: 1, max: 200 }),
  employer_contact: textField({ min: 1, max: 200 }),
});
export const JOB_FIELDS = jobDisclosure.keyof().options;
export type JobField = (typeof JOB_FIELDS)[number];

export const JOB_FIELD_LABELS: Record<JobField, string> = {
  job_duties: "하는 일",
  workplace: "근무지",
  employer_name: "고용주 이름",
  employer_address: "고용주 주소",
  employer_contact: "연락처",
};

const trade = { price_yen: priceField, ward_id: wardIdField.nullish() };
const job = {
  wage_text: textField({ min: 1, max: 60 }),
  ...jobDisclosure.partial().shape,
  place_id: idField.nullish(),
};
export const meetPlaceField = textField({ min: 1, max: 100 });
const meetup = {
  meet_at: instantField,
  meet_place: meetPlaceField,
  capacity: capacityField.nullish(),
};

/** What an author writes. The extras of other boards are dropped. */
export const postContent = z.discriminatedUnion("board", [
  z.object({ id: idField.optional(), board: z.literal("qa"), ...commonPostFields }),
  z.object({ id: idField.optional(), board: z.literal("trade"), ...commonPostFields, ...trade }),
  z.object({ id: idField.optional(), board: z.literal("job"), ...commonPostFields, ...job }),
  z.object({ id: idField.optional(), board: z.literal("meetup"), ...commonPostFields, ...meetup }),
]);

/** Both are null for a member who has left, and where the writer is withheld. */
export const authorFields = {
  author_id: z.string().nullable(),
  author_nickname: z.string().nullable(),
};

/** A post as lists show it. A deleted one is a stub with no text, photos or author. */
export const postSummary = z.object({
  id: z.string(),
  board: boardField,
  status: z.enum(CONTENT_STATUSES),
  ...authorFields,
  title: z.string(),
  photo_urls: z.array(z.string()),
  price_yen: z.number().nullable(),
  trade_status: z.enum(TRADE_STATUSES).nullable(),
  ward_id: z.string().nullable(),
  wage_text: z.string().nullable(),
  meet_at: instantField.nullable(),
  meet_place: z.string().nullable(),
  /** The most attendees that a meetup takes, besides its host. Null for no limit. */
  capacity: z.number().nullable(),
  attendee_count: z.number(),
  /** A job takes no more applicants, or a meetup is cancelled. */
  closed: z.boolean(),
  /** Null unless the post is an announcement by staff. */
  announcement: z.enum(ANNOUNCEMENT_STATUSES).nullable(),
  save_count: z.number(),
  accepted_answer_id: z.string().nullable(),
  /** Excludes the comments of members whom the viewer has blocked. */
  comment_count: z.number(),
  created_at: instantField,
  /** When the content last changed. */
  updated_at: instantField,
  missing_word: missingWordField,
});
export type PostSummary = z.input<typeof postSummary>;

export const authorRoleField = z.enum(ROLES).nullable();

export const postDetail = postSummary.extend({
  author_role: authorRoleField,
  body: z.string(),
  hidden_reason: z.string().nullable(),
  job_duties: z.string().nullable(),
  workplace: z.string().nullable(),
  employer_name: z.string().nullable(),
  employer_address: z.string().nullable(),
  employer_contact: z.string().nullable(),
  /** Both are null unless the job's linked place is verified now. */
  place_id: z.string().nullable(),
  place_name: z.string().nullable(),
  waiting_count: z.number(),
  /** The viewer's own. */
  attendance: z.enum(ATTENDANCE_STATUSES).nullable(),
  saved: z.boolean(),
});
export type Post = z.input<typeof postDetail>;

export const postFilters = z
  .object({
    /** Unsolved questions, unsold items, jobs that take applicants and upcoming meetups. */
    open: z.literal("true"),
    ward_id: wardIdField,
    min_price: priceField,
    max_price: priceField,
  })
  .partial();
export type PostFilters = z.output<typeof postFilters>;

export const listPosts = endpoint({
  method: "GET",
  url: "/posts",
  summary: "List or search the posts of one board or all, newest first",
  access: "anyone",
  query: pageQuery.extend({
    board: boardField.optional(),
    q: searchField.optional(),
    /** Only questions with a selected answer. */
    solved: z.literal("true").optional(),
    ...postFilters.shape,
  }),
  reply: pageOf(postSummary),
});

export const listMyPosts = endpoint({
  method: "GET",
  url: "/me/posts",
  summary: "List my posts, hidden ones included",
  query: pageQuery,
  reply: pageOf(postSummary),
});

export const listCommentedPosts = endpoint({
  method: "GET",
  url: "/me/commented-posts",
  summary: "List the posts that I commented on, newest first",
  query: pageQuery,
  reply: pageOf(postSummary),
});

export const getPost = endpoint({
  method: "GET",
  url: "/posts/:id",
  summary: "Read a post",
  access: "anyone",
  params: idParams,
  reply: postDetail,
});

export const createPost = endpoint({
  method: "POST",
  url: "/posts",
  summary: "Publish a post",
  access: "publisher",
  creates: true,
  body: postContent,
  reply: postDetail,
});

export const updatePost = endpoint({
  method: "PATCH",
  url: "/posts/:id",
  summary: "Edit my post, change the status of my sale, close my job or cancel my meetup",
  access: "publisher",
  params: idParams,
  body: z
    .object({ ...commonPostFields, ...trade, ...job, ...meetup })
    .extend({ board: boardField, trade_status: z.enum(TRADE_STATUSES), closed: z.boolean() })
    .partial(),
  reply: postDetail,
});

export const deletePost = endpoint({
  method: "DELETE",
  url: "/posts/:id",
  summary: "Delete my post",
  params: idParams,
});

export const selectAnswer = endpoint({
  method: "PUT",
  url: "/posts/:id/answer",
  summary: "Select the answer to my question, or clear it with null",
  access: "publisher",
  params: idParams,
  body: z.object({ comment_id: idField.nullable() }),
  reply: postDetail,
});
