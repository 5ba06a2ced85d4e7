import { type ReactNode, useRef, useState } from "react";
import { Platform, type TextInput } from "react-native";
import { z } from "zod";

import { Composer } from "@/components/ui/Composer";
import { IconButton } from "@/components/ui/IconButton";
import { type Chat, messageBodyField } from "@/contract/chats";
import { PHOTO_LIMIT } from "@/contract/photos";
import { usePushPermission } from "@/hooks/notices/usePushPermission";
import { usePhotoSources } from "@/hooks/photos/usePhotoSources";
import { type Form, useForm } from "@/hooks/ui/useForm";
import { enqueueMessage } from "@/stores/chat/outbox";
import { showMenu } from "@/stores/ui/dialogs";

import { QuickReplies } from "./QuickReplies";

const EMPTY_DRAFT = { body: "" };
const draftSchema = z.object({ body: messageBodyField });

interface MessageComposerProps {
  chatId: string;
  memberId: string;
  /** Set while the chat's quick replies are offered. */
  quickReplyChat?: Chat;
}

export function MessageComposer({
  chatId,
  memberId,
  quickReplyChat,
}: MessageComposerProps): ReactNode {
  const { requestPermission } = usePushPermission();
  const input = useRef<TextInput>(null);
  const [remountCount, setRemountCount] = useState(0);

  function sendMessage(body: string, photo_urls: string[] = []): void {
    enqueueMessage({ chat_id: chatId, sender_id: memberId, body, photo_urls });
    requestPermission();
  }

  const { pickPhotos, takePhoto } = usePhotoSources((addresses) => {
    for (const address of addresses.slice(0, PHOTO_LIMIT)) sendMessage("", [address]);
  });

  const form: Form<typeof EMPTY_DRAFT> = useForm({
    initialValues: EMPTY_DRAFT,
    schema: draftSchema,
    draftKey: `chat.${chatId}`,
    onSubmit({ body }) {
      if (body) sendMessage(body);
      form.resetForm({ values: EMPTY_DRAFT });
      // Only the iOS Korean keyboard needs a new `inputKey`.
      if (Platform.OS === "ios" && input.current?.isFocused())
        setRemountCount((count) => count + 1);
    },
  });

  function showPhotoMenu(): void {
    showMenu("사진 보내기", [
      { label: "앨범에서 고르기", icon: "photo", onPress: () => pickPhotos(PHOTO_LIMIT) },
      { label: "사진 찍기", icon: "camera", onPress: takePhoto },
    ]);
  }

  return (
    <>
      {quickReplyChat && <QuickReplies chat={quickReplyChat} onSend={sendMessage} />}
      <Composer
        ref={input}
        inputKey={remountCount}
        autoFocus={remountCount > 0}
        aria-label="메시지"
        placeholder="메시지"
        value={form.values.body}
        error={form.errors.body}
        leading={
          <IconButton
            icon="photo"
            label="사진 보내기"
            ink="muted"
            ground="fill"
            onPress={showPhotoMenu}
          />
        }
        onChangeText={(text) => void form.setFieldValue("body", text)}
        onSend={form.submitForm}
      />
    </>
  );
}
