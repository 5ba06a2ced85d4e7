import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ReportSheet } from "@/components/reports/ReportSheet";
import { Banner } from "@/components/ui/Banner";
import { MenuButton } from "@/components/ui/MenuButton";
import { Screen } from "@/components/ui/Screen";
import { FailureBanner, PendingState } from "@/components/ui/States";
import { GAP } from "@/constants/spacing";
import type { Account } from "@/contract/account";
import { getChat } from "@/contract/chats";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useChatMenus } from "@/hooks/chat/useChatMenus";
import { useMessages } from "@/hooks/chat/useMessages";
import { useOpenChat } from "@/hooks/chat/useOpenChat";
import { useReadMark } from "@/hooks/chat/useReadMark";
import { CHAT_CLOSED_MESSAGE, getFailureCode, SUSPENDED_MESSAGE } from "@/services/api/failure";
import { formatNickname } from "@/services/community/postFormat";

import { MessageComposer } from "./MessageComposer";
import { MessageList } from "./MessageList";
import { PinnedPost } from "./PinnedPost";

export function ChatRoom({ chatId, account }: { chatId: string; account: Account }): ReactNode {
  const chatQuery = useApiQuery(getChat, { params: { id: chatId } }, { staleTime: 0 });
  const chat = chatQuery.data;
  const messages = useMessages(chatId);
  const { items, historyQuery } = messages;
  const receivedMessages =
    historyQuery.data?.messages.filter(({ sender_id }) => sender_id !== account.id) ?? [];
  const menus = useChatMenus(chatId, receivedMessages);
  useReadMark(chat, account.id, receivedMessages.at(-1)?.number ?? 0);
  useOpenChat(chatId);

  const combinedQuery = {
    error: chatQuery.error ?? historyQuery.error,
    isFetching: historyQuery.isFetching,
    refetch: () => Promise.all([chatQuery.refetch(), historyQuery.refetch()]),
  };
  const isMissing = getFailureCode(chatQuery.error) === "not_found";
  // Pending messages are shown even if the history cannot be loaded.
  const showsList =
    !isMissing && (!!historyQuery.data || (historyQuery.isError && items.length > 0));
  const isFirstMessage = !!historyQuery.data && items.length === receivedMessages.length;

  function renderFooter(): ReactNode {
    if (isMissing) return null;
    if (account.suspended_at) return <Banner tone="warning" message={SUSPENDED_MESSAGE} />;
    if (chat?.can_send === false) return <Banner tone="muted" message={CHAT_CLOSED_MESSAGE} />;
    return (
      <MessageComposer
        chatId={chatId}
        memberId={account.id}
        quickReplyChat={isFirstMessage ? chat : undefined}
      />
    );
  }

  return (
    <Screen
      title={chat ? formatNickname(chat.peer_nickname) : "채팅"}
      actions={
        chat && !isMissing && <MenuButton label="채팅 메뉴" choices={menus.getChatChoices(chat)} />
      }
      footer={renderFooter()}
    >
      {chat && !isMissing && <PinnedPost chat={chat} />}
      {showsList && combinedQuery.error && (
        <View style={styles.banner}>
          <FailureBanner error={combinedQuery.error} onRetry={combinedQuery.refetch} />
        </View>
      )}
      {showsList ? (
        <MessageList
          messages={messages}
          memberId={account.id}
          peerReadNumber={chat?.peer_read_number ?? 0}
          onOpenMenu={menus.showMessageMenu}
        />
      ) : (
        <PendingState query={combinedQuery} />
      )}
      {menus.reportSheetProps && <ReportSheet {...menus.reportSheetProps} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: GAP.lg, paddingVertical: GAP.xs },
});
