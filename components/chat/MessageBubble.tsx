import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Photo } from "@/components/photos/Photo";
import { AppText } from "@/components/ui/AppText";
import { LinkedText } from "@/components/ui/LinkedText";
import { Touchable } from "@/components/ui/Touchable";
import { GAP } from "@/constants/spacing";
import { hasContent } from "@/contract/chats";
import { isPhotoUrl } from "@/contract/photos";
import type { ListedMessage } from "@/hooks/chat/useMessages";
import { usePalette } from "@/hooks/ui/usePalette";
import { useDevice } from "@/providers/DeviceContext";
import { ERASED_MESSAGE_TEXT } from "@/services/chat/chatFormat";

const BUBBLE_RADIUS = 20;
const PHOTO_SIZE = 190;

interface MessageBubbleProps {
  message: ListedMessage;
  isOwn: boolean;
  onLongPress(): void;
}

export function MessageBubble({ message, isOwn, onLongPress }: MessageBubbleProps): ReactNode {
  const router = useRouter();
  const palette = usePalette();
  const { photoPicker } = useDevice();

  function openPhoto(url: string): void {
    const params = { urls: message.photo_urls.join(), first: url };
    if (isPhotoUrl(url)) router.navigate({ pathname: "/photos", params });
  }

  if (!hasContent(message)) {
    return (
      <View style={[styles.bubble, { backgroundColor: palette.fill }]}>
        <AppText ink="muted">{ERASED_MESSAGE_TEXT}</AppText>
      </View>
    );
  }
  return (
    <View style={styles.parts}>
      {message.photo_urls.map((url) => (
        <Touchable
          key={url}
          aria-label="사진 크게 보기"
          onPress={() => openPhoto(url)}
          onLongPress={onLongPress}
        >
          <Photo address={photoPicker.resolveUri(url)} style={styles.photo} />
        </Touchable>
      ))}
      {!!message.body && (
        // An accessible container would hide the text's links from screen readers.
        <Touchable
          testID="bubble"
          accessible={false}
          focusable={false}
          role="none"
          onLongPress={onLongPress}
          style={[styles.bubble, { backgroundColor: isOwn ? palette.solid : palette.card }]}
        >
          <LinkedText
            ink={isOwn ? "onSolid" : "text"}
            linkInk={isOwn ? "onSolid" : "tint"}
            accessibilityHint={isOwn ? "보낸 메시지" : "받은 메시지"}
            suppressHighlighting
            onLongPress={onLongPress}
          >
            {message.body}
          </LinkedText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  parts: { flexShrink: 1, gap: GAP.xs },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: BUBBLE_RADIUS,
    borderCurve: "continuous",
  },
  photo: { width: PHOTO_SIZE, maxWidth: "100%", height: PHOTO_SIZE, borderRadius: BUBBLE_RADIUS },
});
