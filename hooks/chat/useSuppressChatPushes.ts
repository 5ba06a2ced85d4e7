import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { useDevice } from "@/providers/DeviceContext";

/** Hides the pushes of `chatId` while its screen has focus. The server sends one if a read mark is late. */
export function useSuppressChatPushes(chatId: string): void {
  const { push } = useDevice();
  useFocusEffect(
    useCallback(
      () => push.suppressPushes((payload) => "chatId" in payload && payload.chatId === chatId),
      [push, chatId],
    ),
  );
}
