import { createMessage, type Message } from "@/contract/chats";
import { isPhotoUrl } from "@/contract/photos";
import type { Api } from "@/services/api/client";
import { type FailureCode, getFailureCode, getFailureMessage } from "@/services/api/failure";

import {
  type PendingMessage,
  removePendingMessages,
  updatePendingMessage,
  useOutboxStore,
} from "./outbox";

const RETRY_DELAY_MS = 3000;
const TRANSIENT_CODES: FailureCode[] = [
  "offline",
  "timeout",
  "unavailable",
  "sign_in_required",
  "update_required",
];

interface SenderDependencies {
  api: Api;
  uploadPhoto(address: string): Promise<string>;
  /** The message leaves the outbox when this resolves. */
  onSent(message: Message): Promise<void>;
}

export interface OutboxSender {
  /** Sends the pending messages in order. Returns at once if a flush is in progress. */
  flush(): Promise<void>;
  stop(): void;
}

function findNextMessage(): PendingMessage | undefined {
  return useOutboxStore.getState().messages.find(({ error }) => error === null);
}

/** Flushes on each change of the outbox, and again after a transient failure. */
export function startOutboxSender({ api, uploadPhoto, onSent }: SenderDependencies): OutboxSender {
  let isFlushing = false;
  let isStopped = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  /** Uploads the next photo of a message or, if none is left, sends the message. */
  async function sendNextRequest({ id, chat_id, body, photo_urls }: PendingMessage): Promise<void> {
    const address = photo_urls.find((photo) => !isPhotoUrl(photo));
    if (address) {
      const url = await uploadPhoto(address);
      const updatedUrls = photo_urls.map((photo) => (photo === address ? url : photo));
      updatePendingMessage(id, { photo_urls: updatedUrls });
    } else {
      const input = { params: { id: chat_id }, body: { id, body, photo_urls } };
      await onSent(await api.call(createMessage, input));
      removePendingMessages((message) => message.id === id);
    }
  }

  async function flush(): Promise<void> {
    if (isFlushing) return;
    isFlushing = true;
    clearTimeout(retryTimer);
    for (let message = findNextMessage(); message && !isStopped; message = findNextMessage()) {
      try {
        await sendNextRequest(message);
      } catch (error) {
        if (TRANSIENT_CODES.includes(getFailureCode(error))) {
          retryTimer = setTimeout(flush, RETRY_DELAY_MS);
          break;
        }
        updatePendingMessage(message.id, { error: getFailureMessage(error) });
      }
    }
    isFlushing = false;
  }

  const unsubscribe = useOutboxStore.subscribe(flush);
  return {
    flush,
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
      unsubscribe();
    },
  };
}
