import { randomUUID } from "node:crypto";

import {
  countUnreadMessages,
  createChat,
  createMessage,
  getChat,
  leaveChat,
  listChats,
  listMessages,
  markChatRead,
  updateChat,
} from "@/contract/chats";
import type { Context } from "@/server/context";

import { findOrCreateChat } from "./creation";
import { advanceReadMark, clearHistory, setMuted } from "./membership";
import { createPushScheduler, queueDuePushes } from "./pushes";
import { createChatReader } from "./reader";
import { createMessageSender } from "./sending";

export function registerChatRoutes(context: Context): void {
  const { route, db, clock, jobs } = context;
  const reader = createChatReader(db);
  const sendMessage = createMessageSender(db, reader);
  const schedulePush = createPushScheduler(context);

  route(createChat, async ({ body, member }) =>
    reader.getChat(await findOrCreateChat(context, body.post_id, member.id), member.id),
  );

  route(listChats, ({ query, member }) => reader.listChats(member.id, query));

  route(countUnreadMessages, ({ member }) => reader.countUnreadMessages(member.id));

  route(getChat, ({ params, member }) => reader.getChat(params.id, member.id));

  route(updateChat, ({ params, body, member }) =>
    setMuted(db, { chatId: params.id, userId: member.id }, body.muted),
  );

  route(leaveChat, ({ params, member }) =>
    db.transaction((tx) => clearHistory(tx, { chatId: params.id, userId: member.id })),
  );

  route(markChatRead, ({ params, body, member }) =>
    advanceReadMark(db, { chatId: params.id, userId: member.id }, body.number),
  );

  route(listMessages, ({ params, query, member }) =>
    reader.listMessages(params.id, member.id, query.cursor),
  );

  route(createMessage, async ({ params, body: { id = randomUUID(), ...content }, member }) => {
    const message = await sendMessage({
      ...content,
      id,
      chat_id: params.id,
      sender_id: member.id,
      created_at: clock.now(),
    });
    schedulePush();
    return message;
  });

  // Covers the timers and the open chats of a process that has stopped.
  jobs.schedule("queue_chat_pushes", "* * * * *", () => queueDuePushes(context));
}
