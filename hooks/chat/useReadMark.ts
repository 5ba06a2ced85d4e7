import { focusManager, useMutation, useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";

import { type Chat, markChatRead } from "@/contract/chats";
import { useWhenReachable } from "@/hooks/api/useWhenReachable";
import { useDeferredFocus } from "@/hooks/navigation/useDeferredFocus";
import { useConnection } from "@/providers/ConnectionProvider";
import { applyChatEvent } from "@/services/chat/chatCache";

const RETRY_COUNT = 3;

/** Marks `chat` as read up to `number`, while its screen and the app are in the foreground. */
export function useReadMark(chat: Chat | undefined, readerId: string, number: number): void {
  const { api } = useConnection();
  const queryClient = useQueryClient();
  const isFocused = useDeferredFocus();
  const { mutate: sendReadMark } = useMutation({
    async mutationFn(mark: { chat_id: string; number: number }) {
      await api.call(markChatRead, { params: { id: mark.chat_id }, body: { number: mark.number } });
      await applyChatEvent(queryClient, { type: "read", reader_id: readerId, ...mark });
    },
    retry: RETRY_COUNT,
  });

  const unreadChatId = isFocused && chat && number > chat.read_number ? chat.id : undefined;
  useWhenReachable(
    useCallback(() => {
      if (unreadChatId && focusManager.isFocused()) sendReadMark({ chat_id: unreadChatId, number });
    }, [sendReadMark, unreadChatId, number]),
  );
}
