import { useQueryClient } from "@tanstack/react-query";

import {
  type Chat,
  countUnreadMessages,
  getChat,
  leaveChat,
  listChats,
  updateChat,
} from "@/contract/chats";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { patchItem, removeItem } from "@/services/api/cacheUpdates";
import { getHistoryKey } from "@/services/chat/chatCache";
import type { MenuChoice } from "@/services/ui/controls";
import { removePendingMessages } from "@/stores/chat/outbox";
import { confirm } from "@/stores/ui/dialogs";
import { showToast } from "@/stores/ui/toast";

interface ChatActions {
  createMuteChoice(chat: Chat): MenuChoice;
  createLeaveChoice(chat: Chat): MenuChoice;
}

export function useChatActions(onLeft?: () => void): ChatActions {
  const queryClient = useQueryClient();
  const muteMutation = useApiMutation(updateChat, {
    optimisticUpdate: ({ params, body }) => patchItem([listChats, getChat], params.id, body),
  });
  const leaveMutation = useApiMutation(leaveChat, {
    update: (_reply, { params }) => removeItem([listChats], params.id),
    refreshes: [countUnreadMessages],
  });

  function toggleMuted({ id, muted }: Chat): void {
    muteMutation.mutate(
      { params: { id }, body: { muted: !muted } },
      { onSuccess: () => showToast(muted ? "이 채팅의 알림을 켰어요" : "이 채팅의 알림을 껐어요") },
    );
  }

  function handleLeft(chatId: string): void {
    removePendingMessages((message) => message.chat_id === chatId);
    queryClient.removeQueries({ queryKey: getHistoryKey(chatId) });
    onLeft?.();
  }

  async function confirmLeave({ id }: Chat): Promise<void> {
    const isConfirmed = await confirm({
      title: "채팅방을 나갈까요?",
      message:
        "지금까지의 대화를 다시 볼 수 없어요. 상대가 새 메시지를 보내면 채팅방이 다시 나타나요.",
      label: "나가기",
      destructive: true,
    });
    if (isConfirmed) leaveMutation.mutate({ params: { id } }, { onSuccess: () => handleLeft(id) });
  }

  return {
    createMuteChoice: (chat) => ({
      label: chat.muted ? "알림 켜기" : "알림 끄기",
      icon: chat.muted ? "bell" : "bellOff",
      onPress: () => toggleMuted(chat),
    }),
    createLeaveChoice: (chat) => ({
      label: "채팅방 나가기",
      icon: "signOut",
      destructive: true,
      onPress: () => confirmLeave(chat),
    }),
  };
}
