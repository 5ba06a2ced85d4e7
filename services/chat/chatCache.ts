import type { QueryClient, QueryKey } from "@tanstack/react-query";

import {
  type Chat,
  countUnreadMessages,
  getChat,
  listChats,
  listMessages,
  type Message,
} from "@/contract/chats";
import type { ChatEvent } from "@/contract/chatSocket";
import { getPost } from "@/contract/posts";
import { getQueryKey } from "@/services/api/cache";
import { applyUpdate } from "@/services/api/cacheWriter";
import { CHAT_QUERIES } from "@/services/api/queryGroups";

import { appendMessage, type History } from "./history";

const SUMMARY_KEYS = [getQueryKey(listChats), getQueryKey(countUnreadMessages)];
const ALL_KEYS = [...CHAT_QUERIES, getPost].map((endpoint) => getQueryKey(endpoint));

export function getHistoryKey(chatId: string): QueryKey {
  return getQueryKey(listMessages, { params: { id: chatId }, query: {} });
}

export function getChatKey(chatId: string): QueryKey {
  return getQueryKey(getChat, { params: { id: chatId } });
}

/** Invalidation alone would keep a first fetch in progress, whose response can predate the event. */
async function restartQueries(queryClient: QueryClient, queryKeys: QueryKey[]): Promise<void> {
  await Promise.all(
    queryKeys.map(async (queryKey) => {
      await queryClient.cancelQueries({ queryKey });
      await queryClient.invalidateQueries({ queryKey });
    }),
  );
}

async function addMessage(queryClient: QueryClient, message: Message): Promise<void> {
  void restartQueries(queryClient, SUMMARY_KEYS);
  const queryKey = getHistoryKey(message.chat_id);
  const history = queryClient.getQueryData<History>(queryKey);
  const updatedHistory = history && appendMessage(history, message);
  if (updatedHistory) queryClient.setQueryData(queryKey, updatedHistory);
  if (!updatedHistory || queryClient.isFetching({ queryKey }))
    await restartQueries(queryClient, [queryKey]);
}

function applyReadMark(queryClient: QueryClient, event: ChatEvent & { type: "read" }): void {
  function updateChat(chat: Chat): Chat {
    const field = event.reader_id === chat.peer_id ? "peer_read_number" : "read_number";
    return { ...chat, [field]: Math.max(chat[field], event.number) };
  }
  applyUpdate(queryClient, {
    queryKeys: [getChatKey(event.chat_id)],
    updateItems: (chats) => (chats as Chat[]).map(updateChat),
  });
}

/** Resolves once the open screens show `event`. Applying an event twice is harmless. */
export async function applyChatEvent(queryClient: QueryClient, event: ChatEvent): Promise<void> {
  switch (event.type) {
    case "ready":
      return restartQueries(queryClient, ALL_KEYS);
    case "message":
      return addMessage(queryClient, event.message);
    case "read":
      applyReadMark(queryClient, event);
      return restartQueries(queryClient, SUMMARY_KEYS);
    case "messages_erased":
      void queryClient.resetQueries({ queryKey: getHistoryKey(event.chat_id) });
      return restartQueries(queryClient, [getChatKey(event.chat_id), ...SUMMARY_KEYS]);
    case "chat_changed":
      return restartQueries(queryClient, [getChatKey(event.chat_id), ...SUMMARY_KEYS]);
    case "post_changed":
      return restartQueries(queryClient, [
        getQueryKey(getPost, { params: { id: event.post_id } }),
        getQueryKey(getChat),
        getQueryKey(listChats),
      ]);
  }
}
