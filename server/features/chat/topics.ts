import { z } from "zod";

import type { Message } from "@/contract/chats";
import type { ChatEvent } from "@/contract/chatSocket";

const userIds = z.array(z.string());

export const MESSAGE_CREATED = {
  name: "chat_message_created",
  payload: z.object({
    userIds,
    id: z.string(),
    number: z.number(),
    /** Null if the message is too large for a NOTIFY payload. The listener then reads its row. */
    fields: z.custom<Omit<Message, "number"> | null>(),
  }),
};

/** Forwards `event` to the sockets of `userIds`. */
export const CHAT_EVENT = {
  name: "chat_event",
  payload: z.object({ userIds, event: z.custom<ChatEvent>() }),
};
