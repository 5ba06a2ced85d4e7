import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { type NativeScrollEvent, type ScrollViewProps, StyleSheet, View } from "react-native";
import { KeyboardChatScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Banner } from "@/components/ui/Banner";
import { IconButton } from "@/components/ui/IconButton";
import { FailureBanner, LoadingState } from "@/components/ui/States";
import { GAP } from "@/constants/spacing";
import type { ListedMessage, Messages } from "@/hooks/chat/useMessages";

import { MessageRow } from "./MessageRow";

const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.3 };

interface MessageListProps {
  messages: Messages;
  memberId: string;
  peerReadNumber: number;
  onOpenMenu(message: ListedMessage): void;
}

/** Moves the messages as far as the keyboard moves the screen's footer. */
function ChatScrollView(props: ScrollViewProps): ReactNode {
  return <KeyboardChatScrollView {...props} offset={useSafeAreaInsets().bottom} />;
}

function HistoryStart({
  messages: { historyQuery, olderPageRequest },
}: {
  messages: Messages;
}): ReactNode {
  if (!historyQuery.data?.hasOlder) {
    return (
      <Banner
        tone="muted"
        icon="shield"
        message="만나서 확인하기 전에는 돈이나 재류카드 사진을 보내지 마세요"
      />
    );
  }
  if (!olderPageRequest.isError) return <LoadingState />;
  return <FailureBanner error={olderPageRequest.error} onRetry={() => olderPageRequest.mutate()} />;
}

function isScrolledBack({
  contentOffset,
  contentSize,
  layoutMeasurement,
}: NativeScrollEvent): boolean {
  return contentSize.height - contentOffset.y > 1.5 * layoutMeasurement.height;
}

export function MessageList({
  messages,
  memberId,
  peerReadNumber,
  onOpenMenu,
}: MessageListProps): ReactNode {
  const { items, historyQuery, olderPageRequest } = messages;
  const list = useRef<FlashListRef<ListedMessage>>(null);
  const [showsJumpButton, setShowsJumpButton] = useState(false);
  const lastReadMessage = historyQuery.data?.messages.findLast(
    ({ sender_id, number }) => sender_id === memberId && number <= peerReadNumber,
  );

  const lastItem = items.at(-1);
  const lastPendingId = lastItem && "error" in lastItem ? lastItem.id : undefined;
  useEffect(() => {
    if (lastPendingId) list.current?.scrollToEnd();
  }, [lastPendingId]);

  function loadOlderPage(): void {
    if (historyQuery.data?.hasOlder && !olderPageRequest.isPending) olderPageRequest.mutate();
  }

  return (
    <View style={styles.container}>
      <FlashList
        ref={list}
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <MessageRow
            message={item}
            previous={items[index - 1]}
            next={items[index + 1]}
            isOwn={item.sender_id === memberId}
            isLastRead={item === lastReadMessage}
            onOpenMenu={() => onOpenMenu(item)}
          />
        )}
        ListHeaderComponent={<HistoryStart messages={messages} />}
        ListHeaderComponentStyle={styles.header}
        contentContainerStyle={styles.content}
        renderScrollComponent={ChatScrollView}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onStartReached={loadOlderPage}
        onStartReachedThreshold={1}
        onScroll={({ nativeEvent }) => setShowsJumpButton(isScrolledBack(nativeEvent))}
      />
      {showsJumpButton && (
        <View style={styles.jumpButton}>
          <IconButton
            icon="down"
            ground="tintSoft"
            label="최근 메시지로"
            onPress={() => list.current?.scrollToEnd()}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  header: { paddingHorizontal: GAP.lg, paddingTop: GAP.lg },
  content: { paddingBottom: GAP.md },
  jumpButton: { position: "absolute", right: GAP.lg, bottom: GAP.md },
});
