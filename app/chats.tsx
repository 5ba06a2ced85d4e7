import { useLocalSearchParams, useRouter } from "expo-router";
import type { ReactNode } from "react";

import { MembersOnly } from "@/components/account/MembersOnly";
import { ChatRow } from "@/components/chat/ChatRow";
import { PermissionBanner } from "@/components/notices/PermissionBanner";
import { Banner } from "@/components/ui/Banner";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { EmptyState } from "@/components/ui/States";
import { type Chat, listChats } from "@/contract/chats";
import { idField } from "@/contract/fields";
import { useApiPages } from "@/hooks/api/useApiPages";
import { useChatActions } from "@/hooks/chat/useChatActions";
import { formatNickname } from "@/services/community/postFormat";
import { useOutboxStore } from "@/stores/chat/outbox";
import { showMenu } from "@/stores/ui/dialogs";

const PERMISSION_MESSAGES = {
  undetermined: "알림을 켜면 새 메시지를 바로 알려 드려요",
  denied: "알림이 꺼져 있어서 새 메시지를 놓칠 수 있어요",
};

function EmptyChatList({ isForPost }: { isForPost: boolean }): ReactNode {
  const router = useRouter();
  if (isForPost) {
    return (
      <EmptyState
        icon="message"
        title="아직 받은 채팅이 없어요"
        message="이 글을 보고 보낸 메시지를 여기에 모아 드려요"
      />
    );
  }
  return (
    <EmptyState
      icon="message"
      title="아직 채팅이 없어요"
      message="중고, 구인, 모임 글에서 ‘채팅하기’를 눌러 보세요"
      action={{
        label: "중고 글 둘러보기",
        onPress: () => router.dismissTo("/community?board=trade"),
      }}
    />
  );
}

function ChatList({ postId }: { postId?: string }): ReactNode {
  const chats = useApiPages(listChats, { query: { post_id: postId } }, { staleTime: 0 });
  const { createMuteChoice, createLeaveChoice } = useChatActions();
  const waitingCount = useOutboxStore(
    ({ messages }) => messages.filter(({ error }) => !error).length,
  );

  function showChatMenu(chat: Chat): void {
    showMenu(formatNickname(chat.peer_nickname), [createMuteChoice(chat), createLeaveChoice(chat)]);
  }

  return (
    <PagedList
      pages={chats}
      header={
        chats.isError && waitingCount > 0 ? (
          <Banner icon="clock" message={`연결되면 메시지 ${waitingCount}개를 보낼게요`} />
        ) : (
          !!chats.data?.length && <PermissionBanner messages={PERMISSION_MESSAGES} />
        )
      }
      renderRow={(chat) => <ChatRow chat={chat} onLongPress={() => showChatMenu(chat)} />}
      empty={<EmptyChatList isForPost={!!postId} />}
    />
  );
}

export default function ChatsScreen(): ReactNode {
  const postId = idField.safeParse(useLocalSearchParams().postId).data;
  return (
    <Screen title={postId ? "이 글의 채팅" : "채팅"}>
      <MembersOnly reason="로그인하면 글쓴이와 1:1로 이야기할 수 있어요">
        <ChatList postId={postId} />
      </MembersOnly>
    </Screen>
  );
}
