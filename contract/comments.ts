import { z } from "zod";

import { endpoint } from "./endpoint";
import { idField, idParams, instantField, textField } from "./fields";
import { pageOf, pageQuery } from "./paging";
import { authorFields, authorRoleField } from "./posts";

export const COMMENT_LIMIT = 2000;

export const NO_READER_ERROR =
  "이 비밀 댓글은 읽을 사람이 없어요. 받을 사람의 댓글에서 답글을 눌러 주세요";

export const commentText = z.object({
  body: textField({ min: 1, max: COMMENT_LIMIT, multiline: true }),
});

const commentSchema = z.object({
  id: z.string(),
  post_id: z.string(),
  /** The comment that starts this reply's thread. */
  parent_id: z.string().nullable(),
  ...authorFields,
  author_role: authorRoleField,
  /** Null when it is deleted, or a secret that is not for this reader. */
  body: z.string().nullable(),
  secret: z.boolean(),
  /** The member whom a secret reply answers. Null when `body` is null or public. */
  addressee_nickname: z.string().nullable(),
  /** It is gone for this reader, and is listed only to hold its replies. */
  deleted: z.boolean(),
  /** A moderator hid it. Only its writer is told so. */
  hidden: z.boolean(),
  hidden_reason: z.string().nullable(),
  /** How many members found this answer helpful, and whether the viewer did. */
  helpful_count: z.number(),
  helpful: z.boolean(),
  created_at: instantField,
  updated_at: instantField,
});
export type Comment = z.input<typeof commentSchema>;

export const listComments = endpoint({
  method: "GET",
  url: "/posts/:id/comments",
  summary:
    "List a post's comments: the selected answer with its replies, then each thread, oldest first",
  access: "anyone",
  params: idParams,
  query: pageQuery,
  reply: pageOf(commentSchema),
});

export const createComment = endpoint({
  method: "POST",
  url: "/posts/:id/comments",
  summary: "Answer, comment or reply",
  access: "publisher",
  creates: true,
  params: idParams,
  body: commentText.extend({
    id: idField.optional(),
    secret: z.boolean().optional(),
    /** The comment replied to. A reply to a reply joins the same thread. */
    parent_id: idField.nullish(),
  }),
  reply: commentSchema,
});

export const updateComment = endpoint({
  method: "PATCH",
  url: "/comments/:id",
  summary: "Edit the text of my comment",
  access: "publisher",
  params: idParams,
  body: commentText,
  reply: commentSchema,
});

export const deleteComment = endpoint({
  method: "DELETE",
  url: "/comments/:id",
  summary: "Delete my comment",
  params: idParams,
});

export const markHelpful = endpoint({
  method: "PUT",
  url: "/comments/:id/helpful",
  summary: "Mark another member's answer as helpful",
  access: "publisher",
  params: idParams,
});

export const unmarkHelpful = endpoint({
  method: "DELETE",
  url: "/comments/:id/helpful",
  summary: "Withdraw my helpful mark",
  params: idParams,
});
