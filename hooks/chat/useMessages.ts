import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useMemo } from "react";

import { listMessages, type Message } from "@/contract/chats";
import { useDeferredFocus } from "@/hooks/navigation/useDeferredFocus";
import { useConnection } from "@/providers/ConnectionProvider";
import { getHistoryKey } from "@/services/chat/chatCache";
import { type History, mergeNewestPage, mergeOlderPage } from "@/services/chat/history";
import { type PendingMessage, useOutboxStore } from "@/stores/chat/outbox";

export type ListedMessage = Message | PendingMessage;

export interface Messages {
  /** The stored messages, oldest first, and then the pending ones. */
  items: ListedMessage[];
  historyQuery: UseQueryResult<History>;
  olderPageRequest: UseMutationResult<void, Error, void>;
}

/** Unlike an infinite query, this refetches only the newest page, however many are loaded. */
export function useMessages(chatId: string): Messages {
  const { api } = useConnection();
  const queryClient = useQueryClient();
  const params = { id: chatId };
  const queryKey = getHistoryKey(chatId);

  const historyQuery = useQuery({
    queryKey,
    async queryFn({ signal }) {
      const page = await api.call(listMessages, { params, query: {} }, { signal });
      return mergeNewestPage(queryClient.getQueryData<History>(queryKey), page);
    },
    enabled: useDeferredFocus(),
    staleTime: 0,
    structuralSharing: false,
  });

  const olderPageRequest = useMutation({
    async mutationFn() {
      const cursor = queryClient.getQueryData<History>(queryKey)?.messages[0]?.number.toString();
      const page = await api.call(listMessages, { params, query: { cursor } });
      queryClient.setQueryData<History>(
        queryKey,
        (history) => history && mergeOlderPage(history, page),
      );
    },
  });

  const storedMessages = historyQuery.data?.messages;
  const outbox = useOutboxStore((state) => state.messages);
  const items = useMemo(() => {
    const storedIds = new Set(storedMessages?.map(({ id }) => id));
    const pendingMessages = outbox.filter(
      ({ id, chat_id }) => chat_id === chatId && !storedIds.has(id),
    );
    return [...(storedMessages ?? []), ...pendingMessages];
  }, [storedMessages, outbox, chatId]);

  return { items, historyQuery, olderPageRequest };
}
