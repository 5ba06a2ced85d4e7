import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { useDevice } from "@/providers/DeviceContext";
import { useOpenChatStore } from "@/stores/chat/openChat";

/**
 * Marks `chatId` as open while its screen has focus, so that the server defers its pushes. One that
 * is sent while the socket is down is hidden.
 */
export function useOpenChat(chatId: string): void {
  const { push } = useDevice();
  useFocusEffect(
    useCallback(() => {
      useOpenChatStore.setState({ chatId });
      const stopSuppressing = push.suppressPushes(
        (payload) => "chatId" in payload && payload.chatId === chatId,
      );
      return () => {
        stopSuppressing();
        // Another chat's screen can gain focus before this one is unmounted.
        if (useOpenChatStore.getState().chatId === chatId)
          useOpenChatStore.setState({ chatId: null });
      };
    }, [push, chatId]),
  );
}
