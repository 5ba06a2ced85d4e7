import { and, eq, inArray, or, type SQL } from "drizzle-orm";

import { messageSchema } from "@/contract/chats";
import { CLOSE_CODES } from "@/contract/chatSocket";
import { POST_CHANGED } from "@/server/features/community/topics";
import type { Database } from "@/server/infrastructure/database/connection";
import type { TopicListener } from "@/server/infrastructure/database/topicListener";
import { SESSION_ENDED, SUSPENSION_CHANGED } from "@/server/infrastructure/identity/topics";
import { BLOCK_CHANGED } from "@/server/services/blocks/topics";

import { findMessage } from "./reader";
import type { SocketRegistry } from "./socketRegistry";
import { chatMembers, chats } from "./tables";
import { CHAT_EVENT, MESSAGE_CREATED } from "./topics";

const { user_id, peer_id } = chatMembers;

/** Applies the events of all server processes to the sockets of this one. */
export function forwardEvents(
  db: Database,
  listener: TopicListener,
  registry: SocketRegistry,
): void {
  async function sendChatChanges(condition: SQL | undefined): Promise<void> {
    for (const membership of await db.select().from(chatMembers).where(condition)) {
      const { chat_id } = membership;
      registry.sendToMembers([membership.user_id], { type: "chat_changed", chat_id });
    }
  }

  listener.subscribe(CHAT_EVENT, ({ userIds, event }) => registry.sendToMembers(userIds, event));

  listener.subscribe(MESSAGE_CREATED, async ({ userIds, id, number, fields }) => {
    const message = fields
      ? { ...fields, number }
      : await findMessage(db, id).then((row) => row && messageSchema.encode(row));
    if (message) registry.sendToMembers(userIds, { type: "message", message });
  });

  listener.subscribe(SESSION_ENDED, ({ userId, sessionId }) => {
    for (const connection of registry.listConnections(userId)) {
      if (!sessionId || connection.sessionId === sessionId)
        connection.socket.close(CLOSE_CODES.unauthorized);
    }
  });

  listener.subscribe(SUSPENSION_CHANGED, ({ userId }) =>
    sendChatChanges(or(eq(user_id, userId), eq(peer_id, userId))),
  );

  listener.subscribe(BLOCK_CHANGED, ({ blockerId, blockedId }) => {
    const userIds = [blockerId, blockedId];
    return sendChatChanges(and(inArray(user_id, userIds), inArray(peer_id, userIds)));
  });

  listener.subscribe(POST_CHANGED, async ({ postId }) => {
    const members = await db
      .selectDistinct({ id: user_id })
      .from(chatMembers)
      .innerJoin(chats, eq(chats.id, chatMembers.chat_id))
      .where(eq(chats.post_id, postId));
    const userIds = members.map(({ id }) => id);
    registry.sendToMembers(userIds, { type: "post_changed", post_id: postId });
  });
}
