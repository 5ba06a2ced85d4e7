import { and, eq, sql } from "drizzle-orm";

import type { Context } from "@/server/context";
import { lockPost } from "@/server/features/community/locks";
import type { Database } from "@/server/infrastructure/database/connection";
import { defineStatement } from "@/server/infrastructure/database/preparedStatements";
import { ApiError } from "@/server/infrastructure/http/apiError";

import { chatMembers, chats } from "./tables";
import { mayExchangeMessages } from "./visibility";

const QUESTION_CHAT_ERROR = "질문에는 채팅 대신 답변을 남겨 주세요";

const POST_ID = sql`${sql.placeholder("postId")}::uuid`;
const USER_ID = sql`${sql.placeholder("userId")}::uuid`;
const AUTHOR_ID = sql`${sql.placeholder("authorId")}::uuid`;

/** Lists the existing chat of `userId` on `postId` again. Returns no row if there is none. */
const reopenChat = defineStatement("reopen_chat", (db) => {
  const isOwnChat = and(eq(chats.post_id, POST_ID), eq(chats.creator_id, USER_ID));
  return db
    .update(chatMembers)
    .set({ opened: true })
    .from(chats)
    .where(and(isOwnChat, eq(chatMembers.chat_id, chats.id), eq(chatMembers.user_id, USER_ID)))
    .returning({ id: chatMembers.chat_id });
});

/** Inserts a chat and its two members. Returns no row if they may not exchange messages. */
const insertChat = defineStatement("insert_chat", (db) => {
  const chatInsert = sql`
    insert into ${chats} (post_id, creator_id, created_at)
    select ${POST_ID}, ${USER_ID}, ${sql.placeholder("now")}
    where ${mayExchangeMessages(USER_ID, AUTHOR_ID)}
    returning id`;
  const memberInsert = sql`
    insert into ${chatMembers} (chat_id, user_id, peer_id, opened)
    select id, ${USER_ID}, ${AUTHOR_ID}, true from chat
    union all select id, ${AUTHOR_ID}, ${USER_ID}, false from chat`;
  return db
    .with(db.$with("chat", {}).as(chatInsert), db.$with("members", {}).as(memberInsert))
    .select({ id: sql<string>`id` })
    .from(sql`chat`);
});

async function addChat(tx: Database, postId: string, userId: string, now: Date): Promise<string> {
  const { author_id: authorId, board, status, announcement } = await lockPost(tx, postId, userId);
  const [concurrentChat] = await reopenChat(tx, { postId, userId });
  if (concurrentChat) return concurrentChat.id;

  if (status !== "visible") throw new ApiError("not_found");
  if (authorId === userId || announcement) throw new ApiError("forbidden");
  if (board === "qa")
    throw new ApiError("invalid_input", { fields: { post_id: QUESTION_CHAT_ERROR } });

  const [chat] = await insertChat(tx, { postId, userId, authorId, now });
  if (!chat) throw new ApiError("chat_closed");
  return chat.id;
}

/** Returns the id of the chat between `userId` and the author of `postId`. */
export async function findOrCreateChat(
  { db, clock, limits }: Context,
  postId: string,
  userId: string,
): Promise<string> {
  const [existingChat] = await reopenChat(db, { postId, userId });
  if (existingChat) return existingChat.id;
  await limits.consumeQuota("chats", userId);
  return db.transaction((tx) => addChat(tx, postId, userId, clock.now()));
}
