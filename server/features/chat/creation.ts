import { and, eq } from "drizzle-orm";

import type { Context } from "@/server/context";
import { lockPost } from "@/server/features/community/locks";
import { posts } from "@/server/features/community/tables";
import type { Database } from "@/server/infrastructure/database/connection";
import { onlyRow } from "@/server/infrastructure/database/results";
import { ApiError } from "@/server/infrastructure/http/apiError";

import { chatMembers, chats } from "./tables";
import { mayExchangeMessages } from "./visibility";

const QUESTION_CHAT_ERROR = "질문에는 채팅 대신 답변을 남겨 주세요";

/** Lists the existing chat of `userId` on `postId` again, and returns its id. */
async function reopenChat(
  db: Database,
  postId: string,
  userId: string,
): Promise<string | undefined> {
  const isOwnChat = and(eq(chats.post_id, postId), eq(chats.creator_id, userId));
  const [chat] = await db
    .update(chatMembers)
    .set({ opened: true })
    .from(chats)
    .where(and(isOwnChat, eq(chatMembers.chat_id, chats.id), eq(chatMembers.user_id, userId)))
    .returning({ id: chatMembers.chat_id });
  return chat?.id;
}

async function insertChat(
  tx: Database,
  postId: string,
  userId: string,
  now: Date,
): Promise<string> {
  const { author_id: authorId, board, status, announcement } = await lockPost(tx, postId, userId);
  const concurrentChatId = await reopenChat(tx, postId, userId);
  if (concurrentChatId) return concurrentChatId;

  if (status !== "visible") throw new ApiError("not_found");
  if (authorId === userId || announcement) throw new ApiError("forbidden");
  if (board === "qa")
    throw new ApiError("invalid_input", { fields: { post_id: QUESTION_CHAT_ERROR } });
  const isAllowed = and(eq(posts.id, postId), mayExchangeMessages(userId, posts.author_id));
  if (!authorId || !(await tx.$count(posts, isAllowed))) throw new ApiError("chat_closed");

  const { id } = await tx
    .insert(chats)
    .values({ post_id: postId, creator_id: userId, created_at: now })
    .returning({ id: chats.id })
    .then(onlyRow);
  await tx.insert(chatMembers).values([
    { chat_id: id, user_id: userId, peer_id: authorId, opened: true },
    { chat_id: id, user_id: authorId, peer_id: userId },
  ]);
  return id;
}

/** Returns the id of the chat between `userId` and the author of `postId`. */
export async function findOrCreateChat(
  { db, clock, limits }: Context,
  postId: string,
  userId: string,
): Promise<string> {
  const existingChatId = await reopenChat(db, postId, userId);
  if (existingChatId) return existingChatId;
  await limits.consumeQuota("chats", userId);
  return db.transaction((tx) => insertChat(tx, postId, userId, clock.now()));
}
