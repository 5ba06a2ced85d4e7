import type { Push } from "@/server/infrastructure/pushRelay/sender";
import type {
  PushGateway,
  PushHandler,
  PushMatcher,
  PushPermission,
} from "@/services/notices/pushGateway";

import { showPushBanner } from "./pushBanner";

/** Set this localStorage key to "denied" to simulate a denied permission. */
const PERMISSION_KEY = "push.permission";
const TOKEN_KEY = "push.token";

async function getPermission(): Promise<PushPermission> {
  return (localStorage.getItem(PERMISSION_KEY) ?? "undetermined") as PushPermission;
}

function addHandler<Handler>(handlers: Set<Handler>, handler: Handler): () => void {
  handlers.add(handler);
  return () => handlers.delete(handler);
}

/** Receives pushes from the dev server. The permission prompt and Settings grant immediately. */
export function createBrowserPush(apiUrl: string): PushGateway {
  const receiveHandlers = new Set<PushHandler>();
  const openHandlers = new Set<PushHandler>();
  const suppressionMatchers = new Set<PushMatcher>();
  let eventSource: EventSource | undefined;

  function handleMessage({ data }: MessageEvent<string>): void {
    const { title, message, payload } = JSON.parse(data) as Push;
    receiveHandlers.forEach((handler) => handler(payload));
    if ([...suppressionMatchers].some((isMatch) => isMatch(payload))) return;
    showPushBanner(title, message, () => openHandlers.forEach((handler) => handler(payload)));
  }

  return {
    getPermission,
    async requestPermission() {
      localStorage.setItem(PERMISSION_KEY, "granted");
      return "granted";
    },
    async openSettings() {
      localStorage.setItem(PERMISSION_KEY, "granted");
      // Simulates the app returning to the foreground from Settings.
      document.dispatchEvent(new Event("visibilitychange", { bubbles: true }));
    },
    async registerToken() {
      const token = localStorage.getItem(TOKEN_KEY) ?? crypto.randomUUID();
      localStorage.setItem(TOKEN_KEY, token);
      eventSource ??= new EventSource(`${apiUrl}/dev/pushes/${token}`);
      eventSource.onmessage = handleMessage;
      return { token, platform: "ios" };
    },
    onReceive: (handler) => addHandler(receiveHandlers, handler),
    suppressPushes: (isMatch) => addHandler(suppressionMatchers, isMatch),
    onOpen: (handler) => addHandler(openHandlers, handler),
  };
}
