import { z } from "zod";

import { endpoint } from "./endpoint";
import { idField, idParams, instantField, textField } from "./fields";
import { pageOf, pageQuery } from "./paging";
import { photoUrlsField } from "./photos";
import { boardField } from "./posts";

const MESSAGE_LIMIT = 1000;
export const MESSAGE_PAGE_SIZE = 50;
/** A report copies this many messages, ending with the reported one. */
export const REPORTED_MESSAGE_COUNT = 20;

export const messageBodyField = textField({ max: MESSAGE_LIMIT, multiline: true });

/** An erased message keeps its number, and has no text or photos. */
export const messageSchema = z.object({
  id: z.string(),
  chat_id: z.string(),
  /** Counts the messages of the chat from 1, without gaps, in commit order. */
  number: z.number(),
  sender_id: z.string().nullable(),
  body: z.string(),
  photo_urls: z.array(z.string()),
  created_at: instantField,
});
export type Message = z.input<typeof messageSchema>;

export function hasContent({ body, photo_urls }: Pick<Message, "body" | "photo_urls">): boolean {
  return body !== "" || photo_urls.length > 0;
}

/** A chat as one of its two members sees it. The peer is the other member. */
export const chatSchema = z.object({
  id: z.string(),
  post_id: z.string(),
  post_board: boardField,
  is_post_author: z.boolean(),
  /** Null, like the photo, for a post that is deleted or hidden. */
  post_title: z.string().nullable(),
  post_photo_url: z.string().nullable(),
  /** Null, like the nickname, for a deleted account. */
  peer_id: z.string().nullable(),
  peer_nickname: z.string().nullable(),
  /** False after a block, a suspension or an account deletion. */
  can_send: z.boolean(),
  muted: z.boolean(),
  unread_count: z.number(),
  /** The number of the last message that each member has read. */
  read_number: z.number(),
  peer_read_number: z.number(),
  last_message: messageSchema.nullable(),
  created_at: instantField,
});
export type Chat = z.input<typeof chatSchema>;

export const createChat = endpoint({
  method: "POST",
  url: "/chats",
  summary: "Open my chat with the author of a sale, job or meetup. A repeat returns the same chat",
  access: "publisher",
  creates: true,
  body: z.object({ post_id: idField }),
  reply: chatSchema,
});

export const listChats = endpoint({
  method: "GET",
  url: "/chats",
  summary: "List my chats, most recently active first",
  query: pageQuery.extend({ post_id: idField.optional() }),
  reply: pageOf(chatSchema),
});

export const countUnreadMessages = endpoint({
  method: "GET",
  url: "/chats/unread",
  summary: "Count my unread messages",
  reply: z.object({ count: z.number() }),
});

export const getChat = endpoint({
  method: "GET",
  url: "/chats/:id",
  summary: "Read one of my chats",
  params: idParams,
  reply: chatSchema,
});

export const updateChat = endpoint({
  method: "PATCH",
  url: "/chats/:id",
  summary: "Mute or unmute a chat's pushes",
  params: idParams,
  body: z.object({ muted: z.boolean() }),
});

export const leaveChat = endpoint({
  method: "DELETE",
  url: "/chats/:id",
  summary: "Remove a chat and its messages so far from my view",
  params: idParams,
});

export const markChatRead = endpoint({
  method: "PUT",
  url: "/chats/:id/read",
  summary: "Mark a chat's messages as read, up to a number",
  params: idParams,
  body: z.object({ number: z.int32().min(0) }),
});

export const listMessages = endpoint({
  method: "GET",
  url: "/chats/:id/messages",
  summary: "List a chat's messages, newest first",
  params: idParams,
  query: pageQuery,
  reply: pageOf(messageSchema),
});

export const createMessage = endpoint({
  method: "POST",
  url: "/chats/:id/messages",
  summary: "Send text, photos or both. A repeated id returns the stored message",
  access: "publisher",
  creates: true,
  params: idParams,
  body: z
    .object({
      id: idField.optional(),
      body: messageBodyField.default(""),
      photo_urls: photoUrlsField.default([]),
    })
    .refine(hasContent, { path: ["body"], error: "내용을 입력해 주세요" }),
  reply: messageSchema,
});
