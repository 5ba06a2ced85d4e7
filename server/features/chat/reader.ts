import { and, count, desc, eq, gt, lt, or, type SQL, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { z } from "zod";

import { type chatSchema, type listChats, MESSAGE_PAGE_SIZE } from "@/contract/chats";
import type { Page } from "@/contract/paging";
import { posts } from "@/server/features/community/tables";
import { mayReadPost } from "@/server/features/community/visibility";
import type { Database } from "@/server/infrastructure/database/connection";
import { createLiteralLimit } from "@/server/infrastructure/database/preparedStatements";
import { onlyRow } from "@/server/infrastructure/database/results";
import { ApiError } from "@/server/infrastructure/http/apiError";
import { PAGE_LIMIT, toPage } from "@/server/infrastructure/http/paging";
import { users } from "@/server/infrastructure/identity/tables";

import { chatMembers, chatMessages, chats, type MessageRow } from "./tables";
import {
  HAS_UNREAD,
  IS_UNREAD_MESSAGE,
  isVisibleMembership,
  mayExchangeMessages,
} from "./visibility";

type ChatView = z.output<typeof chatSchema> & { seq: number };

/** A method that takes `chatId` throws not_found unless `userId` may see that chat. */
export interface ChatReader {
  getChat(chatId: string, userId: string): Promise<ChatView>;
  listChats(userId: string, query: z.output<typeof listChats.query>): Promise<Page<ChatView>>;
  listMessages(chatId: string, userId: string, cursor?: number): Promise<Page<MessageRow>>;
  countUnreadMessages(userId: string): Promise<{ count: number }>;
}

const CHAT_ID = sql.placeholder("chatId");
const CURSOR = sql`${sql.placeholder("cursor")}::bigint`;
const IS_OWN_MEMBERSHIP = isVisibleMembership(sql.placeholder("userId"));
const IS_POST_READABLE = mayReadPost(chatMembers.user_id);
const HAS_MESSAGES = gt(chats.last_number, chatMembers.left_number);
const IS_ON_PAGE = and(or(HAS_MESSAGES, chatMembers.opened), lt(chats.seq, CURSOR));

const peers = alias(users, "peers");
const peerMembers = alias(chatMembers, "peer_members");

const CHAT_FIELDS = {
  id: chats.id,
  seq: chats.seq,
  post_id: chats.post_id,
  post_board: posts.board,
  is_post_author: sql<boolean>`${chatMembers.user_id} is distinct from ${chats.creator_id}`,
  post_title: sql<string | null>`case when ${IS_POST_READABLE} then ${posts.title} end`,
  post_photo_url: sql<string | null>`case when ${IS_POST_READABLE} then ${posts.photo_urls}[1] end`,
  peer_id: chatMembers.peer_id,
  peer_nickname: peers.nickname,
  can_send: mayExchangeMessages(chatMembers.user_id, chatMembers.peer_id),
  muted: chatMembers.muted,
  unread_count: sql<number>`(select count(*)::int from ${chatMessages} where ${IS_UNREAD_MESSAGE})`,
  read_number: chatMembers.read_number,
  peer_read_number: sql<number>`coalesce(${peerMembers.read_number}, 0)`,
  last_message: chatMessages,
  created_at: chats.created_at,
};

function prepareChatQuery(
  db: Database,
  name: string,
  condition: SQL | undefined,
): { execute(placeholderValues: Record<string, unknown>): Promise<ChatView[]> } {
  const isLastMessage = and(
    eq(chatMessages.chat_id, chats.id),
    eq(chatMessages.number, chats.last_number),
    HAS_MESSAGES,
  );
  return db
    .select(CHAT_FIELDS)
    .from(chatMembers)
    .innerJoin(chats, eq(chats.id, chatMembers.chat_id))
    .innerJoin(posts, eq(posts.id, chats.post_id))
    .leftJoin(peers, eq(peers.id, chatMembers.peer_id))
    .leftJoin(
      peerMembers,
      and(eq(peerMembers.chat_id, chats.id), eq(peerMembers.user_id, peers.id)),
    )
    .leftJoin(chatMessages, isLastMessage)
    .where(and(IS_OWN_MEMBERSHIP, condition))
    .orderBy(desc(chats.seq))
    .limit(PAGE_LIMIT)
    .prepare(name);
}

export function createChatReader(db: Database): ChatReader {
  const chatQuery = prepareChatQuery(db, "chat", eq(chats.id, CHAT_ID));
  const listQuery = prepareChatQuery(db, "chat_list", IS_ON_PAGE);
  const isOfPost = eq(chats.post_id, sql.placeholder("postId"));
  const postListQuery = prepareChatQuery(db, "chat_list_of_post", and(IS_ON_PAGE, isOfPost));
  const membershipQuery = db
    .select({ leftNumber: chatMembers.left_number })
    .from(chatMembers)
    .where(and(eq(chatMembers.chat_id, CHAT_ID), IS_OWN_MEMBERSHIP))
    .prepare("chat_membership");
  const messagesQuery = db
    .select()
    .from(chatMessages)
    .where(
      and(
        eq(chatMessages.chat_id, CHAT_ID),
        gt(chatMessages.number, sql.placeholder("leftNumber")),
        lt(chatMessages.number, CURSOR),
      ),
    )
    .orderBy(desc(chatMessages.number))
    .limit(createLiteralLimit(MESSAGE_PAGE_SIZE + 1))
    .prepare("chat_messages");
  const unreadQuery = db
    .select({ count: count() })
    .from(chatMembers)
    .innerJoin(chatMessages, IS_UNREAD_MESSAGE)
    .where(and(IS_OWN_MEMBERSHIP, HAS_UNREAD))
    .prepare("chat_unread_count");

  return {
    async getChat(chatId, userId) {
      const [chat] = await chatQuery.execute({ chatId, userId });
      if (!chat) throw new ApiError("not_found");
      return chat;
    },
    listChats: (userId, { post_id: postId, cursor = Number.MAX_SAFE_INTEGER }) =>
      (postId ? postListQuery : listQuery).execute({ userId, postId, cursor }).then(toPage),
    async listMessages(chatId, userId, cursor = Number.MAX_SAFE_INTEGER) {
      const [membership] = await membershipQuery.execute({ chatId, userId });
      if (!membership) throw new ApiError("not_found");
      const messages = await messagesQuery.execute({ chatId, cursor, ...membership });
      const rows = messages.map((message) => ({ ...message, seq: message.number }));
      return toPage(rows, MESSAGE_PAGE_SIZE);
    },
    countUnreadMessages: (userId) => unreadQuery.execute({ userId }).then(onlyRow),
  };
}

/** Has no visibility check. */
export async function findMessage(db: Database, id: string): Promise<MessageRow | undefined> {
  const [message] = await db.select().from(chatMessages).where(eq(chatMessages.id, id));
  return message;
}
