import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Footnote } from "@/components/ui/Footnote";
import { IconButton } from "@/components/ui/IconButton";
import { GAP } from "@/constants/spacing";
import { inJapan, japanDate } from "@/contract/japanTime";
import type { ListedMessage } from "@/hooks/chat/useMessages";
import { isFirstOfDay, isLastOfGroup, mentionsPayment } from "@/services/chat/chatFormat";
import { formatDay } from "@/services/ui/format";

import { MessageBubble } from "./MessageBubble";

interface MessageRowProps {
  message: ListedMessage;
  previous?: ListedMessage;
  next?: ListedMessage;
  isOwn: boolean;
  /** This is the last of the member's own messages that the peer has read. */
  isLastRead: boolean;
  onOpenMenu(): void;
}

function MessageStatus({
  message,
  next,
  isOwn,
  isLastRead,
  onOpenMenu,
}: MessageRowProps): ReactNode {
  if ("error" in message && message.error) {
    return (
      <IconButton
        icon="alert"
        ink="danger"
        size={20}
        label="다시 보내거나 삭제"
        onPress={onOpenMenu}
      />
    );
  }
  const isStored = "number" in message;
  const showsTime = isStored && isLastOfGroup(message, next && "number" in next ? next : undefined);
  const lines = [
    !isStored && "전송 대기",
    isLastRead && "읽음",
    showsTime && inJapan(message.created_at).format("HH:mm"),
  ].filter((line) => line !== false);
  return (
    <View style={[styles.status, isOwn && styles.ownStatus]}>
      {lines.map((line) => (
        <AppText key={line} variant="micro" ink="muted">
          {line}
        </AppText>
      ))}
    </View>
  );
}

export function MessageRow(props: MessageRowProps): ReactNode {
  const { message, previous, isOwn, onOpenMenu } = props;
  const hasNewSender = previous?.sender_id !== message.sender_id;
  return (
    <View testID="message" style={[styles.row, hasNewSender && styles.newSender]}>
      {isFirstOfDay(message, previous) && (
        <AppText variant="caption" ink="muted" centered style={styles.day}>
          {formatDay(japanDate(message.created_at))}
        </AppText>
      )}
      <View style={[styles.line, isOwn && styles.ownLine]}>
        <MessageBubble message={message} isOwn={isOwn} onLongPress={onOpenMenu} />
        <MessageStatus {...props} />
      </View>
      {"error" in message && !!message.error && (
        <Footnote ink="danger" style={styles.error}>
          {message.error}
        </Footnote>
      )}
      {!isOwn && mentionsPayment(message.body) && (
        <Footnote ink="warning">만나기 전에 돈부터 보내 달라고 하면 사기일 수 있어요</Footnote>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: GAP.xs, paddingHorizontal: GAP.lg, paddingTop: GAP.xs },
  newSender: { paddingTop: GAP.md },
  day: { paddingVertical: GAP.sm },
  line: { flexDirection: "row", alignItems: "flex-end", gap: 6 },
  ownLine: { flexDirection: "row-reverse" },
  // As wide as the longest status, so that a bubble does not rewrap when its status changes.
  status: { minWidth: 52 },
  ownStatus: { alignItems: "flex-end" },
  error: { textAlign: "right" },
});
