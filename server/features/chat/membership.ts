import { and, eq, sql } from "drizzle-orm";
import type { PgUpdateSetSource } from "drizzle-orm/pg-core";

import type { Database } from "@/server/infrastructure/database/connection";
import { publishEvent } from "@/server/infrastructure/database/topics";
import { ApiError } from "@/server/infrastructure/http/apiError";

import { CLEARED_MEMBERSHIP, deleteUnreadableMessages } from "./erasure";
import { chatMembers, chats } from "./tables";
import { CHAT_EVENT } from "./topics";
import { isVisibleMembership, LAST_NUMBER } from "./visibility";

type MembershipKey = Record<"chatId" | "userId", string>;

async function updateMembership(
  db: Database,
  { chatId, userId }: MembershipKey,
  fields: PgUpdateSetSource<typeof chatMembers>,
): Promise<typeof chatMembers.$inferSelect> {
  const [membership] = await db
    .update(chatMembers)
    .set(fields)
    .where(and(eq(chatMembers.chat_id, chatId), isVisibleMembership(userId)))
    .returning();
  if (!membership) throw new ApiError("not_found");
  return membership;
}

/** The mark never moves back or past the last message. Reading everything cancels a due push. */
export async function advanceReadMark(
  db: Database,
  key: MembershipKey,
  number: number,
): Promise<void> {
  const { peer_id, read_number } = await updateMembership(db, key, {
    read_number: sql`greatest(${chatMembers.read_number}, least(${number}, ${LAST_NUMBER}))`,
    push_due_at: sql`case when ${chatMembers.received_number} > ${number}
      then ${chatMembers.push_due_at} end`,
    pushed_at: null,
  });
  await publishEvent(db, CHAT_EVENT, {
    userIds: peer_id ? [key.userId, peer_id] : [key.userId],
    event: { type: "read", chat_id: key.chatId, reader_id: key.userId, number: read_number },
  });
}

export async function setMuted(db: Database, key: MembershipKey, muted: boolean): Promise<void> {
  await updateMembership(db, key, { muted, pushed_at: null });
  await publishEvent(db, CHAT_EVENT, {
    userIds: [key.userId],
    event: { type: "chat_changed", chat_id: key.chatId },
  });
}

/** Hides the chat and its messages from the member. A later message lists the chat again. */
export async function clearHistory(tx: Database, key: MembershipKey): Promise<void> {
  // Without this lock, two members who leave at once would each keep the messages for the other.
  await tx
    .select({ id: chats.id })
    .from(chats)
    .where(eq(chats.id, key.chatId))
    .for("no key update");
  await updateMembership(tx, key, CLEARED_MEMBERSHIP);
  await deleteUnreadableMessages(tx, [key.chatId]);
  await publishEvent(tx, CHAT_EVENT, {
    userIds: [key.userId],
    event: { type: "messages_erased", chat_id: key.chatId },
  });
}
