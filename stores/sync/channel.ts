import type { Api } from "@/services/api/client";

/**
 * Sends a request in the session that the sync run started with. Once that session has ended it
 * throws, before sending and in place of a response, so its result is safe to store immediately.
 */
export type SendRequest = Api["call"];

/** Shows `message` to the member, for example about an item that the server rejected. */
export type ShowMessage = (message: string) => void;

/** Data that is saved on the phone first and follows its member. List it in `channels.ts`. */
export interface SyncChannel {
  /** Invokes `listener` on each change to the data; a store's own `subscribe` will do. */
  subscribe(listener: () => void): () => void;
  /** Whether the phone holds changes that the server has not confirmed. It must be cheap. */
  hasUnsyncedChanges(): boolean;
  /** Pushes those changes and pulls the server's. It is retried with backoff when it throws. */
  sync(sendRequest: SendRequest, showMessage: ShowMessage): Promise<void>;
}
