import { focusManager, onlineManager, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { useAccount } from "@/hooks/account/useAccount";
import { useIsUpdateRequired } from "@/hooks/api/useAppUpdate";
import { useConnection } from "@/providers/ConnectionProvider";
import { useDevice } from "@/providers/DeviceContext";
import { applyChatEvent } from "@/services/chat/chatCache";
import { createChatSocket } from "@/services/chat/chatSocket";
import { useOpenChatStore } from "@/stores/chat/openChat";

/** Applies live chat events while a member has the app in the foreground. Mount it once. */
export function useChatSocket(): void {
  const { apiUrl, crashReporter } = useDevice();
  const { session } = useConnection();
  const queryClient = useQueryClient();
  const memberId = useAccount()?.id;
  const isUpdateRequired = useIsUpdateRequired();

  useEffect(() => {
    const token = session.getToken();
    if (!memberId || !token || isUpdateRequired) return;
    const socket = createChatSocket(apiUrl, token, (event) => {
      applyChatEvent(queryClient, event).catch(crashReporter.report);
    });

    function updateConnection(): void {
      if (focusManager.isFocused()) socket.connect();
      else socket.disconnect();
    }
    updateConnection();
    socket.setOpenChat(useOpenChatStore.getState().chatId);
    const unsubscribeFromOpenChat = useOpenChatStore.subscribe(({ chatId }) =>
      socket.setOpenChat(chatId),
    );
    const unsubscribeFromFocus = focusManager.subscribe(updateConnection);
    const unsubscribeFromNetwork = onlineManager.subscribe(updateConnection);
    return () => {
      unsubscribeFromOpenChat();
      unsubscribeFromFocus();
      unsubscribeFromNetwork();
      socket.disconnect();
    };
  }, [apiUrl, crashReporter, session, queryClient, memberId, isUpdateRequired]);
}
