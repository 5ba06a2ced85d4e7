import { randomUUID } from "expo-crypto";
import { z } from "zod";

import { createPersistedStore } from "@/stores/storage/persisted";

const pendingMessageSchema = z.object({
  /** Sent with each attempt, so that the server stores the message once. */
  id: z.string(),
  chat_id: z.string(),
  sender_id: z.string(),
  body: z.string(),
  /** Each local address is replaced by its URL after the upload. */
  photo_urls: z.array(z.string()),
  created_at: z.string(),
  /** Why the server refused the message, which then waits for the member to retry or delete it. */
  error: z.string().nullable(),
});
export type PendingMessage = z.infer<typeof pendingMessageSchema>;

/** The messages that the server has not confirmed, in sending order. */
export const useOutboxStore = createPersistedStore({
  name: "chatOutbox",
  scope: "account",
  version: 1,
  schema: z.object({ messages: z.array(pendingMessageSchema) }),
  initial: { messages: [] },
  listField: "messages",
});

export function enqueueMessage(fields: Omit<PendingMessage, "id" | "created_at" | "error">): void {
  const message = {
    ...fields,
    id: randomUUID(),
    created_at: new Date().toISOString(),
    error: null,
  };
  useOutboxStore.setState(({ messages }) => ({ messages: [...messages, message] }));
}

export function updatePendingMessage(id: string, fields: Partial<PendingMessage>): void {
  useOutboxStore.setState(({ messages }) => ({
    messages: messages.map((message) => (message.id === id ? { ...message, ...fields } : message)),
  }));
}

export function removePendingMessages(isMatch: (message: PendingMessage) => boolean): void {
  useOutboxStore.setState(({ messages }) => ({
    messages: messages.filter((message) => !isMatch(message)),
  }));
}
