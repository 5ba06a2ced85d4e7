import { and, eq, lt, notExists, type SQL } from "drizzle-orm";

import type { AccountDeletion } from "@/server/contentKind";
import { POST_CHANGED } from "@/server/features/community/topics";
import { isAnyOf } from "@/server/infrastructure/database/conditions";
import type { Database } from "@/server/infrastructure/database/connection";
import { publishEvent } from "@/server/infrastructure/database/topics";
import { hasBlocked } from "@/server/services/blocks/visibility";
import { deleteParentPhotos } from "@/server/services/photos/attachments";

import { chatMembers, chatMessages, chats } from "./tables";
import { CHAT_EVENT } from "./topics";
import { LAST_NUMBER } from "./visibility";

/** The values of a `chat_members` row that hide the chat and its messages so far. */
export const CLEARED_MEMBERSHIP = {
  opened: false,
  left_number: LAST_NUMBER,
  read_number: LAST_NUMBER,
  push_due_at: null,
  pushed_at: null,
};

function deleteMessagePhotos(tx: Database, messages: { id: string }[]): Promise<void> {
  const messageIds = messages.map(({ id }) => id);
  return deleteParentPhotos(tx, "message", messageIds);
}

/** Empties the messages that match `condition`. Their rows stay, so that numbers have no gaps. */
export async function eraseMessages(tx: Database, condition: SQL): Promise<void> {
  const messages = await tx
    .update(chatMessages)
    .set({ body: "", photo_urls: [] })
    .where(condition)
    .returning({ id: chatMessages.id });
  await deleteMessagePhotos(tx, messages);
}

/** Deletes the messages of `chatIds` that no member can read any more. */
export async function deleteUnreadableMessages(tx: Database, chatIds: string[]): Promise<void> {
  const isReader = and(
    eq(chatMembers.chat_id, chatMessages.chat_id),
    lt(chatMembers.left_number, chatMessages.number),
  );
  const hasNoReader = notExists(tx.select().from(chatMembers).where(isReader));
  const messages = await tx
    .delete(chatMessages)
    .where(and(isAnyOf(chatMessages.chat_id, chatIds), hasNoReader))
    .returning({ id: chatMessages.id });
  await deleteMessagePhotos(tx, messages);
}

/** Account deletion closes or erases the member's posts, which `chatIds` may have pinned. */
async function publishPostChanges(tx: Database, chatIds: string[]): Promise<void> {
  const pinnedPosts = await tx
    .selectDistinct({ postId: chats.post_id })
    .from(chats)
    .where(isAnyOf(chats.id, chatIds));
  for (const post of pinnedPosts) await publishEvent(tx, POST_CHANGED, post);
}

/** The peer keeps the chat, and the member's messages in it unless `deleteContent` is set. */
export async function eraseMemberChats(
  tx: Database,
  { userId, deleteContent }: AccountDeletion,
): Promise<void> {
  const memberships = await tx
    .delete(chatMembers)
    .where(eq(chatMembers.user_id, userId))
    .returning();
  if (memberships.length === 0) return;

  // Blocks end with the account, which would show the chat to a blocker again.
  await tx
    .update(chatMembers)
    .set(CLEARED_MEMBERSHIP)
    .where(and(eq(chatMembers.peer_id, userId), hasBlocked(chatMembers.user_id, userId)));
  const chatIds = memberships.map(({ chat_id }) => chat_id);
  await publishPostChanges(tx, chatIds);
  await deleteUnreadableMessages(tx, chatIds);
  if (deleteContent) await eraseMessages(tx, eq(chatMessages.sender_id, userId));
  for (const { chat_id, peer_id } of memberships) {
    const event = { type: "messages_erased", chat_id } as const;
    if (peer_id) await publishEvent(tx, CHAT_EVENT, { userIds: [peer_id], event });
    else await tx.delete(chats).where(eq(chats.id, chat_id));
  }
}
