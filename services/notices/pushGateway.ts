import type { PushAddress, PushPayload } from "@/contract/push";

/** "undetermined" means that the system prompt can be shown. Only Settings can change "denied". */
export type PushPermission = "granted" | "undetermined" | "denied";

export type PushHandler = (payload: PushPayload) => void;

export type PushMatcher = (payload: PushPayload) => boolean;

export interface PushGateway {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  openSettings(): Promise<void>;
  /** Resolves to null if no token is available, e.g. offline or without Google Play services. */
  registerToken(): Promise<PushAddress | null>;
  /** Calls `handler` for each push received in the foreground. Returns an unsubscribe function. */
  onReceive(handler: PushHandler): () => void;
  /** Hides matching foreground pushes until the returned function is called. `onReceive` still fires. */
  suppressPushes(isMatch: PushMatcher): () => void;
  /** Calls `handler` once per tapped push, including the one that launched the app. */
  onOpen(handler: PushHandler): () => void;
}
