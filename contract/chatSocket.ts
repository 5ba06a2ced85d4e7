import { z } from "zod";

import type { Message } from "./chats";

export const CHAT_SOCKET_URL = "/chats/socket";
export const HEARTBEAT_INTERVAL_MS = 25_000;

/** A client must not reconnect automatically after these close codes. */
export const CLOSE_CODES = { unauthorized: 4401, tooManySockets: 4429 };

/** The only frame that a client sends, first on each connection. */
export const authenticationFrame = z.object({ token: z.string() });

/** A frame from the server. A client ignores a `type` that it does not know. */
export type ChatEvent =
  /** Events are delivered from now on. Earlier ones may have been missed, so the client refetches. */
  | { type: "ready" }
  | { type: "heartbeat" }
  | { type: "message"; message: Message }
  | { type: "read"; chat_id: string; reader_id: string; number: number }
  | { type: "chat_changed" | "messages_erased"; chat_id: string }
  | { type: "post_changed"; post_id: string };
