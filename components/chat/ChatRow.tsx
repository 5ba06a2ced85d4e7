import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Thumbnail } from "@/components/photos/Thumbnail";
import { AppText } from "@/components/ui/AppText";
import { ContentRow } from "@/components/ui/ContentRow";
import { CountBadge } from "@/components/ui/CountBadge";
import { Icon } from "@/components/ui/Icon";
import { Inline } from "@/components/ui/Inline";
import { BOARD_ICONS } from "@/constants/boards";
import type { Chat } from "@/contract/chats";
import { formatMessagePreview, MISSING_POST_TEXT } from "@/services/chat/chatFormat";
import { formatNickname } from "@/services/community/postFormat";
import { formatAgo, formatBadgeCount } from "@/services/ui/format";
import { useOutboxStore } from "@/stores/chat/outbox";

export function ChatRow({ chat, onLongPress }: { chat: Chat; onLongPress(): void }): ReactNode {
  const router = useRouter();
  const hasUnsent = useOutboxStore(({ messages }) =>
    messages.some(({ chat_id }) => chat_id === chat.id),
  );
  const nickname = formatNickname(chat.peer_nickname);
  const postTitle = chat.post_title ?? MISSING_POST_TEXT;
  const preview = hasUnsent
    ? "보내지 못한 메시지가 있어요"
    : formatMessagePreview(chat.last_message);
  const relativeTime = formatAgo((chat.last_message ?? chat).created_at);
  const unreadBadge = formatBadgeCount(chat.unread_count);
  const previewInk = unreadBadge ? "text" : "muted";

  return (
    <ContentRow
      leading={
        <Thumbnail url={chat.post_photo_url} icon={BOARD_ICONS[chat.post_board]} size={56} />
      }
      onPress={() => router.navigate(`/chat/${chat.id}`)}
      onLongPress={onLongPress}
    >
      <Inline>
        <AppText bold numberOfLines={1} style={styles.nickname}>
          {nickname}
        </AppText>
        {chat.muted && (
          <View role="img" aria-label="알림 꺼짐">
            <Icon name="bellOff" size={14} ink="muted" />
          </View>
        )}
        <AppText variant="caption" ink="muted" style={styles.time}>
          {relativeTime}
        </AppText>
      </Inline>
      <Inline>
        <AppText
          variant="label"
          ink={hasUnsent ? "warning" : previewInk}
          numberOfLines={1}
          style={styles.fill}
        >
          {preview}
        </AppText>
        {!!unreadBadge && (
          <View role="img" aria-label={`읽지 않은 메시지 ${unreadBadge}개`}>
            <CountBadge text={unreadBadge} />
          </View>
        )}
      </Inline>
      <AppText variant="caption" ink="muted" numberOfLines={1}>
        {postTitle}
      </AppText>
    </ContentRow>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  nickname: { flexShrink: 1 },
  time: { flexShrink: 0, marginLeft: "auto" },
});
