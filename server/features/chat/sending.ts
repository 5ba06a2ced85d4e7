import type { Database } from "@/server/infrastructure/database/connection";
import { isConstraintViolation } from "@/server/infrastructure/database/errors";
import { ApiError } from "@/server/infrastructure/http/apiError";
import { setPhotos } from "@/server/services/photos/attachments";

import { MESSAGE_QUOTA, type NewMessage, prepareMessageInsert } from "./insertStatement";
import { type ChatReader, findMessage } from "./reader";
import { MESSAGE_PRIMARY_KEY, type MessageRow } from "./tables";

/** Returns a function that stores a message once, however often it is called with its id. */
export function createMessageSender(
  db: Database,
  reader: ChatReader,
): (message: NewMessage) => Promise<MessageRow> {
  const insertText = prepareMessageInsert(db);

  function insertWithPhotos(message: NewMessage): Promise<number | undefined> {
    const { id, sender_id, photo_urls } = message;
    return db.transaction(async (tx) => {
      const number = await prepareMessageInsert(tx)(message);
      if (number) await setPhotos(tx, { type: "message", id }, sender_id, photo_urls);
      return number;
    });
  }

  /** Returns the stored message for a retry. Otherwise throws the reason for the failed insert. */
  async function resolveFailedInsert({ id, chat_id, sender_id }: NewMessage): Promise<MessageRow> {
    const stored = await findMessage(db, id);
    if (stored?.sender_id === sender_id && stored.chat_id === chat_id) return stored;
    const chat = await reader.getChat(chat_id, sender_id);
    if (stored) throw new ApiError("id_taken");
    if (!chat.can_send) throw new ApiError("chat_closed");
    throw new ApiError("rate_limited", { retryAfterSeconds: MESSAGE_QUOTA.durationSeconds });
  }

  return async (message) => {
    const insertMessage = message.photo_urls.length > 0 ? insertWithPhotos : insertText;
    try {
      const number = await insertMessage(message);
      if (number) return { ...message, number };
    } catch (error) {
      // Of two concurrent requests with one id, the later violates the primary key.
      if (!isConstraintViolation(error, MESSAGE_PRIMARY_KEY)) throw error;
    }
    return resolveFailedInsert(message);
  };
}
