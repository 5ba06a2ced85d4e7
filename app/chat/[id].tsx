import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { MembersOnly } from "@/components/account/MembersOnly";
import { ChatRoom } from "@/components/chat/ChatRoom";
import { Screen } from "@/components/ui/Screen";
import { useAccount } from "@/hooks/account/useAccount";

export default function ChatScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const account = useAccount();
  if (account) return <ChatRoom key={id} chatId={id} account={account} />;
  return (
    <Screen title="채팅">
      <MembersOnly reason="로그인하면 채팅을 이어서 할 수 있어요" />
    </Screen>
  );
}
