import { useQueryClient } from "@tanstack/react-query";
import { useCallback, useEffect, useRef } from "react";

import { useAccount } from "@/hooks/account/useAccount";
import { useWhenReachable } from "@/hooks/api/useWhenReachable";
import { useConnection } from "@/providers/ConnectionProvider";
import { useDevice } from "@/providers/DeviceContext";
import { applyChatEvent } from "@/services/chat/chatCache";
import { uploadPickedPhoto } from "@/services/photos/photoUpload";
import { type OutboxSender, startOutboxSender } from "@/stores/chat/outboxSender";

/** Sends the signed-in member's pending messages, whichever screen is open. Mount it once. */
export function useOutboxSender(): void {
  const { api } = useConnection();
  const { photoPicker } = useDevice();
  const queryClient = useQueryClient();
  const memberId = useAccount()?.id;
  const sender = useRef<OutboxSender>(null);

  useEffect(() => {
    if (!memberId) return;
    sender.current = startOutboxSender({
      api,
      uploadPhoto: (address) => uploadPickedPhoto(api, photoPicker, address),
      onSent: (message) => applyChatEvent(queryClient, { type: "message", message }),
    });
    void sender.current.flush();
    return sender.current.stop;
  }, [api, photoPicker, queryClient, memberId]);

  useWhenReachable(useCallback(() => sender.current?.flush(), []));
}
