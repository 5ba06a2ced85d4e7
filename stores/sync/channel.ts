import { checkRevision } from "@/contract/sync";
import type { Api } from "@/services/api/client";

/**
 * Sends a request in the session that the sync run started with. Once that session has ended it
 * throws, before sending and in place of a response, so its result is safe to store immediately.
 */
export type SendRequest = Api["call"];

/** Shows `message` to the member, for example about an item that the server rejected. */
export type ShowMessage = (message: string) => void;

/** Data that is saved on the phone first and follows its member. */
export interface SyncChannel {
  /** Invokes `listener` on each change to the data; a store's own `subscribe` will do. */
  subscribe(listener: () => void): () => void;
  /** Whether the phone holds changes that the server has not confirmed. It must be cheap. */
  hasUnsyncedChanges(): boolean;
  /** The highest server revision of the data on the phone. */
  getLatestRevision(): number;
  /**
   * Invoked before `sync` when a restore has lost the revisions above `retainedRevision`. Sends
   * their data, or queues it for `sync`. It must be idempotent.
   */
  recoverLostData(retainedRevision: number, sendRequest: SendRequest): void | Promise<void>;
  /** Pushes local changes and pulls the server's. It is retried with backoff when it throws. */
  sync(sendRequest: SendRequest, showMessage: ShowMessage): Promise<void>;
}

/** The revision check fails first when offline, so a channel marks no change as sent in vain. */
export async function syncChannel(
  channel: SyncChannel,
  sendRequest: SendRequest,
  showMessage: ShowMessage,
): Promise<void> {
  const revision = channel.getLatestRevision();
  const { retained_revision } = await sendRequest(checkRevision, { query: { revision } });
  if (retained_revision < revision) await channel.recoverLostData(retained_revision, sendRequest);
  await channel.sync(sendRequest, showMessage);
}
