import { z } from "zod";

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

export const BOARDS = ["qa", "trade", "job", "meetup"] as const;
export type Board = (typeof BOARDS)[number];
export const CONTENT_STATUSES = ["visible", "hidden", "deleted"] as const;
export type ContentStatus = (typeof CONTENT_STATUSES)[number];
export const TRADE_STATUSES = ["open", "reserved", "sold"] as const;
export type TradeStatus = (typeof TRADE_STATUSES)[number];

export const TITLE_LIMIT = 80;
export const BODY_LIMIT = 5000;
const PRICE_LIMIT = 10_000_000;
const BAD_PRICE = "0엔부터 10,000,000엔까지 숫자로 입력해 주세요";

export const boardField = z.enum(BOARDS);

const priceField = z
  .union([z.number(), z.string().max(32, BAD_PRICE)], BAD_PRICE)
  .transform((price) => (typeof price === "string" ? readAmount(price, "JPY") : price))
  .pipe(z.int(BAD_PRICE).min(0, BAD_PRICE).max(PRICE_LIMIT, BAD_PRICE));

const common = {
  title: textField({ min: 2, max: TITLE_LIMIT }),
  body: textField({ min: 1, max: BODY_LIMIT, multiline: true }),
  photo_urls: photoUrlsField.optional(),
};
const trade = { price_yen: priceField };
const job = { wage_text: textField({ min: 1, max: 60 }) };
const meetup = { meet_at: instantField, meet_place: textField({ min: 1, max: 100 }) };

/** What an author writes. The extras of other boards are dropped. */
export const postContent = z.discriminatedUnion("board", [
  z.object({ id: idField.optional(), board: z.literal("qa"), ...common }),
  z.object({ id: idField.optional(), board: z.literal("trade"), ...common, ...trade }),
  z.object({ id: idField.optional(), board: z.literal("job"), ...common, ...job }),
  z.object({ id: idField.optional(), board: z.literal("meetup"), ...common, ...meetup }),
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
  wage_text: z.string().nullable(),
  meet_at: instantField.nullable(),
  meet_place: z.string().nullable(),
  accepted_answer_id: z.string().nullable(),
  /** Excludes the comments of members whom the viewer has blocked. */
  comment_count: z.number(),
  created_at: instantField,
  /** When the content last changed. */
  updated_at: instantField,
  missing_word: missingWordField,
});
export type PostSummary = z.input<typeof postSummary>;

const postDetail = postSummary.extend({ body: z.string(), hidden_reason: z.string().nullable() });
export type Post = z.input<typeof postDetail>;

export const listPosts = endpoint({
  method: "GET",
  url: "/posts",
  summary: "List or search the posts of one board or all, newest first",
  access: "anyone",
  query: pageQuery.extend({ board: boardField.optional(), q: searchField.optional() }),
  reply: pageOf(postSummary),
});

export const listMyPosts = endpoint({
  method: "GET",
  url: "/me/posts",
  summary: "List my posts, hidden ones included",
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
  summary: "Edit my post, or mark it open, reserved or sold",
  access: "publisher",
  params: idParams,
  body: z
    .object({ ...common, ...trade, ...job, ...meetup })
    .extend({ board: boardField, trade_status: z.enum(TRADE_STATUSES) })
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
