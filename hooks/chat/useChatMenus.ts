import { useRouter } from "expo-router";

import { type Chat, hasContent, type Message } from "@/contract/chats";
import { useGoBack } from "@/hooks/navigation/useGoBack";
import { type ReportAndBlock, useReportAndBlock } from "@/hooks/reports/useReportAndBlock";
import { copyText } from "@/hooks/ui/copyText";
import { formatNickname } from "@/services/community/postFormat";
import { removePendingMessages, updatePendingMessage } from "@/stores/chat/outbox";
import { type MenuChoices, showMenu } from "@/stores/ui/dialogs";

import { useChatActions } from "./useChatActions";
import type { ListedMessage } from "./useMessages";

interface ChatMenus extends Pick<ReportAndBlock, "reportSheetProps"> {
  getChatChoices(chat: Chat): MenuChoices;
  showMessageMenu(message: ListedMessage): void;
}

/** `receivedMessages` are the peer's loaded messages, oldest first. */
export function useChatMenus(chatId: string, receivedMessages: Message[]): ChatMenus {
  const router = useRouter();
  const goBack = useGoBack();
  const { createMuteChoice, createLeaveChoice } = useChatActions(goBack);
  const { createReportChoice, createBlockChoice, getMemberChoices, reportSheetProps } =
    useReportAndBlock(() => {
      removePendingMessages((message) => message.chat_id === chatId);
      goBack();
    });

  /** A report is about the peer's last message or, if there is none, about the peer. */
  function getPeerChoices({ peer_id, peer_nickname }: Chat): MenuChoices {
    const nickname = formatNickname(peer_nickname);
    const lastMessage = receivedMessages.findLast(hasContent);
    if (!lastMessage) return peer_id ? getMemberChoices(peer_id, nickname) : [];
    const target = { targetType: "message", targetId: lastMessage.id } as const;
    return [createReportChoice(target), !!peer_id && createBlockChoice(peer_id, nickname, target)];
  }

  return {
    reportSheetProps,
    getChatChoices: (chat) => [
      !!chat.peer_id && {
        label: "프로필 보기",
        icon: "person",
        onPress: () => router.navigate(`/member/${chat.peer_id}`),
      },
      createMuteChoice(chat),
      ...getPeerChoices(chat),
      createLeaveChoice(chat),
    ],
    showMessageMenu(message) {
      const { id, body } = message;
      const hasFailed = "error" in message && message.error !== null;
      const isReceived = receivedMessages.some((received) => received.id === id);
      const choices: MenuChoices = [
        hasFailed && {
          label: "다시 보내기",
          icon: "retry",
          onPress: () => updatePendingMessage(id, { error: null }),
        },
        body !== "" && { label: "복사", icon: "copy", onPress: () => copyText(body) },
        isReceived && createReportChoice({ targetType: "message", targetId: id }),
        hasFailed && {
          label: "삭제",
          icon: "trash",
          destructive: true,
          onPress: () => removePendingMessages((pending) => pending.id === id),
        },
      ];
      if (choices.some(Boolean)) showMenu("메시지", choices);
    },
  };
}
