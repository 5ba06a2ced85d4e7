import type { PushAddress, PushPayload } from "@/contract/push";

/** Gorush's default limit on notifications per request. */
export const PUSH_BATCH_SIZE = 100;

/** One message, addressed to one device. */
export interface Push extends PushAddress {
  /** The id of its `pending_pushes` row. */
  id: number;
  collapseId: string;
  title: string;
  message: string;
  payload: PushPayload;
  /** How long APNs or FCM may keep it for a device that is offline. */
  ttlSeconds: number;
}

export interface PushFailure {
  push: Push;
  /** "unregistered" deletes the token, "permanent" drops only the push, "transient" is retried. */
  kind: "unregistered" | "permanent" | "transient";
  /** Contains no token, so it is safe to log. */
  reason: string;
}

export interface PushSender {
  /** Sends at most `PUSH_BATCH_SIZE` pushes and resolves to those that failed. */
  sendPushes(pushes: Push[]): Promise<PushFailure[]>;
}
